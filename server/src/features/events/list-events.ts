import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { events } from '@expat/contract/events';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { buildEventSummaryJson } from './event-json.ts';
import { getEndedCutoff } from './event-times.ts';

function selectEventPage(
  { sql, clock }: Context,
  { cursor, limit }: { cursor?: string; limit: number },
  viewer: Viewer,
  condition: Fragment,
  direction: 'oldestFirst' | 'newestFirst',
): Fragment {
  const keyset = byTime(sql, ['e.starts_at', 'e.id'], cursor, direction);
  return pageJson(
    sql,
    limit,
    sql`
      select ${buildEventSummaryJson(sql, 'e.id', viewer.id, clock.now())} as item, ${keyset.cursor} as cursor
      from events e
      where ${condition} and ${keyset.isPastCursor}
      order by ${keyset.order}`,
  );
}

export function selectUpcomingEvents(
  ctx: Context,
  { cityId, kind, ...page }: ParsedInputOf<typeof events.listUpcoming>,
  viewer: Viewer,
): Fragment {
  const { sql, clock } = ctx;
  const condition = sql`
    e.city_id = ${cityId} and e.cancelled_at is null and e.starts_at > ${clock.now()}
    and ${kind ? sql`e.kind = ${kind}` : sql`true`}`;
  return selectEventPage(ctx, page, viewer, condition, 'oldestFirst');
}

export function selectManagedEvents(
  ctx: Context,
  { period, ...page }: ParsedInputOf<typeof events.listManaged>,
  viewer: Viewer,
): Fragment {
  const cutoff = getEndedCutoff(ctx.clock.now());
  return period === 'upcoming'
    ? selectEventPage(ctx, page, viewer, ctx.sql`e.starts_at > ${cutoff}`, 'oldestFirst')
    : selectEventPage(ctx, page, viewer, ctx.sql`e.starts_at <= ${cutoff}`, 'newestFirst');
}
