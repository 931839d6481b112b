import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { reviews } from '@expat/contract/reviews';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { deleteHolderMedia } from '../media/index.ts';
import { revokePoints } from '../points/index.ts';
import { lockReview } from './locks.ts';
import { refreshVenueAggregates } from './venue-stats.ts';

export function deleteReview(
  ctx: Context,
  { reviewId }: ParsedInputOf<typeof reviews.deleteReview>,
  viewer: Viewer,
): Promise<void> {
  return runTransaction(ctx, async (ctx, tx) => {
    const review = await lockReview(tx, reviewId);
    if (review?.authorId !== viewer.id) throw new Refusal('not_found');

    const { authorId, venueId } = review;
    await tx`delete from reviews where id = ${reviewId}`;
    if (review.status === 'hidden')
      await tx`insert into hidden_review_tombstones ${tx({ reviewId, authorId, venueId })}`;
    await deleteHolderMedia(ctx, tx, [reviewId]);
    await refreshVenueAggregates(ctx, tx, venueId);
    await revokePoints(ctx, tx, { memberId: authorId, kind: 'review', sourceId: venueId });
  });
}
