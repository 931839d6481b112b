import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { events } from '@expat/contract/events';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import { buildEventSummaryJson } from './event-json.ts';

export function selectUpcomingEvents(
  { sql, clock }: Context,
  { cityId, kind, cursor, limit }: ParsedInputOf<typeof events.listUpcoming>,
): Fragment {
  const now = clock.now();
  const keyset = byTime(sql, ['e.starts_at', 'e.id'], cursor, 'oldestFirst');
  return pageJson(
    sql,
    limit,
    sql`
      select ${buildEventSummaryJson(sql, 'e.id', now)} as item, ${keyset.cursor} as cursor
      from events e
      where e.city_id = ${cityId} and e.cancelled_at is null and e.starts_at > ${now}
        and ${kind ? sql`e.kind = ${kind}` : sql`true`} and ${keyset.isPastCursor}
      order by ${keyset.order}`,
  );
}
