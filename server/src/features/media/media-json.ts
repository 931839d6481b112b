import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';

/** The `Photo` of the id in a column, such as `e.cover_id`, or null. `condition` is over the alias `photo`. */
export function photoJson(sql: Sql, idColumn: string, condition?: Fragment): Fragment {
  return sql`(
    select json_build_object('id', photo.id, 'width', photo.width, 'height', photo.height, 'placeholder', photo.placeholder)
    from media photo where photo.id = ${sql(idColumn)} and ${condition ?? sql`true`})`;
}

/** The `Photo[]` of the ids in an array column, such as `r.photos`, in their order. */
export function photosJson(sql: Sql, idsColumn: string): Fragment {
  // unnest in a select list streams its rows, whereas in FROM it allocates a tuple store for each outer row.
  return jsonArray(
    sql,
    sql`select ${photoJson(sql, 'listed.id')} from (select unnest(${sql(idsColumn)})) listed (id)`,
  );
}

/** The `Video` of the id in a column, such as `p.video_id`, or null. */
export function buildVideoJson(sql: Sql, idColumn: string): Fragment {
  return sql`(
    select json_build_object('id', video.id, 'width', video.width, 'height', video.height, 'seconds', video.seconds)
    from media video where video.id = ${sql(idColumn)})`;
}
