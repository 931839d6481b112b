import { getCancelDeadline, type Ticket } from '@expat/contract/tickets';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Transaction } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { cancelPayments, requestRefunds } from '../payments/index.ts';
import { fetchTicket } from './read-tickets.ts';
import { type SeatLock, withLockedTicket, withSeatLock } from './seat-lock.ts';
import { findLiveTicket, isLiveTicket, type TicketRow, updateTicketStates } from './ticket-rows.ts';
import { removeFromWaitlist } from './waitlist-offers.ts';

const getIds = (tickets: TicketRow[]): string[] => tickets.map(({ id }) => id);

/** Frees the seats of the live tickets that match `condition`: paid ones are refunded, the rest released. */
export async function voidTickets(lock: SeatLock, condition: Fragment): Promise<TicketRow[]> {
  const { ctx, tx } = lock;
  const hasPayment = tx`state in ('paid', 'checkedIn') and price_fen > 0`;
  const refundedTickets = await updateTicketStates(lock, tx`${condition} and ${hasPayment}`, 'refunding');
  const releasedTickets = await updateTicketStates(
    lock,
    tx`${condition} and ${isLiveTicket(tx)}`,
    'released',
  );

  await requestRefunds(ctx, tx, getIds(refundedTickets));
  await cancelPayments(ctx, tx, getIds(releasedTickets.filter(({ priceFen }) => priceFen > 0)));
  return [...refundedTickets, ...releasedTickets];
}

export async function voidTicket(lock: SeatLock, ticketId: string): Promise<void> {
  await voidTickets(lock, lock.tx`id = ${ticketId}`);
}

function getCancelRefusal({ event, now }: SeatLock, { state, priceFen }: TicketRow): Refusal | undefined {
  if (state === 'checkedIn') return new Refusal('ticket_used');
  if (state !== 'paid' || now <= getCancelDeadline(event.startsAt, priceFen)) return undefined;
  return new Refusal(priceFen > 0 ? 'refund_deadline_passed' : 'event_started');
}

export async function cancelTicket(
  ctx: Context,
  { ticketId }: { ticketId: string },
  viewer: Viewer,
): Promise<Ticket> {
  await runTransaction(ctx, (ctx, tx) =>
    withLockedTicket(ctx, tx, ticketId, async (lock, ticket) => {
      if (ticket.userId !== viewer.id) throw new Refusal('not_found');
      const refusal = getCancelRefusal(lock, ticket);
      if (refusal) throw refusal;
      await voidTicket(lock, ticketId);
    }),
  );
  return fetchTicket(ctx, ticketId, viewer);
}

/** For deletion and suspension: leaves every waitlist, and cancels each ticket that the member could cancel themselves. */
export async function cancelMemberTickets(ctx: Context, tx: Transaction, memberId: string): Promise<void> {
  // Ordered, so that concurrent callers lock their events in the same order.
  const rows = await tx<{ eventId: string }[]>`
    select event_id from tickets where user_id = ${memberId} and state in ('pending', 'paid')
    union
    select event_id from waitlist_entries where member_id = ${memberId}
    order by event_id`;

  for (const { eventId } of rows) {
    await withSeatLock(ctx, tx, eventId, async (lock) => {
      await removeFromWaitlist(lock, memberId);
      const ticket = await findLiveTicket(lock, memberId);
      if (ticket && !getCancelRefusal(lock, ticket)) await voidTicket(lock, ticket.id);
    });
  }
}
