import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { isAwaitingVerification } from '../curation/index.ts';
import { isRefundFailed } from '../payments/index.ts';
import { isAwaitingPayout } from '../wallet/index.ts';
import { isCaseAccessible } from './case-access.ts';

/** The app shows "99+" for any larger count, so counting stops at 100. */
function countRows(sql: Sql, rows: Fragment): Fragment {
  return sql`(select count(*) from (${rows} limit 100) counted)`;
}

export function selectQueueCounts({ sql }: Context, _input: unknown, editor: Viewer): Fragment {
  const openCases = sql`select from moderation_cases c where c.state = 'open' and ${isCaseAccessible(sql, editor.id)}`;
  return sql`
    select json_build_object(
      'openCases', ${countRows(sql, openCases)},
      'unverifiedVenues', ${countRows(sql, sql`select from venues v where ${isAwaitingVerification(sql)}`)},
      'waitingPayouts', ${countRows(sql, sql`select from withdrawals w where ${isAwaitingPayout(sql)}`)},
      'failedRefunds', ${countRows(sql, sql`select from refunds r where ${isRefundFailed(sql)}`)})`;
}
