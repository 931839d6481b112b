import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';

/** Hides or restores a venue for moderation. A merged venue keeps its status, and a closed one is restored as closed. */
export async function setVenueHidden(
  _ctx: Context,
  tx: Transaction,
  venueId: string,
  isHidden: boolean,
): Promise<void> {
  if (isHidden) {
    await tx`
      update venues set status = 'hidden', status_before_hiding = status
      where id = ${venueId} and status in ('visible', 'closed')`;
  } else {
    await tx`update venues set status = status_before_hiding where id = ${venueId} and status = 'hidden'`;
  }
}
