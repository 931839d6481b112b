import type { Transaction } from '../../platform/db/connection.ts';

/** Reassigns a venue's events after a merge. With equal ids it updates their city after the venue has moved. */
export async function moveEventsToVenue(
  tx: Transaction,
  sourceVenueId: string,
  targetVenueId: string,
): Promise<void> {
  await tx`
    update events e set venue_id = target.id, city_id = target.city_id
    from venues target where target.id = ${targetVenueId} and e.venue_id = ${sourceVenueId}`;
}
