import { leaderboardTimeZone } from '@expat/contract/points';
import { DateTime } from 'luxon';
import type { Fragment, Sql } from '../../platform/db/connection.ts';

export function getMonthStart(now: Date): DateTime {
  return DateTime.fromJSDate(now, { zone: leaderboardTimeZone }).startOf('month');
}

/** The value of the `month` columns for the month that begins at `monthStart`. */
export function buildMonthKey(sql: Sql, monthStart: DateTime): Fragment {
  return sql`make_date(${monthStart.year}, ${monthStart.month}, 1)`;
}

/** The ranking order of a row of `monthly_points` aliased `alias`: most points, then earliest to reach them. */
export function buildRankKey(sql: Sql, alias: string): Fragment {
  const row = sql(alias);
  return sql`${row}.rank_key, ${row}.member_id`;
}
