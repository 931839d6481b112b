import { buildVenueRow } from '../../server/src/features/venues/index.ts';
import { demoVenues } from './demo-venues.ts';
import type { Demo } from './demo.ts';

export async function seedVenues(demo: Demo): Promise<void> {
  const { sql } = demo.environment.server.ctx;
  const rows = Object.values(demoVenues).map((venue) =>
    buildVenueRow({ ...venue, source: 'editor', verifiedAt: new Date(), createdAt: new Date() }),
  );
  await sql`insert into venues ${sql(rows)}`;
}
