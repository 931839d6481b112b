import type { OutputOf } from '@expat/contract/core/endpoint';
import { toRequest } from '@expat/contract/core/request';
import { media } from '@expat/contract/media';
import type { privacy } from '@expat/contract/privacy';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { fetchJson, jsonArray } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { type ExportSection, exportSections } from './export-sections.ts';

type DataExport = OutputOf<typeof privacy.exportData>;
type MediaRow = { id: string; kind: 'photo' | 'video'; match_id: string | null };

const exportRateRule: RateRule = { name: 'data-exports', points: 5, seconds: 3600 };

/** Rows that reference a venue or an event also get its names, so that a person can read the file. */
function selectSectionRows(
  sql: Sql,
  memberId: string,
  { table, ownerColumns, omittedColumns = [] }: ExportSection,
): Fragment {
  const isOwned = ownerColumns
    .map((column) => sql`${sql(column)} = ${memberId}`)
    .reduce((left, right) => sql`${left} or ${right}`);
  return sql`
    select (owned.fields - ${omittedColumns}::text[]) || jsonb_strip_nulls(jsonb_build_object(
      'venue_name', (
        select concat_ws(' · ', name_en, name_zh, name_local) from venues where id = (owned.fields ->> 'venue_id')::uuid),
      'event_title', (
        select concat_ws(' · ', title_en, title_zh) from events where id = (owned.fields ->> 'event_id')::uuid)))
    from (select to_jsonb(t) as fields from ${sql(table)} t where ${isOwned}) owned`;
}

function getMediaPath({ id, kind, match_id: matchId }: MediaRow): string {
  if (kind === 'video') return toRequest(media.videoFile, { videoId: id }).path;
  return matchId
    ? toRequest(media.chatPhotoFile, { matchId, photoId: id, size: 'full' }).path
    : toRequest(media.photoFile, { photoId: id, size: 'full' }).path;
}

export async function exportData(
  { sql, clock, limits }: Context,
  _input: unknown,
  viewer: Viewer,
): Promise<DataExport> {
  await limits.consume(exportRateRule, viewer.id);
  const namedSections = Object.entries(exportSections)
    .map(
      ([name, section]) =>
        sql`select ${name}::text, ${jsonArray(sql, selectSectionRows(sql, viewer.id, section))}`,
    )
    .reduce((union, branch) => sql`${union} union all ${branch}`);
  const sections = await fetchJson<DataExport['sections'] & { media: MediaRow[] }>(
    sql,
    sql`select json_object_agg(name, rows) from (${namedSections}) sections (name, rows)`,
  );

  return {
    exportedAt: clock.now().toISOString(),
    sections: { ...sections, media: sections.media.map((row) => ({ ...row, path: getMediaPath(row) })) },
  };
}
