import { pointValues } from '@expat/contract/points';
import { type Review, reviews } from '@expat/contract/reviews';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useAccount, useAction } from '../../data';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { type MenuItem, toast, useDialogs } from '../../ui';
import { reviewDraftKind } from './review-draft';
import { useStrings } from './strings';

/** Returns a function that opens a review's menu: Edit and Delete for its author, Report for anyone else. */
export function useReviewMenu({ id, venueId, author }: Review): () => void {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { confirm, showMenu } = useDialogs();
  const isOwn = useAccount().id === author?.id;
  const deletion = useAction(reviews.deleteReview, {
    refreshes: reviewDraftKind.refreshes,
    onSuccess: () => toast.success(t('deleted')),
  });

  function confirmDeletion(): void {
    confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage', { points: pointValues.review }),
      confirmLabel: common('delete'),
      onConfirm: () => deletion.run({ reviewId: id }),
    });
  }

  const authorItems: MenuItem[] = [
    { label: common('edit'), icon: Pencil, onPress: () => navigation.navigate('ReviewEditor', { venueId }) },
    { label: common('delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  const reportItem: MenuItem = {
    label: common('report'),
    icon: Flag,
    onPress: () => navigation.navigate('Report', { targetType: 'review', targetId: id }),
  };
  return () => showMenu({ title: t('reviewOptions'), items: isOwn ? authorItems : [reportItem] });
}
