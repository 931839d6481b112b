import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';
import { refreshTrendingVenues } from '../trending/index.ts';

const minReviewsPerGroup = 5;

function selectTotals(sql: Sql): Fragment {
  return sql`
    select coalesce(sum(rating), 0) as rating_sum, count(*) as review_count,
      percentile_disc(0.5) within group (order by spend_fen) as usual_spend_fen,
      array[
        count(*) filter (where rating = 1), count(*) filter (where rating = 2), count(*) filter (where rating = 3),
        count(*) filter (where rating = 4), count(*) filter (where rating = 5)] as rating_counts,
      json_build_object(
        'en', count(*) filter (where lang = 'en'), 'zh', count(*) filter (where lang = 'zh')) as language_counts,
      case when least(count(*) filter (where is_by_local), count(*) filter (where not is_by_local)) >= ${minReviewsPerGroup}
        then json_build_object(
          'local', round(avg(rating) filter (where is_by_local), 1),
          'international', round(avg(rating) filter (where not is_by_local), 1)) end as group_averages
    from reviews where venue_id = target.id and status = 'visible'`;
}

function selectTagCounts(sql: Sql): Fragment {
  return sql`
    select coalesce(array_agg(tag order by tag), '{}') as tags,
      coalesce(json_agg(counted order by count desc, tag), '[]') as tag_counts
    from (
      select unnest(tags) as tag, count(*) from reviews
      where venue_id = target.id and status = 'visible' group by tag) counted`;
}

/** Recomputes the aggregates of the given venues from their visible reviews. The caller holds the venue locks. */
export async function refreshReviewStats(sql: Sql, venueIds: string[]): Promise<void> {
  await sql`
    with computed as (
      select * from unnest(${venueIds}::uuid[]) target (id),
        lateral (${selectTotals(sql)}) totals, lateral (${selectTagCounts(sql)}) tag_totals
    ), upserted as (
      insert into venue_review_stats (venue_id, stats)
      select id, json_build_object(
        'ratingCounts', rating_counts, 'languageCounts', language_counts, 'groupAverages', group_averages,
        'tagCounts', tag_counts, 'usualSpendFen', usual_spend_fen)
      from computed
      on conflict (venue_id) do update set stats = excluded.stats
    )
    update venues v
    set rating_sum = computed.rating_sum, review_count = computed.review_count, tags = computed.tags,
      usual_spend_fen = computed.usual_spend_fen,
      (cover_json, cover_author_id) = (
        select photos_json -> 0, author_id from reviews where venue_id = v.id and photos <> '{}' and status = 'visible'
        order by created_at, id limit 1)
    from computed where v.id = computed.id`;
}

/** Updates everything derived from a venue's reviews. The caller holds the venue lock. */
export async function refreshVenueAggregates(
  ctx: Pick<Context, 'clock'>,
  tx: Transaction,
  venueId: string,
): Promise<void> {
  await refreshReviewStats(tx, [venueId]);
  await refreshTrendingVenues(ctx, tx, venueId);
}
