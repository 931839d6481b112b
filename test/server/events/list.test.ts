import { events } from '@expat/contract/events';
import { expect, test } from 'vitest';
import { addHours, createTestEvent, createTestTicket } from '../../support/events.ts';
import { useWorld } from '../../support/use-world.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
const getIds = (page) => page.items.map(({ id }) => id);
const createEventIn = (cityId, hours, columns) =>
  createTestEvent(world, { cityId, startsAt: addHours(world.clock.now(), hours), ...columns });

test('pages through a city’s upcoming events, soonest first, without past or cancelled ones', async () => {
  const member = await world.member();
  const cityId = cities.chengdu;
  const third = await createEventIn(cityId, 30);
  const first = await createEventIn(cityId, 10);
  const second = await createEventIn(cityId, 20);
  await createEventIn(cityId, -1);
  await createEventIn(cityId, 15, { cancelledAt: world.clock.now() });
  await createEventIn(cities.shanghai, 15);

  const firstPage = await member.call(events.listUpcoming, { cityId, limit: 2 });
  const secondPage = await member.call(events.listUpcoming, { cityId, limit: 2, cursor: firstPage.next });

  expect([getIds(firstPage), getIds(secondPage)]).toEqual([[first.id, second.id], [third.id]]);
});

test('filters by kind', async () => {
  const member = await world.member();
  const treat = await createEventIn(cities.london, 10, { kind: 'treat' });
  await createEventIn(cities.london, 10, { kind: 'connect' });

  const page = await member.call(events.listUpcoming, { cityId: cities.london, kind: 'treat' });

  expect(getIds(page)).toEqual([treat.id]);
});

test('a summary has the seat counts and the venue’s time zone', async () => {
  const member = await world.member();
  await createTestTicket(world, await createEventIn(cities.bangkok, 10, { capacity: 3 }), member);

  const page = await member.call(events.listUpcoming, { cityId: cities.bangkok });

  expect(page.items).toMatchObject([{ capacity: 3, seatsTaken: 1, seatsLeft: 2, timeZone: 'Asia/Bangkok' }]);
});
