import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { type matching, matchingLimits, type TripDates } from '@expat/contract/matching';
import { DateTime } from 'luxon';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { cityJson } from '../geo/index.ts';

const { maxTrips, maxTripDays, maxTripLeadDays } = matchingLimits;

export function selectTrips({ sql, clock }: Context, memberId: string): Fragment {
  return sql`select ${jsonArray(
    sql,
    sql`
      select json_build_object('id', t.id, 'city', ${cityJson(sql, 't.city_id')}, 'startsOn', t.starts_on, 'endsOn', t.ends_on)
      from trips t where t.member_id = ${memberId} and t.expires_at > ${clock.now()}
      order by t.starts_on, t.id`,
  )}`;
}

/** Validates the dates and returns the midnight after the last day, in `zone`. */
function calculateExpiry({ startsOn, endsOn }: TripDates, zone: string, now: Date): Date {
  const start = DateTime.fromISO(startsOn, { zone });
  const expiry = DateTime.fromISO(endsOn, { zone }).plus({ days: 1 });

  if (endsOn < startsOn) throw new Refusal('trip_dates_reversed');
  if (expiry.toJSDate() <= now) throw new Refusal('trip_in_past');
  if (expiry > start.plus({ days: maxTripDays })) throw new Refusal('trip_too_long', { maxTripDays });
  if (start.minus({ days: maxTripLeadDays }).toJSDate() > now)
    throw new Refusal('trip_too_distant', { maxTripLeadDays });
  return expiry.toJSDate();
}

export async function saveTrip(
  { sql, clock }: Context,
  { id, ...trip }: ParsedInputOf<typeof matching.saveTrip>,
  viewer: Viewer,
): Promise<void> {
  const now = clock.now();
  const { timeZone } = found(
    await sql<{ timeZone: string }[]>`select time_zone from cities where id = ${trip.cityId}`,
  );
  const columns = { ...trip, expiresAt: calculateExpiry(trip, timeZone, now) };

  await sql.begin(async (tx) => {
    await tx`select from users where id = ${viewer.id} for no key update`;
    if (await isFirstSubmission(tx, id, viewer.id)) {
      await tx`insert into trips ${tx({ ...columns, id, memberId: viewer.id })}`;
    } else {
      await tx`update trips set ${tx(columns)} where id = ${id} and member_id = ${viewer.id}`;
    }
    const trips = await tx`select from trips where member_id = ${viewer.id} and expires_at > ${now}`;
    if (trips.length > maxTrips) throw new Refusal('too_many_trips', { maxTrips });
  });
}

export async function deleteTrip(
  { sql }: Context,
  { id }: ParsedInputOf<typeof matching.deleteTrip>,
  viewer: Viewer,
): Promise<void> {
  await sql`delete from trips where id = ${id} and member_id = ${viewer.id}`;
}
