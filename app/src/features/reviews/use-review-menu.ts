import { pointValues } from '@expat/contract/points';
import { type Review, reviews } from '@expat/contract/reviews';
import { useAccount, useAction } from '../../data';
import { useNavigation } from '../../navigation';
import { toast, useDialogs } from '../../ui';
import { useMenuItems } from '../content-actions';
import { reviewDraftKind } from './review-draft';
import { useStrings } from './strings';

/** Returns a function that opens a review's menu: Edit and Delete for its author, Report for anyone else. */
export function useReviewMenu({ id, venueId, author }: Review): () => void {
  const t = useStrings();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { buildEditItem, buildDeleteItem, buildReportItem } = useMenuItems();
  const isOwn = useAccount().id === author?.id;
  const deletion = useAction(reviews.deleteReview, {
    refreshes: reviewDraftKind.refreshes,
    onSuccess: () => toast.success(t('deleted')),
  });

  const authorItems = [
    buildEditItem(() => navigation.navigate('ReviewEditor', { venueId })),
    buildDeleteItem({
      title: t('deleteTitle'),
      message: t('deleteMessage', { points: pointValues.review }),
      onConfirm: () => deletion.run({ reviewId: id }),
    }),
  ];
  return () =>
    showMenu({ title: t('reviewOptions'), items: isOwn ? authorItems : [buildReportItem('review', id)] });
}
