import { expect, test } from 'vitest';
import { buildSchedule, findNextUp } from '../../app/src/features/meetups/schedule.ts';

const nowMs = Date.UTC(2027, 0, 8);
const getInstant = (hoursAhead) => new Date(nowMs + hoursAhead * 3_600_000).toISOString();
const createTicket = (hoursAhead, state = 'paid') => ({
  id: 'ticket',
  state,
  event: { startsAt: getInstant(hoursAhead) },
});
const createPlan = (hoursAhead, state = 'accepted') => ({
  proposal: { id: 'meetup', state, at: getInstant(hoursAhead) },
});

test.each([
  { title: 'a meet-up in exactly 24 hours', plans: [createPlan(24)], expectedId: 'meetup' },
  { title: 'nothing for a meet-up in over 24 hours', plans: [createPlan(24.1)] },
  { title: 'nothing for a pending proposal', plans: [createPlan(1, 'pending')] },
  { title: 'nothing for a meet-up that is over', plans: [createPlan(-3)] },
  { title: 'a ticket after its event has started', tickets: [createTicket(-1)], expectedId: 'ticket' },
  { title: 'nothing for an unpaid ticket', tickets: [createTicket(1, 'pending')] },
  { title: 'nothing for a checked-in ticket', tickets: [createTicket(0, 'checkedIn')] },
  {
    title: 'the plan whose start is nearest',
    plans: [createPlan(-2)],
    tickets: [createTicket(1)],
    expectedId: 'ticket',
  },
])('next up is $title', ({ tickets = [], plans = [], expectedId }) => {
  expect(findNextUp(buildSchedule(tickets, plans, nowMs), nowMs)?.id).toBe(expectedId);
});
