import { type MeetProposal, type MeetupPlan, meetupRules } from '@expat/contract/meetups';
import type { Ticket } from '@expat/contract/tickets';

const hourMs = 3_600_000;
const nextUpLeadMs = 24 * hourMs;

export type ScheduleItem = { id: string; startsAtMs: number } & (
  { kind: 'ticket'; ticket: Ticket } | { kind: 'meetup'; plan: MeetupPlan }
);

/** Applies expiry on the phone, since a proposal may come from the cache or expire while it is on screen. */
export function getProposalState({ state, at }: MeetProposal, nowMs: number): MeetProposal['state'] {
  return state === 'pending' && Date.parse(at) <= nowMs ? 'expired' : state;
}

export function isOver(startsAtMs: number, nowMs: number): boolean {
  return startsAtMs + meetupRules.durationHours * hourMs <= nowMs;
}

/** Merges tickets and accepted meet-ups, soonest first, without those that are over. */
export function buildSchedule(tickets: Ticket[], plans: MeetupPlan[], nowMs: number): ScheduleItem[] {
  const ticketItems = tickets.map((ticket): ScheduleItem => ({
    kind: 'ticket',
    id: ticket.id,
    startsAtMs: Date.parse(ticket.event.startsAt),
    ticket,
  }));
  const meetupItems = plans
    .filter(({ proposal }) => proposal.state === 'accepted')
    .map((plan): ScheduleItem => ({
      kind: 'meetup',
      id: plan.proposal.id,
      startsAtMs: Date.parse(plan.proposal.at),
      plan,
    }));

  return [...ticketItems, ...meetupItems]
    .filter(({ startsAtMs }) => !isOver(startsAtMs, nowMs))
    .sort((first, second) => first.startsAtMs - second.startsAtMs);
}

/**
 * The item within 24 hours whose start is nearest, so that one that began hours ago does not cover one that
 * is about to. A ticket counts only while its QR code is needed: paid, and not yet checked in.
 */
export function findNextUp(schedule: ScheduleItem[], nowMs: number): ScheduleItem | undefined {
  const getDistanceMs = ({ startsAtMs }: ScheduleItem): number => Math.abs(startsAtMs - nowMs);
  return schedule
    .filter(
      (item) =>
        getDistanceMs(item) <= nextUpLeadMs && (item.kind === 'meetup' || item.ticket.state === 'paid'),
    )
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}
