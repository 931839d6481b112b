import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { partnerKind } from '@expat/contract/labels/partners';
import type { PartnerLink } from '@expat/contract/partner-links';
import { stringify } from 'csv-stringify';
import postgres from 'postgres';
import type { Database } from '../../platform/db/connection.ts';
import { buildPartnerLinksJson } from '../venues/index.ts';
import { escapeFormula } from './spreadsheet-text.ts';

const venueColumns = (
  'id osm_id name_en name_zh name_local city region category cuisines price_level lat lng ' +
  'address_en address_local phone hours status verified'
).split(' ');
const cursorRowCount = 1000;

async function* readRows(sql: Database): AsyncGenerator<unknown[]> {
  const cursor = sql<({ links: PartnerLink[] } & Record<string, unknown>)[]>`
    select v.id, v.osm_id, v.name_en, v.name_zh, v.name_local, c.name_en as city, c.region_code as region, v.category,
      array_to_string(v.cuisines, ';') as cuisines, v.price_level, v.lat, v.lng, v.address_en, v.address_local,
      v.phone, v.hours, case v.status when 'closed' then 'closed' else 'open' end as status,
      case when v.verified_at is null then 'no' else 'yes' end as verified, ${buildPartnerLinksJson(sql, 'v')} as links
    from venues v join cities c on c.id = v.city_id
    where v.status in ('visible', 'closed')
    order by c.name_en, v.id`.cursor(cursorRowCount);

  for await (const rows of cursor) {
    for (const row of rows) {
      yield [
        ...venueColumns.map((column) => row[postgres.toCamel(column)]),
        ...partnerKind.options.map((kind) => row.links.find((link) => link.kind === kind)?.url),
      ];
    }
  }
}

/** Writes the open and closed venues to `output` as CSV that `importVenues` reads back unchanged. */
export async function exportVenues(sql: Database, output: Writable): Promise<void> {
  const formatter = stringify({
    // Excel reads a file as UTF-8 only when it has a byte-order mark.
    bom: true,
    header: true,
    columns: [...venueColumns, ...partnerKind.options.map((kind) => `${kind}_url`)],
    cast: { string: escapeFormula },
    // A spreadsheet in a European locale would otherwise start a new cell, which may be a formula, at a semicolon.
    quoted_match: ';',
  });
  await pipeline(readRows(sql), formatter, output);
}
