import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { Database } from '../../platform/db/connection.ts';
import { setMark } from '../../platform/db/marks.ts';

/** The rows of `cities`, in the text format of COPY. */
export const cityDataUrl = new URL('data/cities.tsv', import.meta.url);

/** Loads each version of the bundled list once. No city is deleted, because other rows reference them. */
export async function loadCities(sql: Database): Promise<void> {
  const data = await readFile(cityDataUrl);
  await sql.begin(async (tx) => {
    if (!(await setMark(tx, `cities ${hash('sha1', data)}`))) return;
    await tx`create temporary table bundled_cities (like cities) on commit drop`;
    await pipeline([data], await tx`copy bundled_cities from stdin`.writable());
    await tx`
      insert into cities select * from bundled_cities
      on conflict (id) do update
      set (id, name_en, name_zh, region_code, time_zone, lat, lng, population, search_names, search_aliases)
        = row(excluded.*)`;
  });
}
