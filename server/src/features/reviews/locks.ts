import type { Transaction } from '../../platform/db/connection.ts';
import { found } from '../../platform/refusal.ts';

interface LockedVenue {
  id: string;
  status: 'visible' | 'hidden' | 'closed';
}

interface LockedReview {
  venueId: string;
  authorId: string | null;
  status: 'visible' | 'hidden';
}

/** Locks a venue, or the venue it was merged into. Every write to a venue's reviews holds this lock. */
export async function lockVenue(tx: Transaction, venueId: string): Promise<LockedVenue> {
  const venue = found(
    await tx<(LockedVenue & { mergedInto: string | null })[]>`
      select id, status, merged_into from venues where id = ${venueId} for no key update`,
  );
  return venue.mergedInto ? lockVenue(tx, venue.mergedInto) : venue;
}

/** Locks several venues in id order, which prevents deadlocks between callers. */
export async function lockVenues(tx: Transaction, venueIds: string[]): Promise<void> {
  await tx`select from venues where id = any(${venueIds}::uuid[]) order by id for no key update`;
}

async function findReview(tx: Transaction, reviewId: string): Promise<LockedReview | undefined> {
  const [review] = await tx<
    LockedReview[]
  >`select venue_id, author_id, status from reviews where id = ${reviewId}`;
  return review;
}

/** Locks a review's venue and returns the review as it is under that lock. */
export async function lockReview(tx: Transaction, reviewId: string): Promise<LockedReview | undefined> {
  const review = await findReview(tx, reviewId);
  if (!review) return undefined;
  await lockVenue(tx, review.venueId);
  return findReview(tx, reviewId);
}
