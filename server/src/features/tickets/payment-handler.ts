import { randomUUID } from 'node:crypto';
import { getEndedCutoff } from '../events/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import type { PaymentHandler } from '../payments/index.ts';
import { voidTicket } from './cancel-tickets.ts';
import { type SeatLock, withLockedTicket } from './seat-lock.ts';
import {
  findLiveTicket,
  getHolderIds,
  hasFreeSeat,
  insertTicket,
  setTicketState,
  type TicketRow,
} from './ticket-rows.ts';
import { removeFromWaitlist } from './waitlist-offers.ts';

/** Finds a seat for a late payment: that of the member's newer unpaid hold, or a free one. */
async function claimLateSeat(lock: SeatLock, memberId: string | null): Promise<boolean> {
  const { event, now } = lock;
  if (!memberId || event.cancelledAt || event.startsAt <= getEndedCutoff(now)) return false;

  const liveTicket = await findLiveTicket(lock, memberId);
  if (liveTicket && liveTicket.state !== 'pending') return false;
  if (liveTicket) await voidTicket(lock, liveTicket.id);
  if (!(await hasFreeSeat(lock))) return false;

  await removeFromWaitlist(lock, memberId);
  return true;
}

async function applyPayment(lock: SeatLock, ticket: TicketRow): Promise<'accepted' | 'refund'> {
  const { ctx, tx } = lock;
  const { eventId, priceFen: amountFen } = ticket;
  if (ticket.state === 'pending') {
    await setTicketState(lock, ticket.id, 'paid');
    return 'accepted';
  }

  if (await claimLateSeat(lock, ticket.userId)) {
    await setTicketState(lock, ticket.id, 'paid');
    await notifyMembers(ctx, tx, getHolderIds([ticket]), { kind: 'latePaymentSeated', eventId });
    return 'accepted';
  }

  await setTicketState(lock, ticket.id, 'refunding');
  await notifyMembers(ctx, tx, getHolderIds([ticket]), { kind: 'latePaymentRefunded', eventId, amountFen });
  return 'refund';
}

async function closeHold(
  lock: SeatLock,
  ticket: TicketRow,
  paymentState: 'failed' | 'expired',
): Promise<void> {
  const { id, userId, source, priceFen, holdExpiresAt } = ticket;
  if (ticket.state !== 'pending') return;
  await setTicketState(lock, id, paymentState === 'failed' ? 'failed' : 'released');

  // A closed order cannot be paid again, so a waitlist offer continues as a new ticket with the same expiry.
  if (paymentState === 'failed' && source === 'waitlist' && userId) {
    await insertTicket(lock, { id: randomUUID(), userId, source, priceFen, holdExpiresAt });
  }
}

async function completeRefund(lock: SeatLock, ticket: TicketRow): Promise<void> {
  await setTicketState(lock, ticket.id, 'refunded');
  await notifyMembers(lock.ctx, lock.tx, getHolderIds([ticket]), {
    kind: 'ticketRefunded',
    eventId: ticket.eventId,
    amountFen: ticket.priceFen,
  });
}

/** A ticket's payment has the ticket's id. */
export const ticketPaymentHandler: PaymentHandler = {
  onPaid: (ctx, tx, payment) => withLockedTicket(ctx, tx, payment.id, applyPayment),
  onClosed: (ctx, tx, payment, state) =>
    withLockedTicket(ctx, tx, payment.id, (lock, ticket) => closeHold(lock, ticket, state)),
  onRefunded: (ctx, tx, payment) => withLockedTicket(ctx, tx, payment.id, completeRefund),
};
