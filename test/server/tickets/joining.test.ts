import { randomUUID } from 'node:crypto';
import { getEventTopic } from '@expat/contract/events';
import { tickets } from '@expat/contract/tickets';
import { beforeEach, describe, expect, test } from 'vitest';
import { cancelMemberTickets } from '../../../server/src/features/tickets/index.ts';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import {
  addHours,
  buyTestTicket,
  cancelTestTicket,
  createTestEvent,
  getNotificationKinds,
  getTestEvent,
  getTestTicket,
  joinTestEvent,
} from '../../support/events.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();
let member;
let otherMember;

beforeEach(async () => {
  world.clock.freeze(new Date());
  [member, otherMember] = await Promise.all([world.member(), world.member()]);
});

describe('joining', () => {
  test('a free event gives a paid ticket at once', async () => {
    const ticket = await joinTestEvent(member, await createTestEvent(world));

    expect(ticket).toMatchObject({ state: 'paid', holdExpiresAt: null, event: { seatsTaken: 1 } });
    expect(ticket.admission.qrContent).toMatch(/^expatsocial-ticket:[\w-]{22}$/);
  });

  test('a paid event holds a seat for 10 minutes, without a QR code', async () => {
    const hold = await joinTestEvent(member, await createTestEvent(world, { priceFen: 100 }));

    expect(hold).toMatchObject({ state: 'pending', admission: null, event: { seatsTaken: 1 } });
    expect(new Date(hold.holdExpiresAt) - world.clock.now()).toBe(10 * 60_000);
  });

  test('joining again resumes the hold without extending it', async () => {
    const event = await createTestEvent(world, { priceFen: 100, capacity: 1 });
    const hold = await joinTestEvent(member, event);

    world.clock.advance({ minutes: 9 });

    expect(await joinTestEvent(member, event)).toEqual(hold);
  });

  test('an expired hold frees its seat although no job has run', async () => {
    const event = await createTestEvent(world, { priceFen: 100, capacity: 1 });
    const hold = await joinTestEvent(member, event);

    world.clock.advance({ minutes: 10 });

    expect(await getTestTicket(member, hold)).toMatchObject({ state: 'released', event: { seatsLeft: 1 } });
    expect(await joinTestEvent(otherMember, event)).toMatchObject({ state: 'pending' });
  });

  test('a new attempt after a release is a new ticket', async () => {
    const event = await createTestEvent(world, { priceFen: 100 });
    const hold = await joinTestEvent(member, event);

    world.clock.advance({ minutes: 10 });

    expect((await joinTestEvent(member, event)).id).not.toBe(hold.id);
  });

  test('a retried request does not revive a cancelled ticket', async () => {
    const input = { eventId: (await createTestEvent(world)).id, id: randomUUID() };
    await cancelTestTicket(member, await member.call(tickets.joinEvent, input));

    expect(await member.call(tickets.joinEvent, input)).toMatchObject({ state: 'released' });
  });

  test('simultaneous joins by one member give one ticket', async () => {
    const event = await createTestEvent(world, { priceFen: 100 });

    const holds = await Promise.all(Array.from({ length: 8 }, () => joinTestEvent(member, event)));

    expect(new Set(holds.map(({ id }) => id)).size).toBe(1);
  });

  test('a full event is refused', async () => {
    const event = await createTestEvent(world, { capacity: 1 });
    await joinTestEvent(otherMember, event);
    await expectRefusal(joinTestEvent(member, event), 'event_full');
  });

  test('an event that has started is refused', async () => {
    const event = await createTestEvent(world, { startsAt: world.clock.now() });
    await expectRefusal(joinTestEvent(member, event), 'event_started');
  });

  test('another member can neither read nor cancel a ticket', async () => {
    const ticket = await joinTestEvent(member, await createTestEvent(world));

    await expectRefusal(getTestTicket(otherMember, ticket), 'not_found');
    await expectRefusal(cancelTestTicket(otherMember, ticket), 'not_found');
  });

  test('watchers receive the seat count when a hold starts and when it expires', async () => {
    const event = await createTestEvent(world, { priceFen: 100 });
    const socket = await otherMember.openSocket();
    await socket.subscribe(getEventTopic(event.id));

    await joinTestEvent(member, event);
    world.clock.advance({ minutes: 10 });
    await world.runJobs();

    expect(await socket.next('eventSeatsChanged')).toMatchObject({ seatsLeft: 9, seatsVersion: 1 });
    expect(await socket.next('eventSeatsChanged')).toMatchObject({ seatsLeft: 10, seatsVersion: 2 });
    await socket.close();
  });
});

