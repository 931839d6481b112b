import { randomUUID } from 'node:crypto';
import { events, getEventTopic } from '@expat/contract/events';
import { tickets } from '@expat/contract/tickets';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addHours,
  buyTestTicket,
  createTestEvent,
  getNotificationKinds,
  getTestEvent,
  getTestTicket,
  joinTestEvent,
  updateTestEvent,
} from '../../support/events.ts';
import { runBehindLocks } from '../../support/locks.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { createTestMembers } from '../../support/members.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
const getTimeIn = (hours) => addHours(world.clock.now(), hours).toISOString();
let editor;
let member;

beforeEach(async () => {
  world.clock.freeze(new Date());
  [editor, member] = await Promise.all([world.editor(), world.member()]);
});

async function buildEventInput(overrides) {
  return {
    id: randomUUID(),
    title: { en: 'Tea tasting', zh: '品茶会' },
    description: { en: 'Five teas.', zh: '五种茶。' },
    kind: 'treat',
    venueId: (await createTestVenue(world, { cityId: cities.bangkok })).id,
    startsAt: getTimeIn(72),
    priceFen: 100,
    capacity: 12,
    coverId: null,
    ...overrides,
  };
}

describe('creating', () => {
  test('stores both languages, the cover and the venue’s time zone', async () => {
    const cover = await uploadTestPhoto(editor);
    const input = await buildEventInput({ coverId: cover.id });

    const event = await editor.call(events.createEvent, input);

    const { title, description } = input;
    expect(event).toMatchObject({ title, description, cover, timeZone: 'Asia/Bangkok', seatsLeft: 12 });
  });

  test('a retry does not undo a later edit', async () => {
    const input = await buildEventInput();
    await updateTestEvent(editor, await editor.call(events.createEvent, input), { capacity: 30 });

    expect(await editor.call(events.createEvent, input)).toMatchObject({ capacity: 30 });
  });

  test('refuses a start in the past', async () => {
    const input = await buildEventInput({ startsAt: getTimeIn(-1) });
    await expectRefusal(editor.call(events.createEvent, input), 'event_start_in_past');
  });

  test('refuses a closed venue', async () => {
    const venue = await createTestVenue(world, { status: 'closed' });
    const input = await buildEventInput({ venueId: venue.id });
    await expectRefusal(editor.call(events.createEvent, input), 'event_venue_unavailable');
  });

  test('refuses a venue that a concurrent transaction closes', async () => {
    const input = await buildEventInput();
    const closeVenue = (tx) => tx`update venues set status = 'closed' where id = ${input.venueId}`;

    const creation = runBehindLocks(world, closeVenue, [() => editor.call(events.createEvent, input)]);

    await expectRefusal(creation, 'event_venue_unavailable');
  });

  test('refuses a member who is not an editor', async () => {
    await expectRefusal(member.call(events.createEvent, await buildEventInput()), 'forbidden');
  });
});

describe('editing', () => {
  test('capacity cannot drop below the seats taken, holds included', async () => {
    const event = await createTestEvent(world, { priceFen: 100 });
    for (const holder of await createTestMembers(world, 2)) await joinTestEvent(holder, event);

    await expectRefusal(updateTestEvent(editor, event, { capacity: 1 }), 'capacity_below_seats_taken');
    expect(await updateTestEvent(editor, event, { capacity: 2 })).toMatchObject({ seatsLeft: 0 });
  });

  test('an event with paid tickets moves only to a start at least 48 hours away', async () => {
    const event = await createTestEvent(world, { priceFen: 100 });
    await buyTestTicket(world, member, event);

    await expectRefusal(
      updateTestEvent(editor, event, { startsAt: getTimeIn(47.99) }),
      'event_move_too_late',
    );
    await updateTestEvent(editor, event, { startsAt: getTimeIn(48) });
    expect(await getNotificationKinds(member)).toEqual(['eventChanged']);
  });

  test('a change of venue counts as a move', async () => {
    const event = await createTestEvent(world, { priceFen: 100, startsAt: getTimeIn(20) });
    await buyTestTicket(world, member, event);

    const venue = await createTestVenue(world);
    await expectRefusal(updateTestEvent(editor, event, { venueId: venue.id }), 'event_move_too_late');
  });

  test('a free event can move at short notice', async () => {
    const event = await createTestEvent(world);
    await joinTestEvent(member, event);

    await updateTestEvent(editor, event, { startsAt: getTimeIn(3) });

    expect(await getNotificationKinds(member)).toEqual(['eventChanged']);
  });

  test('a new title notifies nobody but reaches open screens', async () => {
    const event = await createTestEvent(world);
    await joinTestEvent(member, event);
    const socket = await member.openSocket();
    await socket.subscribe(getEventTopic(event.id));

    await updateTestEvent(editor, event, { title: { en: 'Noodle night', zh: '面条之夜' } });

    expect(await socket.next('eventChanged')).toEqual({ eventId: event.id });
    expect(await getNotificationKinds(member)).toEqual([]);
    await socket.close();
  });

  test('a new price leaves an existing hold at its own price', async () => {
    const event = await createTestEvent(world, { priceFen: 100 });
    await joinTestEvent(member, event);

    await updateTestEvent(editor, event, { priceFen: 5000 });

    expect(await buyTestTicket(world, member, event)).toMatchObject({ state: 'paid', priceFen: 100 });
  });

  test('seats can be added after the start', async () => {
    const event = await createTestEvent(world, { startsAt: getTimeIn(-1) });
    expect(await updateTestEvent(editor, event, { capacity: 11 })).toMatchObject({ capacity: 11 });
  });
});

