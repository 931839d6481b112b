import { loadCities } from './features/geo/index.ts';
import { withDatabase } from './platform/db/connection.ts';
import { migrate } from './platform/db/migrate.ts';

/** Brings a database up to this release: its tables, then the bundled city list. */
export async function prepareDatabase(url: string): Promise<void> {
  await migrate(url);
  await withDatabase(url, loadCities);
}
