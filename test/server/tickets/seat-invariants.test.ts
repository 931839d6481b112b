import { randomUUID } from 'node:crypto';
import { errorStatuses } from '@expat/contract/api';
import { events } from '@expat/contract/events';
import { payments } from '@expat/contract/payments';
import { tickets } from '@expat/contract/tickets';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findSeatViolations } from '../../../server/src/features/tickets/index.ts';
import { findBookViolations } from '../../../server/src/features/wallet/index.ts';
import {
  cancelTestTicket,
  createTestEvent,
  createTestTicket,
  joinTestEvent,
  updateTestEvent,
} from '../../support/events.ts';
import { createTestMembers } from '../../support/members.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();
const memberCount = 5;
const getSimulator = () => world.standIns.wechatPay.simulator;

async function findLatestTicket(event, member) {
  const [ticket] = await world.sql`
    select id, short_code from tickets where event_id = ${event.id} and user_id = ${member.id}
    order by created_at desc limit 1`;
  return ticket;
}

/** Joins, and calls `onLaunch` if that leaves an order that can be paid. */
async function launchPayment({ event, member }, onLaunch) {
  const { id: paymentId, state } = await joinTestEvent(member, event);
  if (state !== 'pending') return;
  const { launch } = await member.call(payments.launchPayment, { paymentId });
  if (launch) await onLaunch(launch, paymentId);
}

const operations = {
  join: ({ event, member }) => joinTestEvent(member, event),
  pay: (step) => launchPayment(step, (launch) => getSimulator().payOrder(launch)),
  payWithoutNotification: (step) =>
    launchPayment(step, (launch) => getSimulator().payOrder(launch, { notify: false })),
  failPayment: (step) =>
    launchPayment(step, (_launch, paymentId) =>
      step.member.call(payments.reportResult, { paymentId, result: 'error' }),
    ),
  joinWaitlist: ({ event, member }) => member.call(tickets.joinWaitlist, { eventId: event.id }),
  leaveWaitlist: ({ event, member }) => member.call(tickets.leaveWaitlist, { eventId: event.id }),
  async cancelTicket({ event, member }) {
    const ticket = await findLatestTicket(event, member);
    if (ticket) await cancelTestTicket(member, ticket);
  },
  async checkIn({ event, member, editor }) {
    const ticket = await findLatestTicket(event, member);
    if (ticket) await editor.call(tickets.checkIn, { eventId: event.id, code: ticket.shortCode });
  },
  grantTicket: ({ event, member, editor }) =>
    editor.call(tickets.grantTicket, { eventId: event.id, id: randomUUID(), memberId: member.id }),
  changeCapacity: ({ event, editor, capacity }) => updateTestEvent(editor, event, { capacity }),
  cancelEvent: ({ event, editor }) => editor.call(events.cancelEvent, { eventId: event.id }),
  expireHolds: () => world.clock.advance({ minutes: 10 }),
  expireOffers: () => world.clock.advance({ hours: 12 }),
  async runJobs() {
    const jobs = world.server.jobs.filter(({ name }) =>
      ['payments.poll', 'tickets.release-holds'].includes(name),
    );
    for (const job of jobs) await job.run(world.ctx);
  },
};

const operationWeights = {
  cancelEvent: 1,
  join: 8,
  pay: 10,
  payWithoutNotification: 8,
  joinWaitlist: 16,
  cancelTicket: 10,
  expireHolds: 8,
};
const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.keys(operations).map((name) => ({
      arbitrary: fc.constant(name),
      weight: operationWeights[name] ?? 3,
    })),
  ),
  memberIndex: fc.nat(memberCount - 1),
  capacity: fc.integer({ min: 1, max: 3 }),
});

async function getWaitlist(event) {
  const entries = await world.sql`
    select member_id from waitlist_entries where event_id = ${event.id} order by sequence_number`;
  return entries.map(({ memberId }) => memberId);
}

/** Nobody who was behind a member still waiting may hold an offer. */
async function expectOffersInOrder(event, previousWaitlist) {
  const [firstWaitingId] = await getWaitlist(event);
  const index = previousWaitlist.indexOf(firstWaitingId);
  const offersOutOfOrder = await world.sql`
    select id from tickets
    where event_id = ${event.id} and source = 'waitlist' and state = 'pending'
      and user_id = any(${index < 0 ? [] : previousWaitlist.slice(index)}::uuid[])`;
  expect(offersOutOfOrder).toHaveLength(0);
}

async function expectNoViolations() {
  expect(await findSeatViolations(world.sql, world.clock.now())).toEqual([]);
  expect(await findBookViolations(world.sql)).toEqual([]);
}

/** The money that the provider has received and not returned is exactly the price of the valid tickets. */
async function expectProviderBalance() {
  const sumFen = (amounts) => amounts.reduce((total, fen) => total + fen, 0);
  const paidOrders = getSimulator()
    .orders.listOrders()
    .filter(({ paidAt }) => paidAt);
  const receivedFen = sumFen(paidOrders.map(({ request }) => request.amount.total));
  const refundedFen = sumFen(
    getSimulator()
      .refunds.listRefunds()
      .map(({ request }) => request.amount.refund),
  );

  const [{ ticketFen }] = await world.sql`
    select coalesce(sum(price_fen), 0) as ticket_fen from tickets where state in ('paid', 'checkedIn')`;
  expect(receivedFen - refundedFen).toBe(ticketFen);
}

async function runStep(step) {
  const previousWaitlist = await getWaitlist(step.event);
  try {
    await operations[step.operation](step);
  } catch (error) {
    if (errorStatuses[error.code] !== 409) throw error;
  }
  await expectOffersInOrder(step.event, previousWaitlist);
  await expectNoViolations();
}

test('any order of joins, payments, expiries, refunds, waitlist moves, cancellation and check-ins balances the books', async () => {
  const editor = await world.editor();

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(100, 8800, 1990, 0),
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      async (priceFen, steps) => {
        const event = await createTestEvent(world, { priceFen, capacity: 2 });
        const members = await createTestMembers(world, memberCount);
        for (const step of steps)
          await runStep({ ...step, event, editor, member: members[step.memberIndex] });

        await operations.runJobs();
        await expectNoViolations();
        await expectProviderBalance();
      },
    ),
    { seed: 4, numRuns: 20, unbiased: true },
  );

  // Guards against a generator that no longer reaches the rare paths.
  const rows = await world.sql`select state from tickets union select kind from notifications`;
  expect(rows.map(({ state }) => state)).toEqual(
    expect.arrayContaining([
      'checkedIn',
      'refunded',
      'failed',
      'waitlistOffer',
      'eventCancelled',
      'latePaymentSeated',
      'latePaymentRefunded',
    ]),
  );
});

test('an oversold event is named as a violation', async () => {
  const event = await createTestEvent(world, { capacity: 1 });
  for (const member of await createTestMembers(world, 2)) await createTestTicket(world, event, member);

  expect(await findSeatViolations(world.sql, world.clock.now())).toEqual([
    `Event ${event.id} has 2 seats taken but a capacity of 1.`,
  ]);
});
