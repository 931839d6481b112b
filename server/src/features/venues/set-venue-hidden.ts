import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';

/** Hides or restores a venue for moderation. A closed or merged venue keeps its status. */
export async function setVenueHidden(
  _ctx: Context,
  tx: Transaction,
  venueId: string,
  isHidden: boolean,
): Promise<void> {
  await tx`
    update venues set status = ${isHidden ? 'hidden' : 'visible'}
    where id = ${venueId} and status in ('visible', 'hidden')`;
}
