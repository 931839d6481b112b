import type { Transaction } from '../../platform/db/connection.ts';
import { moveEventsToVenue } from '../events/index.ts';
import { movePostsToVenue } from '../feed/index.ts';
import { moveStoriesToVenue } from '../stories/index.ts';

/** Updates the rows that store a copy of the venue's city, after its position has changed. */
export async function updateCityReferences(tx: Transaction, venueId: string): Promise<void> {
  await moveEventsToVenue(tx, venueId, venueId);
  await movePostsToVenue(tx, venueId, venueId);
  await moveStoriesToVenue(tx, venueId, venueId);
}
