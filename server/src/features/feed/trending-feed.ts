import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { type feed, feedLimits } from '@expat/contract/feed';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { byTime, literal, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { buildPostJson, isPostVisible } from './post-json.ts';

interface TrendingCursor {
  /** The `post_stats.short_id` values in rank order, joined by dots. Undefined on the first page. */
  ranking: string | undefined;
  /** How many entries of the ranking earlier pages have consumed. */
  rankOffset: number;
  timeCursor: string | undefined;
}

function parseCursor(cursor: string | undefined): TrendingCursor {
  const [ranking, position = '0'] = cursor?.split('~') ?? [];
  return /^\d+$/.test(position)
    ? { ranking, rankOffset: Number(position), timeCursor: undefined }
    : { ranking, rankOffset: feedLimits.trendingPosts, timeCursor: position };
}

/** A post trends while its score exceeds that of a single interaction a week ago. */
function selectCurrentRanking({ sql, clock }: Context, cityId: number | undefined): Fragment {
  return sql`array(
    select short_id from post_stats
    where ${cityId ? sql`city_id = ${cityId}` : sql`true`}
      and trend_score > compute_trend_weight(${clock.now()}::timestamptz - interval '7 days')
    order by trend_score desc, short_id desc limit ${literal(sql, feedLimits.trendingPosts)})`;
}

/** The cursor carries the first page's ranking, so likes that arrive between pages cannot skip or repeat a post. */
export function selectTrendingFeed(
  ctx: Context,
  { cityId, cursor, limit }: ParsedInputOf<typeof feed.listTrending>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  const { ranking, rankOffset, timeCursor } = parseCursor(cursor);
  const keyset = byTime(sql, ['p.created_at', 'p.id'], timeCursor);
  const rowCount = literal(sql, limit + 1);
  const shortIds = sql`(select short_ids from ranking)::bigint[]`;

  // The inner limit keeps the lookup lateral, so only the entries of this page are fetched.
  const rankedPosts = sql`
    select p.*, true as is_trending, entry.rank::text as position
    from unnest(${shortIds}) with ordinality entry (short_id, rank), lateral (
      select * from posts where id = (select post_id from post_stats where short_id = entry.short_id) limit 1) p
    where entry.rank > ${rankOffset} and ${isPostVisible(sql, viewer.id)}
    order by entry.rank limit ${rowCount}`;
  const otherPosts = sql`
    select p.*, false, ${keyset.cursor} from posts p
    where ${cityId ? sql`p.city_id = ${cityId}` : sql`true`} and ${keyset.isPastCursor} and ${isPostVisible(sql, viewer.id)}
      and ((select short_id from post_stats where post_id = p.id) = any(${shortIds})) is not true
    order by ${keyset.order} limit ${rowCount}`;
  const rows = sql`
    select ${buildPostJson(ctx, viewer.id, sql`'isTrending', p.is_trending`)} as item,
      (select array_to_string(short_ids, '.') from ranking) || '~' || p.position as cursor
    from ((${rankedPosts}) union all (${otherPosts})) p`;

  return sql`
    with ranking (short_ids) as (
      select ${ranking === undefined ? selectCurrentRanking(ctx, cityId) : sql`string_to_array(${ranking}, '.')::bigint[]`})
    ${pageJson(sql, limit, rows)}`;
}
