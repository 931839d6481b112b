import { awardPoints, revokePoints } from '../points/index.ts';
import type { SeatLock } from './seat-lock.ts';
import type { TicketRow } from './ticket-rows.ts';

/** Awards or revokes the holder's check-in points. The ledger keeps one entry per member and event. */
export async function setCheckInPoints(
  { ctx, tx }: SeatLock,
  { userId, eventId }: TicketRow,
  isCheckedIn: boolean,
): Promise<void> {
  if (!userId) return;
  const updatePoints = isCheckedIn ? awardPoints : revokePoints;
  await updatePoints(ctx, tx, { memberId: userId, kind: 'checkIn', sourceId: eventId });
}
