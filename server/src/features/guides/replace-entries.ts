import type { GuideContent } from '@expat/contract/guides';
import type { Transaction } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';

/** Stores `entries` in order. A merged venue resolves to its replacement, and a repeated venue keeps its first entry. */
export async function replaceEntries(
  tx: Transaction,
  guideId: string,
  entries: GuideContent['entries'],
): Promise<void> {
  // The share locks make a concurrent merge wait, so that it moves these entries too.
  const venues = await tx<{ id: string; currentId: string }[]>`
    select id, coalesce(merged_into, id) as current_id from venues
    where id = any(${entries.map(({ venueId }) => venueId)}::uuid[]) and status <> 'hidden'
    order by id for share`;
  const currentIds = new Map(venues.map(({ id, currentId }) => [id, currentId]));

  const rows = entries.map(({ venueId, note }, position) => {
    const currentId = currentIds.get(venueId);
    if (!currentId) throw new Refusal('guide_venue_unavailable', { entryNumber: position + 1 });
    return { guideId, venueId: currentId, position, noteEn: note.en, noteZh: note.zh };
  });

  await tx`delete from guide_venues where guide_id = ${guideId}`;
  if (rows.length > 0) await tx`insert into guide_venues ${tx(rows)} on conflict do nothing`;
}
