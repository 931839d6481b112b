import type { Transaction } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';

/** A draft written offline may name a venue that has since been merged, so each tag follows the merge. */
export async function replaceVenueTags(tx: Transaction, storyId: string, venueIds: string[]): Promise<void> {
  const venues = await tx`select from venues where id = any(${venueIds}::uuid[])`;
  if (venues.length < new Set(venueIds).size) throw new Refusal('not_found');

  await tx`delete from story_venues where story_id = ${storyId}`;
  await tx`
    insert into story_venues (story_id, venue_id, position, city_id, published_at)
    select s.id, v.id, tag.position, v.city_id, s.published_at
    from unnest(${venueIds}::uuid[]) with ordinality tag (id, position)
      join venues tagged on tagged.id = tag.id
      join venues v on v.id = coalesce(tagged.merged_into, tagged.id)
      join stories s on s.id = ${storyId}
    on conflict do nothing`;
}

/** Moves tags after a merge. With equal ids, it updates the tags of a venue that has changed city. */
export async function moveStoriesToVenue(
  tx: Transaction,
  sourceVenueId: string,
  targetVenueId: string,
): Promise<void> {
  await tx`
    insert into story_venues (story_id, venue_id, position, city_id, published_at)
    select tag.story_id, v.id, tag.position, v.city_id, tag.published_at
    from story_venues tag join venues v on v.id = ${targetVenueId} where tag.venue_id = ${sourceVenueId}
    on conflict (story_id, venue_id) do update set city_id = excluded.city_id`;
  if (sourceVenueId !== targetVenueId) await tx`delete from story_venues where venue_id = ${sourceVenueId}`;
}
