import type { Transaction } from '../../platform/db/connection.ts';
import { found } from '../../platform/refusal.ts';

export interface EventRow {
  id: string;
  venueId: string;
  titleEn: string;
  titleZh: string;
  startsAt: Date;
  priceFen: number;
  capacity: number;
  cancelledAt: Date | null;
}

/** Every write to an event, its tickets or its waitlist takes this lock first. */
export async function lockEvent(tx: Transaction, eventId: string): Promise<EventRow> {
  return found(
    await tx<EventRow[]>`
      select id, venue_id, title_en, title_zh, starts_at, price_fen, capacity, cancelled_at
      from events where id = ${eventId} for no key update`,
  );
}
