import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** Whether the ticket aliased as `alias` occupies a seat at `now`. An expired hold does not, even before a job releases it. */
export function isSeatOccupied(sql: Sql, alias: string, now: Date): Fragment {
  return sql`(${sql(alias)}.state in ('pending', 'paid', 'checkedIn')
    and coalesce(${sql(alias)}.hold_expires_at > ${now}, true))`;
}

/** Selects one row of `seats_taken`, `waitlist_count` and `seats_left` for the event aliased as `alias`. Join it laterally. */
export function selectSeatCounts(sql: Sql, alias: string, now: Date): Fragment {
  return sql`
    select seats_taken, waitlist_count,
      greatest(${sql(alias)}.capacity - seats_taken - waitlist_count, 0) as seats_left
    from (
      select count(*) as seats_taken from tickets seat
      where seat.event_id = ${sql(alias)}.id and ${isSeatOccupied(sql, 'seat', now)}
    ) occupied, (
      select count(*) as waitlist_count from waitlist_entries entry where entry.event_id = ${sql(alias)}.id
    ) waiting`;
}
