import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { eventRules } from '@expat/contract/events';
import type { Ticket, tickets } from '@expat/contract/tickets';
import type { Context } from '../../platform/context.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { addDuration, selectSeatCounts } from '../events/index.ts';
import { createPayment } from '../payments/index.ts';
import { createKeyedQueue } from './keyed-queue.ts';
import { fetchTicket } from './read-tickets.ts';
import { type SeatLock, withSeatLock } from './seat-lock.ts';
import { findLiveTicket, hasFreeSeat, insertTicket, setTicketState, type TicketRow } from './ticket-rows.ts';

// Joins wait here instead of on the row lock, so a rush for one event occupies one pooled connection.
const enqueueJoin = createKeyedQueue();

export function assertOpenToJoin({ event, now }: SeatLock): void {
  if (event.cancelledAt) throw new Refusal('event_cancelled');
  if (event.startsAt <= now) throw new Refusal('event_started');
}

/** Refuses most of a rush in one statement, without the lock. */
async function isFullForMember({ sql, clock }: Context, eventId: string, memberId: string): Promise<boolean> {
  const now = clock.now();
  const fullEvents = await sql`
    select from events e, lateral (${selectSeatCounts(sql, 'e', now)}) seats
    where e.id = ${eventId} and e.starts_at > ${now} and seats.seats_taken >= e.capacity
      and not exists (select from tickets where user_id = ${memberId} and event_id = e.id)`;
  return fullEvents.length > 0;
}

async function createTicketPayment(
  { ctx, tx, event }: SeatLock,
  ticket: TicketRow,
  payerId: string,
  expiresAt: Date,
): Promise<void> {
  await createPayment(ctx, tx, {
    id: ticket.id,
    purpose: 'ticket',
    payerId,
    amountFen: ticket.priceFen,
    description: `${event.titleZh} ${event.titleEn}`,
    expiresAt,
  });
}

/** A waitlist offer gets its payment only on acceptance. The expiry of the hold stays as it is. */
async function acceptOffer(
  lock: SeatLock,
  offer: TicketRow,
  memberId: string,
  expiresAt: Date,
): Promise<void> {
  if (offer.priceFen === 0) return setTicketState(lock, offer.id, 'paid');
  const payments = await lock.tx`select from payments where id = ${offer.id}`;
  if (payments.length === 0) await createTicketPayment(lock, offer, memberId, expiresAt);
}

/** Returns the id of the member's ticket, which differs from `newTicketId` if they already had one. */
async function takeSeat(lock: SeatLock, newTicketId: string, memberId: string): Promise<string> {
  const liveTicket = await findLiveTicket(lock, memberId);
  if (liveTicket) {
    const { source, holdExpiresAt } = liveTicket;
    if (source === 'waitlist' && holdExpiresAt) await acceptOffer(lock, liveTicket, memberId, holdExpiresAt);
    return liveTicket.id;
  }

  if (!(await isFirstSubmission(lock.tx, newTicketId, memberId))) return newTicketId;
  assertOpenToJoin(lock);
  if (!(await hasFreeSeat(lock))) throw new Refusal('event_full');

  const { priceFen } = lock.event;
  const holdExpiresAt = priceFen > 0 ? addDuration(lock.now, { minutes: eventRules.holdMinutes }) : null;
  const ticket = await insertTicket(lock, {
    id: newTicketId,
    userId: memberId,
    source: 'join',
    priceFen,
    holdExpiresAt,
  });
  if (holdExpiresAt) await createTicketPayment(lock, ticket, memberId, holdExpiresAt);
  return ticket.id;
}

export async function joinEvent(
  ctx: Context,
  { eventId, id }: ParsedInputOf<typeof tickets.joinEvent>,
  viewer: Viewer,
): Promise<Ticket> {
  const ticketId = await enqueueJoin(eventId, async () => {
    if (await isFullForMember(ctx, eventId, viewer.id)) throw new Refusal('event_full');
    return runTransaction(ctx, (ctx, tx) =>
      withSeatLock(ctx, tx, eventId, (lock) => takeSeat(lock, id, viewer.id)),
    );
  });
  return fetchTicket(ctx, ticketId, viewer);
}
