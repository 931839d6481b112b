import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/db/connection.ts';
import type { Job } from '../../platform/jobs.ts';

const dayMs = 24 * 60 * 60 * 1000;
const windowMs = 30 * dayMs;
const halfLifeSeconds = (7 * dayMs) / 1000;
const maxVenuesPerCity = 20;

/**
 * Recomputes the trending score of `venueId`, or of every venue when it is omitted. Each member counts once,
 * weighted by the age of their latest activity. The member who added the venue is excluded.
 */
export async function refreshTrendingVenues(
  { clock }: Pick<Context, 'clock'>,
  sql: Sql,
  venueId?: string,
): Promise<void> {
  const now = clock.now();
  const isInScope = venueId ? sql`venue_id = ${venueId}` : sql`true`;
  await sql`
    with latest as (
      select venue_id, member_id, date_part('epoch', ${now}::timestamptz - max(active_at)) as age_seconds
      from venue_activity
      where ${isInScope} and active_at > ${new Date(now.getTime() - windowMs)} and member_id is not null
      group by venue_id, member_id
    ), scored as (
      select v.id as venue_id, v.city_id, sum(0.5 ^ (greatest(age_seconds, 0) / ${halfLifeSeconds})) as score
      from latest join venues v on v.id = latest.venue_id
      where v.status = 'visible' and latest.member_id is distinct from v.added_by
      group by v.id
    ), ranked as (
      select *, row_number() over (partition by city_id order by score desc, venue_id) as rank from scored
    ), upserted as (
      insert into trending_venues (venue_id, city_id, score)
      select venue_id, city_id, score from ranked where rank <= ${maxVenuesPerCity}
      on conflict (venue_id) do update set city_id = excluded.city_id, score = excluded.score
      returning venue_id
    )
    delete from trending_venues where ${isInScope} and venue_id not in (select venue_id from upserted)`;
}

export const refreshTrendingJob: Job = {
  name: 'trending.refresh-venues',
  cron: '*/5 * * * *',
  run: (ctx) => refreshTrendingVenues(ctx, ctx.sql),
};
