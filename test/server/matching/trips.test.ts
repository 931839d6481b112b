import { randomUUID } from 'node:crypto';
import { matching, matchingLimits } from '@expat/contract/matching';
import { profiles } from '@expat/contract/profiles';
import { beforeEach, expect, test } from 'vitest';
import { getStackIds, hideAllMembers } from '../../support/matching.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
const inBangkok = { cityId: cities.bangkok };
const dates = { startsOn: '2030-03-03', endsOn: '2030-03-10' };
let traveller, resident;

beforeEach(async () => {
  world.clock.set('2030-02-01T00:00:00Z');
  await hideAllMembers(world);
  traveller = await world.member();
  resident = await world.member({ homeCityId: cities.bangkok });
});

async function saveTrip(member, overrides) {
  const trip = { id: randomUUID(), ...inBangkok, ...dates, ...overrides };
  await member.call(matching.saveTrip, trip);
  return trip;
}

test('a trip shows the member in that city’s stack, with its dates', async () => {
  await saveTrip(traveller);

  const { cards } = await resident.call(matching.getStack, inBangkok);

  expect(cards).toMatchObject([{ profile: { id: traveller.id }, trip: dates }]);
});

test('the stack of the home city does not reveal a trip', async () => {
  await saveTrip(traveller);

  const { cards } = await resident.call(matching.getStack, { cityId: cities.shanghai });

  expect(cards).toMatchObject([{ profile: { id: traveller.id }, trip: null }]);
});

test('a hidden member does not appear as a visitor', async () => {
  await saveTrip(traveller);
  await traveller.call(profiles.setStatus, { status: 'hidden' });

  expect(await getStackIds(resident, inBangkok)).toEqual([]);
});

test('a trip ends at midnight after its last day, in the city’s time zone', async () => {
  await saveTrip(traveller);

  world.clock.freeze('2030-03-10T23:59:59+07:00');
  expect(await getStackIds(resident, inBangkok)).toEqual([traveller.id]);

  world.clock.freeze('2030-03-11T00:00:00+07:00');
  expect(await getStackIds(resident, inBangkok)).toEqual([]);
  expect(await traveller.call(matching.listTrips, {})).toEqual([]);
});

test('saving with the same id changes the trip', async () => {
  const { id } = await saveTrip(traveller);

  await saveTrip(traveller, { id, cityId: cities.london, endsOn: '2030-03-04' });

  expect(await traveller.call(matching.listTrips, {})).toMatchObject([
    { id, city: { nameEn: 'London' }, endsOn: '2030-03-04' },
  ]);
});

test('a late retry does not restore a deleted trip', async () => {
  const { id } = await saveTrip(traveller);
  await traveller.call(matching.deleteTrip, { id });

  await saveTrip(traveller, { id });

  expect(await traveller.call(matching.listTrips, {})).toEqual([]);
});

test('another member can neither change nor delete a trip', async () => {
  const { id } = await saveTrip(traveller);

  await expectRefusal(saveTrip(resident, { id, endsOn: '2030-03-04' }), 'id_taken');
  await resident.call(matching.deleteTrip, { id });

  expect(await traveller.call(matching.listTrips, {})).toMatchObject([{ id, ...dates }]);
});

test.each([
  ['2030-03-10', '2030-03-09', 'trip_dates_reversed'],
  ['2030-01-20', '2030-01-31', 'trip_in_past'],
  ['2030-03-01', '2030-05-30', 'trip_too_long'],
  ['2031-02-03', '2031-02-04', 'trip_too_distant'],
  ['2030-02-30', '2030-03-04', 'invalid_input'],
])('a trip from %s to %s is refused with %s', async (startsOn, endsOn, expectedCode) => {
  await expectRefusal(saveTrip(traveller, { startsOn, endsOn }), expectedCode);
});

test('concurrent saves do not exceed the trip limit', async () => {
  await Promise.allSettled(Array.from({ length: 30 }, () => saveTrip(traveller)));

  expect(await traveller.call(matching.listTrips, {})).toHaveLength(matchingLimits.maxTrips);
});
