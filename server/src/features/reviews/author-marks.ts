import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** The `VisitMark` of a member at the venue aliased `v`, or null. A treat takes precedence, as a disclosure. */
export function selectVisitMark(sql: Sql, memberId: string): Fragment {
  return sql`(
    select case
      when bool_or(e.kind = 'treat' and e.price_fen = 100) then 'oneYuanTreat'
      when bool_or(e.kind = 'treat') then 'treat'
      when count(*) > 0 then 'checkedIn' end
    from tickets t join events e on e.id = t.event_id
    where t.user_id = ${memberId} and t.state = 'checkedIn' and e.venue_id = v.id)`;
}

/** Whether a member is a local in the region of the venue aliased `v`, by nationality or by their own account. */
export function selectIsLocal(sql: Sql, memberId: string): Fragment {
  return sql`exists (
    select from users u
    join cities venue_city on venue_city.id = v.city_id
    left join cities home_city on home_city.id = u.home_city_id
    where u.id = ${memberId} and (
      u.nationality = venue_city.region_code
      or u.residency = 'local' and home_city.region_code = venue_city.region_code))`;
}
