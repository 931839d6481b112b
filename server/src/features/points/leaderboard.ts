import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { literal } from '../../platform/db/paging.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { buildMonthKey, buildRankKey, getMonthStart } from './month.ts';
import { countMembersAhead } from './rank-checkpoints.ts';

const leaderboardSize = 50;

/** `rows` selects `rank`, `points` and `member_id`. */
function selectEntries(sql: Sql, rows: Fragment): Fragment {
  return sql`
    select json_build_object('rank', e.rank, 'points', e.points, 'member', ${memberSummaryJson(sql, 'e.member_id')})
    from (${rows}) e`;
}

/** Counts the members ahead of the viewer, then subtracts the few excluded ones among them. */
function selectOwnRank(sql: Sql, month: Fragment, viewerId: string): Fragment {
  const isAhead = sql`other.month = own.month and (${buildRankKey(sql, 'other')}) < (${buildRankKey(sql, 'own')})`;
  return sql`
    select viewer.id as member_id, coalesce(own.points, 0) as points,
      case when own.points > 0 then 1
        + ${countMembersAhead(sql)}
        - (select count(*) from excluded where (
            select ${isAhead} from monthly_points other where other.member_id = excluded.id and other.month = own.month))
      end as rank
    from (select ${viewerId}::uuid as id) viewer
    left join monthly_points own on own.member_id = viewer.id and own.month = ${month}`;
}

/** Blocked and suspended members are excluded before ranking, so that no gap in the ranks reveals a block. */
export function selectLeaderboard({ sql, clock }: Context, viewerId: string): Fragment {
  const monthStart = getMonthStart(clock.now());
  const month = buildMonthKey(sql, monthStart);
  const topRows = sql`
    select row_number() over () as rank, top.points, top.member_id
    from (
      select total.points, total.member_id from monthly_points total
      where total.month = ${month} and total.rank_key is not null and total.member_id not in (select id from excluded)
      order by ${buildRankKey(sql, 'total')} limit ${literal(sql, leaderboardSize)}) top`;
  const winnerRows = sql`
    select rank, points, member_id from monthly_winners
    where month = ${buildMonthKey(sql, monthStart.minus({ months: 1 }))}
      and member_id is not null and member_id not in (select id from excluded)
    order by rank`;

  return sql`
    with excluded as (
      select other_id as id from blocks_either_way where member_id = ${viewerId}
      union
      select id from users where suspended_at is not null)
    select json_build_object(
      'startsAt', ${monthStart.toJSDate()}::timestamptz,
      'resetsAt', ${monthStart.plus({ months: 1 }).toJSDate()}::timestamptz,
      'entries', ${jsonArray(sql, selectEntries(sql, topRows))},
      'own', (${selectEntries(sql, selectOwnRank(sql, month, viewerId))}),
      'lastMonthWinners', ${jsonArray(sql, selectEntries(sql, winnerRows))})`;
}
