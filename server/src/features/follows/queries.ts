import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { follows } from '@expat/contract/follows';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { byTime, literal, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { citySummaryJson } from '../geo/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { isReachableMember } from '../visibility/index.ts';

/** Whether `viewerId` follows the member in a column, such as `u.id`. */
export function isFollowedBy(sql: Sql, idColumn: string, viewerId: string): Fragment {
  return sql`exists (
    select from follows follow where follow.follower_id = ${viewerId} and follow.followee_id = ${sql(idColumn)})`;
}

/** The follower count of the member in a column, at constant cost. */
export function selectFollowerCount(sql: Sql, idColumn: string): Fragment {
  return sql`coalesce((select follower_count from follower_counts counts where counts.member_id = ${sql(idColumn)}), 0)`;
}

/** The `FollowListItem` of the `users` row aliased `u`. */
function buildFollowListItemJson(sql: Sql, viewerId: string): Fragment {
  return sql`json_build_object(
    'member', ${memberSummaryJson(sql, 'u.id')}, 'city', ${citySummaryJson(sql, 'u.home_city_id')},
    'followerCount', ${selectFollowerCount(sql, 'u.id')}, 'isFollowing', ${isFollowedBy(sql, 'u.id', viewerId)})`;
}

/** Selects the value of `statement`, or no row if the viewer may not see `memberId`. */
export function selectIfMemberVisible(
  sql: Sql,
  memberId: string,
  viewerId: string,
  statement: Fragment,
): Fragment {
  return sql`select (${statement}) from users u where u.id = ${memberId} and ${isReachableMember(sql, viewerId)}`;
}

export function selectFollowPage(
  { sql }: Context,
  { memberId, side, cursor, limit }: ParsedInputOf<typeof follows.listFollows>,
  viewer: Viewer,
): Fragment {
  const [ownerColumn, listedColumn] =
    side === 'followers' ? ['f.followee_id', 'f.follower_id'] : ['f.follower_id', 'f.followee_id'];
  const keyset = byTime(sql, ['f.created_at', listedColumn], cursor);
  const rows = sql`
    select ${buildFollowListItemJson(sql, viewer.id)} as item, ${keyset.cursor} as cursor
    from follows f join users u on u.id = ${sql(listedColumn)}
    where ${sql(ownerColumn)} = ${memberId} and ${keyset.isPastCursor} and ${isReachableMember(sql, viewer.id)}
    order by ${keyset.order}`;
  return selectIfMemberVisible(sql, memberId, viewer.id, pageJson(sql, limit, rows));
}

/** A `FollowListItem[]` of experts: those in the viewer's home city first, then by follower count. */
export function buildExpertsJson(
  sql: Sql,
  viewerId: string,
  { limit, excludesFollowed }: { limit: number; excludesFollowed: boolean },
): Fragment {
  const experts = sql`
    select u.id, u.home_city_id from users u
    where u.is_expert and not u.is_withheld and u.id <> ${viewerId} and ${isReachableMember(sql, viewerId)}
      and ${excludesFollowed ? sql`not ${isFollowedBy(sql, 'u.id', viewerId)}` : sql`true`}
    order by u.home_city_id is distinct from (select home_city_id from users where id = ${viewerId}),
      ${selectFollowerCount(sql, 'u.id')} desc, u.id
    limit ${literal(sql, limit)}`;
  return jsonArray(sql, sql`select ${buildFollowListItemJson(sql, viewerId)} from (${experts}) u`);
}
