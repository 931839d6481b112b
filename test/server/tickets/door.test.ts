import { randomUUID } from 'node:crypto';
import { events } from '@expat/contract/events';
import { tickets } from '@expat/contract/tickets';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addHours,
  buyTestTicket,
  cancelTestTicket,
  createTestEvent,
  createTestTicket,
  getNotificationKinds,
  getTestEvent,
  getTestTicket,
  joinTestEvent,
} from '../../support/events.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();
let editor;
let member;
let event;

beforeEach(async () => {
  [editor, member, event] = await Promise.all([world.editor(), world.member(), createTestEvent(world)]);
});

const checkCode = (code, eventId = event.id) => editor.call(tickets.checkIn, { eventId, code });
const getPoints = async () => (await world.sql`select points from users where id = ${member.id}`)[0].points;

describe('check-in', () => {
  test('succeeds once among simultaneous scans, for 15 points', async () => {
    const { admission } = await joinTestEvent(member, event);

    const results = await Promise.all(Array.from({ length: 8 }, () => checkCode(admission.qrContent)));

    expect(results.filter(({ outcome }) => outcome === 'valid')).toHaveLength(1);
    expect(await getPoints()).toBe(15);
  });

  test('reports when a used ticket was checked in', async () => {
    const { admission } = await joinTestEvent(member, event);
    const { guest } = await checkCode(admission.qrContent);

    expect(await checkCode(admission.qrContent)).toEqual({ outcome: 'alreadyUsed', guest });
  });

  test('accepts a short code as a person types it', async () => {
    await createTestTicket(world, event, member, { shortCode: 'K01X7Q' });
    expect(await checkCode(' kol-ｘ７ｑ ')).toMatchObject({ outcome: 'valid' });
  });

  test.each(['qrContent', 'shortCode'])('names the right event for the %s of another', async (field) => {
    const otherEvent = await createTestEvent(world);
    const ticket = await joinTestEvent(member, otherEvent);

    const result = await checkCode(ticket.admission[field]);

    expect(result).toMatchObject({ outcome: 'wrongEvent', event: { id: otherEvent.id } });
    expect(await getTestTicket(member, ticket)).toMatchObject({ state: 'paid' });
  });

  test('rejects a refunded ticket', async () => {
    const paidEvent = await createTestEvent(world, { priceFen: 100 });
    const ticket = await buyTestTicket(world, member, paidEvent);
    await cancelTestTicket(member, ticket);

    expect(await checkCode(ticket.admission.qrContent, paidEvent.id)).toMatchObject({ outcome: 'refunded' });
  });

  test('rejects a ticket’s id in place of its token', async () => {
    const ticket = await joinTestEvent(member, event);
    expect(await checkCode(`expatsocial-ticket:${ticket.id}`)).toEqual({ outcome: 'unknown' });
  });

  test('undo revokes the points, and a second check-in restores them once', async () => {
    const ticket = await joinTestEvent(member, event);
    await checkCode(ticket.admission.qrContent);

    await editor.call(tickets.undoCheckIn, { ticketId: ticket.id });
    expect(await getPoints()).toBe(0);
    await checkCode(ticket.admission.qrContent);
    expect(await getPoints()).toBe(15);
  });

  test('cancelling the event revokes the points', async () => {
    await checkCode((await joinTestEvent(member, event)).admission.qrContent);

    await editor.call(events.cancelEvent, { eventId: event.id });

    expect(await getPoints()).toBe(0);
  });

  test('a used ticket cannot be cancelled', async () => {
    const ticket = await createTestTicket(world, event, member, { state: 'checkedIn' });
    await expectRefusal(cancelTestTicket(member, ticket), 'ticket_used');
  });
});

describe('guest list', () => {
  test.each([
    ['JOSE', ['José']],
    ['浩', ['浩然']],
    ['abc 123', ['浩然']],
    ['%', []],
  ])('a search for %j finds %j', async (search, expectedNames) => {
    await createTestTicket(world, event, await world.member({ displayName: 'José' }));
    await createTestTicket(world, event, await world.member({ displayName: '浩然' }), {
      shortCode: 'ABC123',
    });

    const { items } = await editor.call(tickets.listGuests, { eventId: event.id, search });

    expect(items.map((guest) => guest.member.displayName)).toEqual(expectedNames);
  });

  test('counts all guests whatever the search', async () => {
    await createTestTicket(world, event, member, { state: 'checkedIn' });
    await createTestTicket(world, event, editor);

    const page = await editor.call(tickets.listGuests, { eventId: event.id, search: 'nobody here' });

    expect(page).toMatchObject({ items: [], checkedInCount: 1, guestCount: 2 });
  });
});

describe('complimentary tickets', () => {
  const grantTicket = ({ id: eventId }) =>
    editor.call(tickets.grantTicket, { eventId, id: randomUUID(), memberId: member.id });

  test('can be given after the start, and the guest is notified', async () => {
    const runningEvent = await createTestEvent(world, {
      priceFen: 8800,
      startsAt: addHours(world.clock.now(), -1),
    });

    await grantTicket(runningEvent);

    const { myTicket } = await getTestEvent(member, runningEvent);
    expect(myTicket).toMatchObject({ state: 'paid', source: 'complimentary', priceFen: 0 });
    expect(await getNotificationKinds(member)).toEqual(['ticketGranted']);
  });

  test('take over the seat of the guest’s unpaid hold', async () => {
    const paidEvent = await createTestEvent(world, { priceFen: 100, capacity: 1 });
    const hold = await joinTestEvent(member, paidEvent);

    await grantTicket(paidEvent);

    expect(await getTestTicket(member, hold)).toMatchObject({ state: 'released', event: { seatsTaken: 1 } });
  });

  test('cannot exceed the capacity', async () => {
    const fullEvent = await createTestEvent(world, { capacity: 1 });
    await createTestTicket(world, fullEvent, editor);
    await expectRefusal(grantTicket(fullEvent), 'event_full');
  });

  test('are refused for a member who has a ticket', async () => {
    await joinTestEvent(member, event);
    await expectRefusal(grantTicket(event), 'ticket_exists');
  });

  test('granting, checking in and undoing are logged', async () => {
    const { ticketId, shortCode } = await grantTicket(event);
    await checkCode(shortCode);
    await editor.call(tickets.undoCheckIn, { ticketId });

    const rows =
      await world.sql`select action from editor_actions where target_id = ${ticketId} order by action`;
    expect(rows.map(({ action }) => action)).toEqual([
      'ticket.checkIn',
      'ticket.grant',
      'ticket.undoCheckIn',
    ]);
  });
});
