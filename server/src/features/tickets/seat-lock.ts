import type { EventData } from '@expat/contract/api';
import { getEventTopic } from '@expat/contract/events';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { found } from '../../platform/refusal.ts';
import { type EventRow, lockEvent, selectSeatCounts } from '../events/index.ts';
import { getHolderIds, type TicketRow, updateTicketStates } from './ticket-rows.ts';
import { offerFreeSeats } from './waitlist-offers.ts';

/** A transaction that holds an event's row lock. Tickets are written only through one. */
export interface SeatLock {
  ctx: Context;
  tx: Transaction;
  event: EventRow;
  /** The time at which the lock was acquired. */
  now: Date;
  changedTickets: TicketRow[];
}

async function releaseExpiredHolds(lock: SeatLock): Promise<void> {
  const isExpired = lock.tx`state = 'pending' and hold_expires_at <= ${lock.now}`;
  const releasedHolds = await updateTicketStates(lock, isExpired, 'released');
  if (releasedHolds.length > 0) await offerFreeSeats(lock);
}

async function publishChanges({ ctx, tx, event, now, changedTickets }: SeatLock): Promise<void> {
  const counts = found(
    await tx<EventData<'eventSeatsChanged'>[]>`
      with e as (update events set seats_version = seats_version + 1 where id = ${event.id} returning *)
      select e.id as event_id, e.seats_version, e.capacity, seats.*
      from e, lateral (${selectSeatCounts(tx, 'e', now)}) seats`,
  );
  ctx.realtime.toTopic(getEventTopic(event.id), 'eventSeatsChanged', counts);
  ctx.realtime.toMembers(getHolderIds(changedTickets), 'ticketChanged', { eventId: event.id });
}

/**
 * Runs `operation` under the event's lock. Expired holds are released first, so no rule depends on a job.
 * Afterwards free seats are offered to the waitlist and the changes are published.
 */
export async function withSeatLock<Result>(
  ctx: Context,
  tx: Transaction,
  eventId: string,
  operation: (lock: SeatLock) => Promise<Result>,
): Promise<Result> {
  const event = await lockEvent(tx, eventId);
  const lock: SeatLock = { ctx, tx, event, now: ctx.clock.now(), changedTickets: [] };

  await releaseExpiredHolds(lock);
  const result = await operation(lock);
  await offerFreeSeats(lock);
  if (lock.changedTickets.length > 0) await publishChanges(lock);
  return result;
}

/** `withSeatLock` for the event of `ticketId`. The ticket is read after the lock is acquired. */
export async function withLockedTicket<Result>(
  ctx: Context,
  tx: Transaction,
  ticketId: string,
  operation: (lock: SeatLock, ticket: TicketRow) => Promise<Result>,
): Promise<Result> {
  const readTicket = async (): Promise<TicketRow> =>
    found(await tx<TicketRow[]>`select * from tickets where id = ${ticketId}`);
  const { eventId } = await readTicket();
  return withSeatLock(ctx, tx, eventId, async (lock) => operation(lock, await readTicket()));
}

/** Releases an event's expired holds and offers its free seats to the waitlist. */
export async function reallocateSeats(ctx: Context, tx: Transaction, eventId: string): Promise<void> {
  await withSeatLock(ctx, tx, eventId, () => Promise.resolve());
}
