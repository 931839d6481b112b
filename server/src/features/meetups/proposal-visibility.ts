import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** False for a row of `meet_proposals p` whose chat message has been hidden by moderation. */
export function isProposalVisible(sql: Sql): Fragment {
  return sql`exists (select from messages where messages.id = p.id and messages.status = 'visible')`;
}
