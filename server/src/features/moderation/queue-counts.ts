import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { isCaseAccessible } from './case-access.ts';

/** The app shows "99+" for any larger count, so counting stops at 100. */
function countRows(sql: Sql, rows: Fragment): Fragment {
  return sql`(select count(*) from (${rows} limit 100) counted)`;
}

export function selectQueueCounts({ sql }: Context, _input: unknown, editor: Viewer): Fragment {
  const openCases = sql`select from moderation_cases c where c.state = 'open' and ${isCaseAccessible(sql, editor.id)}`;
  const unverifiedVenues = sql`select from venues where source = 'member' and verified_at is null and status = 'visible'`;
  return sql`
    select json_build_object(
      'openCases', ${countRows(sql, openCases)},
      'unverifiedVenues', ${countRows(sql, unverifiedVenues)},
      'waitingPayouts', ${countRows(sql, sql`select from withdrawals where decided_at is null`)},
      'failedRefunds', ${countRows(sql, sql`select from refunds where state = 'failed'`)})`;
}
