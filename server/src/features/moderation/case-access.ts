import type { Fragment, Sql } from '../../platform/db/connection.ts';

/**
 * Whether `editorId` may read and decide `moderation_cases c`. A reported editor must not learn who reported
 * them or erase the evidence. Guides and venues are their editorial work, so those cases stay accessible.
 */
export function isCaseAccessible(sql: Sql, editorId: string): Fragment {
  return sql`(c.author_id is distinct from ${editorId} or c.target_type in ('guide', 'venue'))`;
}
