import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';

export async function setGuideHidden(
  _ctx: Context,
  tx: Transaction,
  guideId: string,
  isHidden: boolean,
): Promise<void> {
  await tx`update guides set status = ${isHidden ? 'hidden' : 'visible'} where id = ${guideId}`;
}

/** Repoints the entries of a merged venue. A guide that lists both venues keeps the target's entry. */
export async function moveGuideEntriesToVenue(
  tx: Transaction,
  sourceVenueId: string,
  targetVenueId: string,
): Promise<void> {
  await tx`
    delete from guide_venues
    where venue_id = ${sourceVenueId}
      and guide_id in (select guide_id from guide_venues where venue_id = ${targetVenueId})`;
  await tx`update guide_venues set venue_id = ${targetVenueId} where venue_id = ${sourceVenueId}`;
}

/** Deletes the lists that a member published as an expert. Editorial content outlives its author's account. */
export async function deleteExpertLists(tx: Transaction, memberId: string): Promise<void> {
  await tx`delete from guides where editor_id = ${memberId} and is_by_expert`;
}
