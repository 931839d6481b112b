import type { TicketState, TicketStatus } from '@expat/contract/events';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { SeatLock } from './seat-lock.ts';
import { generateShortCode, generateToken } from './ticket-codes.ts';

export interface TicketRow {
  id: string;
  eventId: string;
  userId: string | null;
  state: TicketState;
  source: TicketStatus['source'];
  priceFen: number;
  holdExpiresAt: Date | null;
}

type NewTicket = Pick<TicketRow, 'id' | 'source' | 'priceFen' | 'holdExpiresAt'> & { userId: string };

/** Under a `SeatLock` expired holds are already released, so the state alone decides who has a seat. */
export function isLiveTicket(sql: Sql): Fragment {
  return sql`state in ('pending', 'paid', 'checkedIn')`;
}

export function getHolderIds(tickets: Pick<TicketRow, 'userId'>[]): string[] {
  return [...new Set(tickets.flatMap(({ userId }) => userId ?? []))];
}

export async function findLiveTicket(
  { tx, event }: SeatLock,
  memberId: string,
): Promise<TicketRow | undefined> {
  const [ticket] = await tx<TicketRow[]>`
    select * from tickets where event_id = ${event.id} and user_id = ${memberId} and ${isLiveTicket(tx)}`;
  return ticket;
}

export async function hasFreeSeat({ tx, event }: SeatLock): Promise<boolean> {
  const { count } = found(
    await tx<{ count: number }[]>`
      select count(*) from tickets where event_id = ${event.id} and ${isLiveTicket(tx)}`,
  );
  return count < event.capacity;
}

/** Inserts a hold if `holdExpiresAt` is set, otherwise a ticket in state `paid`. */
export async function insertTicket(lock: SeatLock, values: NewTicket): Promise<TicketRow> {
  const { tx, event, now } = lock;
  const columns = {
    ...values,
    eventId: event.id,
    state: values.holdExpiresAt ? 'pending' : 'paid',
    token: generateToken(),
    shortCode: generateShortCode(),
    createdAt: now,
  };
  const [ticket] = await tx<
    TicketRow[]
  >`insert into tickets ${tx(columns)} on conflict do nothing returning *`;
  if (ticket) {
    lock.changedTickets.push(ticket);
    return ticket;
  }

  const ticketsWithId = await tx`select from tickets where id = ${values.id}`;
  if (ticketsWithId.length > 0) throw new Refusal('id_taken');
  // The short code collided with another of this event.
  return insertTicket(lock, values);
}

/** Sets `state` on the locked event's tickets that match `condition`, and returns them. */
export async function updateTicketStates(
  lock: SeatLock,
  condition: Fragment,
  state: Exclude<TicketState, 'pending'>,
): Promise<TicketRow[]> {
  const tickets = await lock.tx<TicketRow[]>`
    update tickets
    set state = ${state}, hold_expires_at = null, checked_in_at = ${state === 'checkedIn' ? lock.now : null}
    where event_id = ${lock.event.id} and ${condition}
    returning *`;
  lock.changedTickets.push(...tickets);
  return tickets;
}

export async function setTicketState(
  lock: SeatLock,
  ticketId: string,
  state: Exclude<TicketState, 'pending'>,
): Promise<void> {
  await updateTicketStates(lock, lock.tx`id = ${ticketId}`, state);
}
