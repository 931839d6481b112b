import { randomBytes, randomUUID } from 'node:crypto';
import { events } from '@expat/contract/events';
import { notifications } from '@expat/contract/notifications';
import { tickets } from '@expat/contract/tickets';
import { payTestOrder } from './payments.ts';
import { createTestVenue } from './venues.ts';
import { cities } from './world.ts';

export function addHours(date, hours) {
  return new Date(new Date(date).getTime() + hours * 3_600_000);
}

/** Inserts a free event in Shanghai that starts in three days. `columns` override those of `events`. */
export async function createTestEvent(world, columns = {}) {
  const cityId = columns.cityId ?? cities.shanghai;
  const event = {
    id: randomUUID(),
    venueId: columns.venueId ?? (await createTestVenue(world, { cityId })).id,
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

export const joinTestEvent = (member, event) =>
  member.call(tickets.joinEvent, { eventId: event.id, id: randomUUID() });
export const getTestEvent = (member, event) => member.call(events.getEvent, { eventId: event.id });
export const getTestTicket = (member, ticket) => member.call(tickets.getTicket, { ticketId: ticket.id });
export const cancelTestTicket = (member, ticket) =>
  member.call(tickets.cancelTicket, { ticketId: ticket.id });

/** Joins a paid event, pays in the simulator and returns the ticket. */
export async function buyTestTicket(world, member, event) {
  const hold = await joinTestEvent(member, event);
  await payTestOrder(world, member, hold.id);
  return getTestTicket(member, hold);
}

/** Saves an event as it is, apart from `changes`. */
export async function updateTestEvent(editor, event, changes) {
  const { title, description, kind, startsAt, priceFen, capacity, venue, cover } = await getTestEvent(
    editor,
    event,
  );
  const fields = {
    title,
    description,
    kind,
    startsAt,
    priceFen,
    capacity,
    venueId: venue.id,
    coverId: cover?.id ?? null,
  };
  return editor.call(events.updateEvent, { eventId: event.id, ...fields, ...changes });
}

export async function getNotificationKinds(member) {
  const { items } = await member.call(notifications.listInbox, {});
  return items.map(({ kind }) => kind).sort();
}
