import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Guest, tickets } from '@expat/contract/tickets';
import type { Context } from '../../platform/context.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { voidTicket } from './cancel-tickets.ts';
import { fetchGuest } from './guests.ts';
import { type SeatLock, withSeatLock } from './seat-lock.ts';
import { findLiveTicket, hasFreeSeat, insertTicket } from './ticket-rows.ts';
import { removeFromWaitlist } from './waitlist-offers.ts';

type Grant = ParsedInputOf<typeof tickets.grantTicket>;

async function insertComplimentaryTicket(lock: SeatLock, { id, memberId }: Grant): Promise<void> {
  const { ctx, tx, event } = lock;
  if (event.cancelledAt) throw new Refusal('event_cancelled');
  found(
    await tx`
      select from users
      where id = ${memberId} and display_name is not null and suspended_at is null for key share`,
  );

  const liveTicket = await findLiveTicket(lock, memberId);
  if (liveTicket && liveTicket.state !== 'pending') throw new Refusal('ticket_exists');
  if (liveTicket) await voidTicket(lock, liveTicket.id);
  if (!(await hasFreeSeat(lock))) throw new Refusal('event_full');

  await removeFromWaitlist(lock, memberId);
  await insertTicket(lock, {
    id,
    userId: memberId,
    source: 'complimentary',
    priceFen: 0,
    holdExpiresAt: null,
  });
  await notifyMembers(ctx, tx, [memberId], { kind: 'ticketGranted', eventId: event.id });
}

export async function grantTicket(ctx: Context, grant: Grant, editor: Viewer): Promise<Guest> {
  await runTransaction(ctx, async (ctx, tx) => {
    if (!(await isFirstSubmission(tx, grant.id, editor.id))) return;
    await withSeatLock(ctx, tx, grant.eventId, (lock) => insertComplimentaryTicket(lock, grant));
    await logEditorAction(ctx, tx, { editorId: editor.id, action: 'ticket.grant', targetId: grant.id });
  });
  return fetchGuest(ctx.sql, grant.id);
}
