import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** The `Photo` of the id in a column, such as `e.cover_id`, or null. */
export function photoJson(sql: Sql, idColumn: string): Fragment {
  return sql`build_photo_json(${sql(idColumn)})`;
}

/** The `Video` of the id in a column, such as `p.video_id`, or null. */
export function buildVideoJson(sql: Sql, idColumn: string): Fragment {
  return sql`(
    select json_build_object('id', video.id, 'width', video.width, 'height', video.height, 'seconds', video.seconds)
    from media video where video.id = ${sql(idColumn)})`;
}
