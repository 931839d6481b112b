import { payments } from '@expat/contract/payments';
import { tickets } from '@expat/contract/tickets';
import { beforeEach, expect, test } from 'vitest';
import {
  addHours,
  buyTestTicket,
  cancelTestTicket,
  createTestEvent,
  getNotificationKinds,
  getTestEvent,
  joinTestEvent,
  updateTestEvent,
} from '../../support/events.ts';
import { runBehindLocks } from '../../support/locks.ts';
import { createTestMembers } from '../../support/members.ts';
import { deleteTestAccount } from '../../support/safety.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();
const offer = { state: 'pending', source: 'waitlist' };

beforeEach(() => world.clock.freeze(new Date()));

/** An event whose only seat is taken, with two members on its waitlist. */
async function createFullEvent(columns) {
  const event = await createTestEvent(world, { capacity: 1, ...columns });
  const [holder, first, second] = await createTestMembers(world, 3);
  const ticket = await joinTestEvent(holder, event);
  for (const member of [first, second]) await member.call(tickets.joinWaitlist, { eventId: event.id });
  return { event, holder, first, second, freeSeat: () => cancelTestTicket(holder, ticket) };
}

test('joining the waitlist again keeps the position', async () => {
  const { event, first } = await createFullEvent();

  await first.call(tickets.joinWaitlist, { eventId: event.id });

  expect(await getTestEvent(first, event)).toMatchObject({ waitlistPosition: 1, waitlistCount: 2 });
});

test('leaving moves the others up', async () => {
  const { event, first, second } = await createFullEvent();

  await first.call(tickets.leaveWaitlist, { eventId: event.id });

  expect(await getTestEvent(second, event)).toMatchObject({ waitlistPosition: 1 });
});

test('a freed seat is offered to the first member, and the event stays full', async () => {
  const { event, first, second, freeSeat } = await createFullEvent();

  await freeSeat();

  expect(await getTestEvent(first, event)).toMatchObject({ myTicket: offer, waitlistPosition: null });
  expect(await getNotificationKinds(first)).toEqual(['waitlistOffer']);
  expect(await getTestEvent(second, event)).toMatchObject({
    myTicket: null,
    waitlistPosition: 1,
    seatsLeft: 0,
  });
});

test('accepting a free offer gives a ticket', async () => {
  const { event, first, freeSeat } = await createFullEvent();
  await freeSeat();

  expect(await joinTestEvent(first, event)).toMatchObject({ state: 'paid', source: 'waitlist' });
});

test('a paid offer can be paid after the usual 10 minutes', async () => {
  const { event, first, freeSeat } = await createFullEvent({ priceFen: 8800 });
  await freeSeat();

  world.clock.advance({ hours: 3 });

  expect(await buyTestTicket(world, first, event)).toMatchObject({ state: 'paid', priceFen: 8800 });
});

test.each([
  [72, 12 * 60],
  [8, 2 * 60],
  [0.5, 10],
])('%d hours before the start, an offer lasts %i minutes', async (hours, expectedMinutes) => {
  const { event, first, freeSeat } = await createFullEvent({ startsAt: addHours(world.clock.now(), hours) });

  await freeSeat();

  const { myTicket } = await getTestEvent(first, event);
  expect((new Date(myTicket.holdExpiresAt) - world.clock.now()) / 60_000).toBe(expectedMinutes);
});

test('an expired offer passes to the next member', async () => {
  const { event, first, second, freeSeat } = await createFullEvent();
  await freeSeat();

  world.clock.advance({ hours: 12 });
  await world.runJobs();

  expect(await getTestEvent(first, event)).toMatchObject({ myTicket: null, waitlistPosition: null });
  expect(await getTestEvent(second, event)).toMatchObject({ myTicket: offer });
});

test('a declined offer passes to the next member', async () => {
  const { event, first, second, freeSeat } = await createFullEvent();
  await freeSeat();

  await cancelTestTicket(first, (await getTestEvent(first, event)).myTicket);

  expect(await getTestEvent(second, event)).toMatchObject({ myTicket: offer });
});

test('a seat freed while the first member deletes their account goes to the second', async () => {
  const { event, first, second, freeSeat } = await createFullEvent();
  const lockEvent = (tx) => tx`select from events where id = ${event.id} for no key update`;

  // The cancellation locks the event and then the member, and the deletion locks them in the opposite order.
  await runBehindLocks(world, lockEvent, [freeSeat, () => deleteTestAccount(world, first)]);

  expect(await getTestEvent(second, event)).toMatchObject({ myTicket: offer, seatsTaken: 1 });
});

test('a refused payment keeps the offer, as a new ticket with the same expiry', async () => {
  const { event, first, freeSeat } = await createFullEvent({ priceFen: 100 });
  await freeSeat();
  const { id: paymentId, holdExpiresAt } = await joinTestEvent(first, event);
  await first.call(payments.launchPayment, { paymentId });

  await first.call(payments.reportResult, { paymentId, result: 'error' });

  const { myTicket } = await getTestEvent(first, event);
  expect(myTicket).toMatchObject({ ...offer, holdExpiresAt });
  expect(myTicket.id).not.toBe(paymentId);
});

test('a newcomer cannot take an expired hold’s seat before a job has offered it', async () => {
  const { event, first } = await createFullEvent({ priceFen: 100 });
  const newcomer = await world.member();

  world.clock.advance({ minutes: 10 });

  expect(await getTestEvent(newcomer, event)).toMatchObject({ seatsLeft: 0 });
  await expectRefusal(joinTestEvent(newcomer, event), 'event_full');
  expect(await joinTestEvent(first, event)).toMatchObject(offer);
});

test('added seats go to the waitlist first', async () => {
  const { event, second } = await createFullEvent();

  await updateTestEvent(await world.editor(), event, { capacity: 4 });

  expect(await getTestEvent(second, event)).toMatchObject({ myTicket: offer, seatsTaken: 3, seatsLeft: 1 });
});

test('a ticket holder cannot join the waitlist', async () => {
  const { event, holder } = await createFullEvent();
  await expectRefusal(holder.call(tickets.joinWaitlist, { eventId: event.id }), 'ticket_exists');
});

test('an event with free seats has no waitlist', async () => {
  const [event, member] = await Promise.all([createTestEvent(world), world.member()]);
  await expectRefusal(member.call(tickets.joinWaitlist, { eventId: event.id }), 'seats_available');
});
