import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Guest, tickets } from '@expat/contract/tickets';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { parseAddress } from '../accounts/index.ts';
import { logEditorAction } from '../audit/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { voidTicket } from './cancel-tickets.ts';
import { fetchGuest, hasNameMatch } from './guests.ts';
import { type SeatLock, withSeatLock } from './seat-lock.ts';
import { findLiveTicket, hasFreeSeat, insertTicket } from './ticket-rows.ts';
import { removeFromWaitlist } from './waitlist-offers.ts';

type Grant = ParsedInputOf<typeof tickets.grantTicket>;

const isEligibleRecipient = (sql: Sql): Fragment =>
  sql`u.display_name is not null and u.suspended_at is null`;

/** Most recently active first, because the guest at the door has usually just opened the app. */
export function selectRecipients({ sql }: Context, { search }: { search: string }): Fragment {
  const members = sql`
    select ${memberSummaryJson(sql, 'u.id')} from users u
    where ${isEligibleRecipient(sql)}
      and (u.address = ${parseAddress(search)?.value ?? null} or ${hasNameMatch(sql, search)})
    order by u.last_active_at desc limit 20`;
  return sql`select ${jsonArray(sql, members)}`;
}

async function insertComplimentaryTicket(lock: SeatLock, { id, memberId }: Grant): Promise<void> {
  const { ctx, tx, event } = lock;
  if (event.cancelledAt) throw new Refusal('event_cancelled');
  found(await tx`select from users u where u.id = ${memberId} and ${isEligibleRecipient(tx)} for key share`);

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
