import { readFile } from 'node:fs/promises';
import { maps } from '@expat/contract/maps';
import { expect, test } from 'vitest';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

// The server does not parse the archive, so any file will do.
const tilesFile = import.meta.filename;
const world = useWorld({ settings: { MAP_TILES_FILE: tilesFile } });

test("an address includes the region of the venue's city", async () => {
  const venue = await createTestVenue(world, { cityId: cities.bangkok, addressLocal: '14 ถนนราชวิถี' });
  const address = await (await world.member()).call(maps.getVenueAddress, { venueId: venue.id });
  expect(address).toMatchObject({ regionCode: 'TH', addressLocal: '14 ถนนราชวิถี' });
});

test('the address of a hidden venue is not found', async () => {
  const venue = await createTestVenue(world, { status: 'hidden' });
  await expectRefusal((await world.member()).call(maps.getVenueAddress, { venueId: venue.id }), 'not_found');
});

test('nearby venues are visible ones in order of distance', async () => {
  const createVenueAt = (lat, status = 'visible') => createTestVenue(world, { lat, lng: 0, status });
  const [far, near] = await Promise.all([
    createVenueAt(51.52),
    createVenueAt(51.51),
    createVenueAt(51.5, 'closed'),
  ]);
  const nearby = await (await world.member()).call(maps.listNearbyVenues, { lat: 51.5, lng: 0 });
  expect(nearby.slice(0, 2)).toMatchObject([{ id: near.id }, { id: far.id }]);
});

test('the tiles file is served by byte range without a session', async () => {
  const response = await world.guest.send(maps.getTilesFile, {}, { headers: { range: 'bytes=7-26' } });
  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer())).toEqual((await readFile(tilesFile)).subarray(7, 27));
});
