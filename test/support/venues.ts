import { randomUUID } from 'node:crypto';
import { venues } from '@expat/contract/venues';
import { buildVenueRow } from '../../server/src/features/venues/index.ts';
import { cities } from './world.ts';

/** Inserts a café in central Shanghai. `overrides` are columns of `venues`, in camel case. */
export async function createTestVenue(world, overrides = {}) {
  const row = buildVenueRow({
    id: randomUUID(),
    nameEn: 'Plane Tree Coffee',
    nameZh: '梧桐咖啡',
    nameLocal: null,
    cityId: cities.shanghai,
    lat: 31.2131,
    lng: 121.4412,
    category: 'cafe',
    cuisines: [],
    priceLevel: null,
    partnerLinks: [],
    source: 'import',
    createdAt: world.clock.now(),
    ...overrides,
  });
  await world.sql`insert into venues ${world.sql({ ...row, partnerLinks: world.sql.json(row.partnerLinks) })}`;
  return row;
}

/** Adds a venue through the API and returns it. `overrides` are fields of the request. */
export function addTestVenue(member, overrides = {}) {
  return member.call(venues.createVenue, {
    id: randomUUID(),
    name: 'Corner Café',
    position: { lat: 31.2131, lng: 121.4412 },
    category: 'cafe',
    ...overrides,
  });
}
