import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { EventSummary, TicketState } from '@expat/contract/events';
import { type CheckInResult, parseShortCode, type tickets } from '@expat/contract/tickets';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/db/connection.ts';
import { fetchJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import { buildEventSummaryJson } from '../events/index.ts';
import { setCheckInPoints } from './check-in-points.ts';
import { fetchGuest } from './guests.ts';
import { withLockedTicket } from './seat-lock.ts';
import { qrPrefix } from './ticket-codes.ts';
import { setTicketState, type TicketRow } from './ticket-rows.ts';

const outcomeByState = {
  paid: 'valid',
  checkedIn: 'alreadyUsed',
  refunding: 'refunded',
  refunded: 'refunded',
  released: 'cancelled',
  pending: 'unpaid',
  failed: 'unpaid',
} as const satisfies Record<TicketState, CheckInResult['outcome']>;

/** Short codes are unique only within an event, so a match in `eventId` takes precedence. */
async function findTicketByCode(sql: Sql, eventId: string, code: string): Promise<TicketRow | undefined> {
  const [ticket] = code.startsWith(qrPrefix)
    ? await sql<TicketRow[]>`select * from tickets where token = ${code.slice(qrPrefix.length)}`
    : await sql<TicketRow[]>`
        select * from tickets where short_code = ${parseShortCode(code) ?? null}
        order by event_id = ${eventId} desc, created_at desc limit 1`;
  return ticket;
}

export async function checkInGuest(
  ctx: Context,
  { eventId, code }: ParsedInputOf<typeof tickets.checkIn>,
  editor: Viewer,
): Promise<CheckInResult> {
  const { sql, clock } = ctx;
  const match = await findTicketByCode(sql, eventId, code);
  if (!match) return { outcome: 'unknown' };
  if (match.eventId !== eventId) {
    const event = await fetchJson<EventSummary>(
      sql,
      sql`select ${buildEventSummaryJson(sql, 't.event_id', editor.id, clock.now())} from tickets t where t.id = ${match.id}`,
    );
    return { outcome: 'wrongEvent', event };
  }

  return runTransaction(ctx, (ctx, tx) =>
    withLockedTicket(ctx, tx, match.id, async (lock, ticket) => {
      if (ticket.state === 'paid') {
        await setTicketState(lock, ticket.id, 'checkedIn');
        await setCheckInPoints(lock, ticket, true);
        await logEditorAction(ctx, tx, {
          editorId: editor.id,
          action: 'ticket.checkIn',
          targetId: ticket.id,
        });
      }
      return { outcome: outcomeByState[ticket.state], guest: await fetchGuest(tx, ticket.id) };
    }),
  );
}

export function undoCheckIn(ctx: Context, { ticketId }: { ticketId: string }, editor: Viewer): Promise<void> {
  return runTransaction(ctx, (ctx, tx) =>
    withLockedTicket(ctx, tx, ticketId, async (lock, ticket) => {
      if (ticket.state !== 'checkedIn') return;
      await setTicketState(lock, ticketId, 'paid');
      await setCheckInPoints(lock, ticket, false);
      await logEditorAction(ctx, tx, {
        editorId: editor.id,
        action: 'ticket.undoCheckIn',
        targetId: ticketId,
      });
    }),
  );
}
