import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { restorePoints, revokePoints } from '../points/index.ts';
import { lockReview } from './locks.ts';
import { refreshVenueAggregates } from './venue-stats.ts';

/** Hides or restores a review, correcting its venue's aggregates and its author's points. Idempotent. */
export async function setReviewHidden(
  ctx: Context,
  tx: Transaction,
  reviewId: string,
  isHidden: boolean,
): Promise<void> {
  if (!isHidden) await tx`delete from hidden_review_tombstones where review_id = ${reviewId}`;
  const review = await lockReview(tx, reviewId);
  if (!review) return;

  await tx`update reviews set status = ${isHidden ? 'hidden' : 'visible'} where id = ${reviewId}`;
  await refreshVenueAggregates(ctx, tx, review.venueId);
  if (!review.authorId) return;

  const updatePoints = isHidden ? revokePoints : restorePoints;
  await updatePoints(ctx, tx, { memberId: review.authorId, kind: 'review', sourceId: review.venueId });
}