describe('cancelling', () => {
  test('a refund is allowed exactly 24 hours before the start', async () => {
    const event = await createTestEvent(world, { priceFen: 100 });
    const ticket = await buyTestTicket(world, member, event);
    world.clock.freeze(addHours(event.startsAt, -24));

    expect(await cancelTestTicket(member, ticket)).toMatchObject({
      admission: null,
      event: { seatsTaken: 0 },
    });
    await world.runJobs();
    expect(await getTestTicket(member, ticket)).toMatchObject({ state: 'refunded' });
  });

  test('a refund is refused one millisecond later', async () => {
    const event = await createTestEvent(world, { priceFen: 100 });
    const ticket = await buyTestTicket(world, member, event);
    world.clock.freeze(addHours(event.startsAt, -24));
    world.clock.advance({ milliseconds: 1 });

    await expectRefusal(cancelTestTicket(member, ticket), 'refund_deadline_passed');
  });

  test('simultaneous requests refund once', async () => {
    const ticket = await buyTestTicket(world, member, await createTestEvent(world, { priceFen: 100 }));

    await Promise.all([cancelTestTicket(member, ticket), cancelTestTicket(member, ticket)]);
    await world.runJobs();

    expect(await getNotificationKinds(member)).toEqual(['ticketRefunded']);
  });

  test('a free ticket can be given up until the start', async () => {
    const event = await createTestEvent(world, { startsAt: addHours(world.clock.now(), 1) });
    const ticket = await joinTestEvent(member, event);

    expect(await cancelTestTicket(member, ticket)).toMatchObject({ state: 'released' });
  });

  test('account deletion cancels only the tickets that are still refundable', async () => {
    const laterEvent = await createTestEvent(world, { priceFen: 100 });
    const soonerEvent = await createTestEvent(world, {
      priceFen: 100,
      startsAt: addHours(world.clock.now(), 5),
    });
    await buyTestTicket(world, member, laterEvent);
    await buyTestTicket(world, member, soonerEvent);

    await runTransaction(world.ctx, (ctx, tx) => cancelMemberTickets(ctx, tx, member.id));

    expect(await getTestEvent(otherMember, laterEvent)).toMatchObject({ seatsTaken: 0 });
    expect(await getTestEvent(otherMember, soonerEvent)).toMatchObject({ seatsTaken: 1 });
  });
});

test('a ticket moves from the upcoming list to the history 6 hours after the start', async () => {
  const event = await createTestEvent(world);
  await joinTestEvent(member, event);
  const getCounts = async () => [
    (await member.call(tickets.listUpcoming, {})).tickets.length,
    (await member.call(tickets.listHistory, {})).items.length,
  ];

  world.clock.freeze(addHours(event.startsAt, 5.9));
  expect(await getCounts()).toEqual([1, 0]);
  world.clock.freeze(addHours(event.startsAt, 6));
  expect(await getCounts()).toEqual([0, 1]);
});

describe('reminders', () => {
  async function countRemindersAt(event, hoursBeforeStart) {
    world.clock.freeze(addHours(event.startsAt, -hoursBeforeStart));
    await world.runJobs();
    return (await getNotificationKinds(member)).filter((kind) => kind === 'eventReminder').length;
  }

  test('are sent once 24 hours and once 2 hours before the start', async () => {
    const event = await createTestEvent(world);
    await joinTestEvent(member, event);

    const counts = [];
    for (const hours of [25, 24, 23, 2, 1]) counts.push(await countRemindersAt(event, hours));

    expect(counts).toEqual([0, 1, 1, 2, 2]);
  });

  test('skip a reminder time that passed before the member joined', async () => {
    const event = await createTestEvent(world, { startsAt: addHours(world.clock.now(), 10) });
    await joinTestEvent(member, event);

    expect(await countRemindersAt(event, 9)).toBe(0);
  });

  test('are not sent for a cancelled ticket', async () => {
    const event = await createTestEvent(world);
    await cancelTestTicket(member, await joinTestEvent(member, event));

    expect(await countRemindersAt(event, 1)).toBe(0);
  });
});
