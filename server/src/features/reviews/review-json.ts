import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { memberSummaryJson } from '../profiles/index.ts';

/** The `Review` of a row of `reviews` with the given table alias, such as `r`. */
export function buildReviewJson(sql: Sql, alias: string): Fragment {
  const r = sql(alias);
  return sql`json_build_object(
    'id', ${r}.id, 'venueId', ${r}.venue_id, 'author', ${memberSummaryJson(sql, `${alias}.author_id`)},
    'rating', ${r}.rating, 'body', ${r}.body, 'lang', ${r}.lang, 'photos', ${r}.photos_json,
    'tags', ${r}.tags, 'spendFen', ${r}.spend_fen, 'visitMark', ${r}.visit_mark,
    'isEdited', ${r}.edited_at is not null, 'status', ${r}.status, 'createdAt', ${r}.created_at)`;
}
