import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { exportVenues, formatSummary, importVenues } from '../../server/src/features/venue-files/index.ts';

/** Imports `content` (text or bytes) as a file. The summary also has its printed form, as `text`. */
export async function importTestFile(world, content, options = {}) {
  const path = join(world.mediaDir, randomUUID());
  await writeFile(path, content);
  const summary = await importVenues(world.sql, {
    path,
    encoding: 'utf-8',
    isDryRun: false,
    now: world.clock.now(),
    ...options,
  });
  return { ...summary, text: formatSummary(summary) };
}

export async function exportTestFile(world) {
  const output = new PassThrough();
  const [bytes] = await Promise.all([buffer(output), exportVenues(world.sql, output)]);
  return bytes.toString();
}

export function createFeature(properties, geometry = { type: 'Point', coordinates: [121.47, 31.23] }) {
  return { type: 'Feature', properties, geometry };
}

export const formatGeoJson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

export async function listVenueRows(world) {
  return [...(await world.sql`select * from venues order by lat, lng`)];
}
