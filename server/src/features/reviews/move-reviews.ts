import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { deleteHolderMedia } from '../media/index.ts';
import { moveReviewPoints } from '../points/index.ts';
import { lockVenues } from './locks.ts';
import { refreshReviewStats, refreshVenueAggregates } from './venue-stats.ts';

/** Moves the reviews of a merged venue. An author who reviewed both venues keeps the one written or edited last. */
export async function moveReviewsToVenue(
  ctx: Context,
  tx: Transaction,
  sourceVenueId: string,
  targetVenueId: string,
): Promise<void> {
  const venueIds = [sourceVenueId, targetVenueId];
  await lockVenues(tx, venueIds);

  const supersededReviews = await tx<{ id: string }[]>`
    delete from reviews older using reviews newer
    where older.venue_id = any(${venueIds}::uuid[]) and newer.venue_id = any(${venueIds}::uuid[])
      and older.author_id = newer.author_id
      and (coalesce(older.edited_at, older.created_at), older.id) < (coalesce(newer.edited_at, newer.created_at), newer.id)
    returning older.id`;
  await deleteHolderMedia(
    ctx,
    tx,
    supersededReviews.map(({ id }) => id),
  );

  await tx`update reviews set venue_id = ${targetVenueId} where venue_id = ${sourceVenueId}`;
  await tx`update hidden_review_tombstones set venue_id = ${targetVenueId} where venue_id = ${sourceVenueId}`;
  await refreshReviewStats(tx, [sourceVenueId]);
  await refreshVenueAggregates(ctx, tx, targetVenueId);
  await moveReviewPoints(ctx, tx, sourceVenueId, targetVenueId);
}
