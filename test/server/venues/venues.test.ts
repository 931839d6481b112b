import { randomUUID } from 'node:crypto';
import { venueLimits, venues } from '@expat/contract/venues';
import { expect, test } from 'vitest';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { addTestVenue, createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();

test('an added place gets its names by script and its city by position', async () => {
  const venue = await addTestVenue(await world.member(), {
    name: '竹椅子',
    otherName: 'Bamboo Chair',
    position: { lat: 30.66, lng: 104.05 },
  });
  expect(venue).toMatchObject({
    nameEn: 'Bamboo Chair',
    nameZh: '竹椅子',
    cityId: cities.chengdu,
    avgRating: null,
  });
});

test('a repeated request returns the first venue unchanged', async () => {
  const member = await world.member();
  const first = await addTestVenue(member);
  expect(await addTestVenue(member, { id: first.id, name: 'Changed' })).toEqual(first);
});

test('the ID of an imported venue cannot be reused', async () => {
  const { id } = await createTestVenue(world);
  await expectRefusal(addTestVenue(await world.member(), { id }), 'id_taken');
});

test('a position at sea is refused', async () => {
  await expectRefusal(
    addTestVenue(await world.member(), { position: { lat: 0, lng: 0 } }),
    'position_without_city',
  );
});

test('a member can add a limited number of places a day', async () => {
  const member = await world.member();
  for (let count = 0; count < venueLimits.additionsPerDay; count++) await addTestVenue(member);
  await expectRefusal(addTestVenue(member), 'rate_limited');
});

test('a hidden venue is readable only by the member who added it', async () => {
  const [author, other] = [await world.member(), await world.member()];
  const { id: venueId } = await createTestVenue(world, { status: 'hidden', addedBy: author.id });
  expect((await author.call(venues.get, { venueId })).id).toBe(venueId);
  await expectRefusal(other.call(venues.get, { venueId }), 'not_found');
  await expectRefusal(other.call(venues.saveVenue, { venueId }), 'not_found');
});

test('the saved list is newest first, without repeats, and carries each address', async () => {
  const member = await world.member();
  const [older, newer] = [
    await createTestVenue(world, { addressLocal: '武康路1号' }),
    await createTestVenue(world, { status: 'closed' }),
  ];
  for (const { id } of [older, newer, older]) {
    await member.call(venues.saveVenue, { venueId: id });
    world.clock.advance({ minutes: 1 });
  }
  expect(await member.call(venues.listSaved, {})).toMatchObject([
    { venue: { id: newer.id }, isClosed: true },
    { venue: { id: older.id }, isClosed: false, address: { addressLocal: '武康路1号' } },
  ]);
});

test('removing a saved venue affects only the caller', async () => {
  const [member, other] = [await world.member(), await world.member()];
  const { id: venueId } = await createTestVenue(world);
  for (const caller of [member, other]) await caller.call(venues.saveVenue, { venueId });
  await member.call(venues.unsaveVenue, { venueId });
  expect(await member.call(venues.listSaved, {})).toEqual([]);
  expect(await other.call(venues.listSaved, {})).toHaveLength(1);
});

test('saving an unknown venue is refused', async () => {
  await expectRefusal((await world.member()).call(venues.saveVenue, { venueId: randomUUID() }), 'not_found');
});

test('concurrent saves stop at the limit', async () => {
  const member = await world.member();
  const rows = await world.sql`
    insert into venues (id, name_en, city_id, lat, lng, category, source, created_at)
    select gen_random_uuid(), 'Filler', ${cities.london}, 51.5, 0, 'bar', 'import', ${world.clock.now()}
    from generate_series(1, ${venueLimits.savedCount + 2}::int) returning id`;
  const ids = rows.map(({ id }) => id);
  await world.sql`insert into saved_venues select ${member.id}, unnest(${ids.slice(3)}::uuid[]), ${world.clock.now()}`;

  // The table lock delays every insert until all three requests are in progress.
  const { requests } = await world.sql.begin(async (tx) => {
    await tx`lock table saved_venues in share mode`;
    const requests = ids.slice(0, 3).map((venueId) => member.send(venues.saveVenue, { venueId }));
    const listWaitingLocks = () => tx`
      select from pg_locks join pg_database d on d.oid = database where not granted and datname = current_database()`;
    await expect.poll(listWaitingLocks, { timeout: 20_000 }).toHaveLength(3);
    return { requests };
  });

  expect((await Promise.all(requests)).map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});
