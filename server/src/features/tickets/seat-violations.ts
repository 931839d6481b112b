import type { Sql } from '../../platform/db/connection.ts';
import { isSeatOccupied, selectSeatCounts } from '../events/index.ts';
import { isLiveTicket } from './ticket-rows.ts';

/** Returns one sentence for each breach of the seat invariants at `now`. */
export async function findSeatViolations(sql: Sql, now: Date): Promise<string[]> {
  const rows = await sql<{ message: string }[]>`
    select format('Event %s has %s seats taken but a capacity of %s.', e.id, seats.seats_taken, e.capacity) as message
    from events e, lateral (${selectSeatCounts(sql, 'e', now)}) seats
    where seats.seats_taken > e.capacity

    union all
    select format('Ticket %s is %s but its event %s is cancelled.', t.id, t.state, e.id)
    from tickets t join events e on e.id = t.event_id
    where e.cancelled_at is not null and ${isSeatOccupied(sql, 't', now)}

    union all
    select format('Member %s has %s live tickets for event %s.', user_id, count(*), event_id)
    from tickets where user_id is not null and ${isLiveTicket(sql)}
    group by event_id, user_id having count(*) > 1

    union all
    select format('Member %s has ticket %s and is also on the waitlist of event %s.', w.member_id, t.id, w.event_id)
    from waitlist_entries w join tickets t on t.event_id = w.event_id and t.user_id = w.member_id
    where ${isLiveTicket(sql)}

    union all
    select format('Event %s has a waitlist and a free seat that was not offered.', e.id)
    from events e
    where e.starts_at > ${now} and exists (select from waitlist_entries where event_id = e.id)
      and e.capacity > (select count(*) from tickets where event_id = e.id and ${isLiveTicket(sql)})`;
  return rows.map(({ message }) => message);
}
