import { randomBytes, randomUUID } from 'node:crypto';
import { cities } from './world.ts';

export function addHours(date, hours) {
  return new Date(new Date(date).getTime() + hours * 3_600_000);
}

async function insertVenue(world, cityId) {
  const venue = {
    id: randomUUID(),
    nameEn: 'Lantern House',
    nameZh: '灯笼小馆',
    cityId,
    lat: 31.21,
    lng: 121.45,
    category: 'restaurant',
    source: 'editor',
    createdAt: world.clock.now(),
  };
  await world.sql`insert into venues ${world.sql(venue)}`;
  return venue.id;
}

/** Inserts a free event in Shanghai that starts in three days. `columns` override those of `events`. */
export async function createTestEvent(world, columns = {}) {
  const cityId = columns.cityId ?? cities.shanghai;
  const event = {
    id: randomUUID(),
    venueId: columns.venueId ?? (await insertVenue(world, cityId)),
    cityId,
    titleEn: 'Dumpling night',
    titleZh: '饺子之夜',
    descriptionEn: 'Fold, boil and eat together.',
    descriptionZh: '一起包，一起煮，一起吃。',
    kind: 'connect',
    startsAt: addHours(world.clock.now(), 72),
    priceFen: 0,
    capacity: 10,
    createdAt: world.clock.now(),
    ...columns,
  };
  await world.sql`insert into events ${world.sql(event)}`;
  return event;
}

/** Inserts a free ticket in state `paid`. Pass `{ state: 'checkedIn' }` for a guest who has arrived. */
export async function createTestTicket(world, event, member, columns = {}) {
  const ticket = {
    id: randomUUID(),
    eventId: event.id,
    userId: member.id,
    state: 'paid',
    source: 'join',
    priceFen: 0,
    token: randomBytes(16).toString('hex'),
    shortCode: randomBytes(3).toString('hex').toUpperCase(),
    checkedInAt: columns.state === 'checkedIn' ? world.clock.now() : null,
    createdAt: world.clock.now(),
    ...columns,
  };
  await world.sql`insert into tickets ${world.sql(ticket)}`;
  return ticket;
}
