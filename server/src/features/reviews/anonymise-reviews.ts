import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { lockVenues } from './locks.ts';
import { refreshReviewStats } from './venue-stats.ts';

/** Removes the author and the photos from a member's reviews. The ratings still count. */
export async function anonymiseMemberReviews(
  _ctx: Context,
  tx: Transaction,
  memberId: string,
): Promise<void> {
  const reviews = await tx<{ venueId: string }[]>`select venue_id from reviews where author_id = ${memberId}`;
  await lockVenues(
    tx,
    reviews.map(({ venueId }) => venueId),
  );

  const photoReviews = await tx<{ venueId: string }[]>`
    update reviews set photos = '{}' where author_id = ${memberId} and photos <> '{}' returning venue_id`;
  await tx`update reviews set author_id = null where author_id = ${memberId}`;
  // A removed photo may have been its venue's cover.
  await refreshReviewStats(
    tx,
    photoReviews.map(({ venueId }) => venueId),
  );
}
