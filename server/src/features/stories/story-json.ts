import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { photoJson } from '../media/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';

/** The keys and values of a `StorySummary`, for a row aliased `story`. */
export function buildSummaryFields(sql: Sql): Fragment {
  return sql`
    'id', story.id, 'title', story.title, 'excerpt', story.excerpt, 'cover', ${photoJson(sql, 'story.cover_id')},
    'author', ${memberSummaryJson(sql, 'story.author_id')}, 'state', story.state,
    'readingMinutes', story.reading_minutes, 'hasVideo', story.has_video, 'publishedAt', story.published_at`;
}

/** The `StorySummary` of the id in `idColumn`, such as `s.id`. The caller checks visibility. */
export function buildStorySummaryJson(sql: Sql, idColumn: string): Fragment {
  return sql`(select json_build_object(${buildSummaryFields(sql)}) from stories story where story.id = ${sql(idColumn)})`;
}
