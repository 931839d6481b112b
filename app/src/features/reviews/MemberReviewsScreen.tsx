import { reviews } from '@expat/contract/reviews';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import type { ReactNode } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { EmptyState, PagedList, Screen } from '../../ui';
import { WaitingNotice } from '../drafts';
import { reviewDraftKind } from './review-draft';
import { ReviewCard } from './ReviewCard';
import { useStrings } from './strings';

export function MemberReviewsScreen({ route, navigation }: ScreenProps<'MemberReviews'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { memberId } = route.params;
  const isOwn = useAccount().id === memberId;
  const query = usePagedQuery(reviews.listByMember, { memberId });
  const ownPrompt = {
    detail: t('noOwnReviewsDetail'),
    action: { label: t('findPlace'), onPress: () => navigation.navigate('Search') },
  };

  return (
    <Screen title={isOwn ? t('myReviews') : common('reviews')}>
      <PagedList
        query={query}
        header={isOwn && <WaitingNotice kind={reviewDraftKind.name} />}
        keyOf={({ review }) => review.id}
        renderItem={({ review, venue }) => <ReviewCard review={review} venue={venue} />}
        estimatedHeight={260}
        empty={<EmptyState icon={MessageSquareQuote} title={t('noReviews')} {...(isOwn && ownPrompt)} />}
      />
    </Screen>
  );
}
