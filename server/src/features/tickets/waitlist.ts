import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { assertOpenToJoin } from './join-event.ts';
import { withSeatLock } from './seat-lock.ts';
import { findLiveTicket, hasFreeSeat } from './ticket-rows.ts';
import { removeFromWaitlist } from './waitlist-offers.ts';

export function joinWaitlist(ctx: Context, { eventId }: { eventId: string }, viewer: Viewer): Promise<void> {
  return runTransaction(ctx, (ctx, tx) =>
    withSeatLock(ctx, tx, eventId, async (lock) => {
      assertOpenToJoin(lock);
      if (lock.event.priceFen > 0 && !ctx.payments) throw new Refusal('not_configured');
      if (await findLiveTicket(lock, viewer.id)) throw new Refusal('ticket_exists');
      if (await hasFreeSeat(lock)) throw new Refusal('seats_available');

      await tx`
        insert into waitlist_entries (event_id, member_id, created_at)
        values (${eventId}, ${viewer.id}, ${lock.now})
        on conflict do nothing`;
    }),
  );
}

export function leaveWaitlist(ctx: Context, { eventId }: { eventId: string }, viewer: Viewer): Promise<void> {
  return runTransaction(ctx, (ctx, tx) =>
    withSeatLock(ctx, tx, eventId, (lock) => removeFromWaitlist(lock, viewer.id)),
  );
}