describe('cancelling', () => {
  test('refunds every ticket, even a used one past the refund deadline', async () => {
    const event = await createTestEvent(world, { priceFen: 100, startsAt: getTimeIn(1) });
    const arrivedMember = await world.member();
    const paidTicket = await buyTestTicket(world, member, event);
    const usedTicket = await buyTestTicket(world, arrivedMember, event);
    await editor.call(tickets.checkIn, { eventId: event.id, code: usedTicket.admission.qrContent });

    await editor.call(events.cancelEvent, { eventId: event.id });
    await world.runJobs();

    expect(await getTestTicket(member, paidTicket)).toMatchObject({ state: 'refunded' });
    expect(await getTestTicket(arrivedMember, usedTicket)).toMatchObject({ state: 'refunded' });
    expect(await getNotificationKinds(member)).toEqual(['eventCancelled', 'ticketRefunded']);
  });

  test('releases holds, clears the waitlist and notifies each member once', async () => {
    const event = await createTestEvent(world, { priceFen: 100, capacity: 1 });
    const waitingMember = await world.member();
    await joinTestEvent(member, event);
    await waitingMember.call(tickets.joinWaitlist, { eventId: event.id });

    await editor.call(events.cancelEvent, { eventId: event.id });
    await editor.call(events.cancelEvent, { eventId: event.id });

    expect(await getTestEvent(member, event)).toMatchObject({
      isCancelled: true,
      seatsTaken: 0,
      waitlistCount: 0,
    });
    expect(await getNotificationKinds(member)).toEqual(['eventCancelled']);
    expect(await getNotificationKinds(waitingMember)).toEqual(['eventCancelled']);
  });

  test('a cancelled event can be neither joined nor edited', async () => {
    const event = await createTestEvent(world);
    await editor.call(events.cancelEvent, { eventId: event.id });

    await expectRefusal(joinTestEvent(member, event), 'event_cancelled');
    await expectRefusal(updateTestEvent(editor, event, {}), 'event_cancelled');
  });
});

test('creating, editing and cancelling are logged', async () => {
  const event = await editor.call(events.createEvent, await buildEventInput());
  await updateTestEvent(editor, event, { capacity: 5 });
  await editor.call(events.cancelEvent, { eventId: event.id });

  const rows =
    await world.sql`select action from editor_actions where target_id = ${event.id} order by action`;
  expect(rows.map(({ action }) => action)).toEqual(['event.cancel', 'event.create', 'event.update']);
});

test('an event under way stays in the editors’ upcoming list', async () => {
  const runningEvent = await createTestEvent(world, { startsAt: getTimeIn(-5) });
  const endedEvent = await createTestEvent(world, { startsAt: getTimeIn(-6) });

  const upcomingPage = await editor.call(events.listManaged, { period: 'upcoming', limit: 1 });
  const pastPage = await editor.call(events.listManaged, { period: 'past', limit: 1 });

  expect([upcomingPage.items[0].id, pastPage.items[0].id]).toEqual([runningEvent.id, endedEvent.id]);
});
