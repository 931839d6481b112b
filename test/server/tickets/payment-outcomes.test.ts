import { events } from '@expat/contract/events';
import { payments } from '@expat/contract/payments';
import { tickets } from '@expat/contract/tickets';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { findSeatViolations } from '../../../server/src/features/tickets/index.ts';
import { findBookViolations } from '../../../server/src/features/wallet/index.ts';
import {
  buyTestTicket,
  cancelTestTicket,
  createTestEvent,
  getNotificationKinds,
  getTestEvent,
  getTestTicket,
  joinTestEvent,
} from '../../support/events.ts';
import { createTestMembers } from '../../support/members.ts';
import { payTestOrder } from '../../support/payments.ts';
import { useWorld } from '../../support/use-world.ts';

// A notification for the wrong amount is reported as a fault, which is expected here.
const world = useWorld({ settings: { LOG_LEVEL: 'silent' }, ports: { errorReporter: undefined } });
let member;
let otherMember;
let event;
let hold;

const getState = async (ticket = hold) => (await getTestTicket(member, ticket)).state;
const payWithoutNotification = () => payTestOrder(world, member, hold.id, { notify: false });
const sendNotification = (overrides) => world.standIns.wechatPay.simulator.notifyPayment(hold.id, overrides);

beforeEach(async () => {
  [member, otherMember] = await createTestMembers(world, 2);
  event = await createTestEvent(world, { priceFen: 100, capacity: 1 });
  hold = await joinTestEvent(member, event);
});

afterEach(async () => {
  expect(await findSeatViolations(world.sql, world.clock.now())).toEqual([]);
  expect(await findBookViolations(world.sql)).toEqual([]);
});

describe('notifications', () => {
  beforeEach(payWithoutNotification);

  test('a repeated one gives one ticket', async () => {
    await Promise.all(Array.from({ length: 5 }, () => sendNotification()));

    expect(await getTestTicket(member, hold)).toMatchObject({ state: 'paid', event: { seatsTaken: 1 } });
  });

  test('one repeated after a refund does not revive the ticket', async () => {
    await sendNotification();
    await cancelTestTicket(member, hold);
    await world.runJobs();

    await sendNotification({ resource: { trade_state: 'SUCCESS' } });

    expect(await getState()).toBe('refunded');
  });

  test.each([
    ['forged', { headers: { 'wechatpay-signature': Buffer.alloc(256, 1).toString('base64') } }],
    ['stale', { ageSeconds: 600 }],
    ['for the wrong amount', { resource: { amount: { total: 1, payer_total: 1, currency: 'CNY' } } }],
  ])('one that is %s leaves the ticket pending', async (_name, overrides) => {
    const response = await sendNotification(overrides);

    expect(response.ok).toBe(false);
    expect(await getState()).toBe('pending');
  });

  test('if none is sent, polling pays the ticket', async () => {
    await world.runJobs();

    expect(await getState()).toBe('paid');
  });
});

describe('a payment confirmed after the hold expired', () => {
  beforeEach(async () => {
    await payWithoutNotification();
    world.clock.advance({ minutes: 11 });
  });

  async function confirmPayment() {
    await sendNotification();
    await world.runJobs();
  }

  test('takes a free seat, and the member is told', async () => {
    await confirmPayment();

    expect(await getState()).toBe('paid');
    expect(await getNotificationKinds(member)).toEqual(['latePaymentSeated']);
  });

  test('is refunded if the seat was taken, and the member is told', async () => {
    await joinTestEvent(otherMember, event);

    await confirmPayment();

    expect(await getState()).toBe('refunded');
    expect(await getNotificationKinds(member)).toEqual(['latePaymentRefunded', 'ticketRefunded']);
  });

  test('replaces the member’s newer unpaid hold', async () => {
    const newerHold = await joinTestEvent(member, event);
    await otherMember.call(tickets.joinWaitlist, { eventId: event.id });

    await confirmPayment();

    expect([await getState(), await getState(newerHold)]).toEqual(['paid', 'released']);
    expect(await getTestEvent(otherMember, event)).toMatchObject({ waitlistPosition: 1 });
  });

  test('is refunded if the member has paid again', async () => {
    const newerTicket = await buyTestTicket(world, member, event);

    await confirmPayment();

    expect([await getState(), await getState(newerTicket)]).toEqual(['refunded', 'paid']);
  });

  test('is refunded if the event was cancelled', async () => {
    await (await world.editor()).call(events.cancelEvent, { eventId: event.id });

    await confirmPayment();

    expect(await getState()).toBe('refunded');
  });
});

test.each([
  ['error', { state: 'failed', event: { seatsLeft: 1 } }],
  ['cancelled', { state: 'pending', event: { seatsLeft: 0 } }],
  ['success', { state: 'pending', admission: null }],
])('when the phone reports "%s" for an unpaid order, the ticket is %j', async (result, expectedTicket) => {
  await member.call(payments.launchPayment, { paymentId: hold.id });

  await member.call(payments.reportResult, { paymentId: hold.id, result });

  expect(await getTestTicket(member, hold)).toMatchObject(expectedTicket);
});
