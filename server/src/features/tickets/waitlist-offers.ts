import { randomUUID } from 'node:crypto';
import { eventRules } from '@expat/contract/events';
import { addDuration } from '../events/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import type { SeatLock } from './seat-lock.ts';
import { insertTicket, isLiveTicket } from './ticket-rows.ts';

const maxOfferMinutes = 12 * 60;

/** A quarter of the time until the start: long enough to sleep through, yet leaving time for the next member. */
function getOfferExpiry({ event, now }: SeatLock): Date {
  const minutesUntilStart = (event.startsAt.getTime() - now.getTime()) / 60_000;
  const minutes = Math.min(Math.max(minutesUntilStart / 4, eventRules.holdMinutes), maxOfferMinutes);
  return addDuration(now, { minutes: Math.floor(minutes) });
}

/** Turns the first waitlist entries into holds, one for each free seat. */
export async function offerFreeSeats(lock: SeatLock): Promise<void> {
  const { ctx, tx, event, now } = lock;
  if (event.cancelledAt || event.startsAt <= now) return;

  const entries = await tx<{ memberId: string }[]>`
    delete from waitlist_entries
    where event_id = ${event.id} and member_id = any(array(
      select member_id from waitlist_entries where event_id = ${event.id}
      order by sequence_number
      limit (
        select greatest(${event.capacity} - count(*), 0) from tickets
        where event_id = ${event.id} and ${isLiveTicket(tx)})))
    returning member_id`;
  if (entries.length === 0) return;

  const memberIds = entries.map(({ memberId }) => memberId);
  for (const userId of memberIds) {
    await insertTicket(lock, {
      id: randomUUID(),
      userId,
      source: 'waitlist',
      priceFen: event.priceFen,
      holdExpiresAt: getOfferExpiry(lock),
    });
  }
  await notifyMembers(ctx, tx, memberIds, { kind: 'waitlistOffer', eventId: event.id });
}

export async function removeFromWaitlist({ tx, event }: SeatLock, memberId: string): Promise<void> {
  await tx`delete from waitlist_entries where event_id = ${event.id} and member_id = ${memberId}`;
}
