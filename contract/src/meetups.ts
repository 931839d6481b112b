import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { eventSummary } from './events.ts';
import { city } from './geo.ts';
import { cuisine } from './labels/cuisines.ts';
import { venueAddress } from './maps.ts';
import { memberSummary } from './profiles.ts';
import { venueSummary } from './venues.ts';

export const meetupRules = {
  maxDaysAhead: 365,
  /** A meet-up remains a plan for this long after its start. The feedback question follows. */
  durationHours: 3,
  feedbackDays: 7,
} as const;

/** The error code for a time that cannot be proposed, if any. */
export function findProposalTimeError(
  at: string,
  nowMs: number,
): 'proposal_time_passed' | 'proposal_time_too_far' | undefined {
  const daysAhead = (Date.parse(at) - nowMs) / 86_400_000;
  if (daysAhead <= 0) return 'proposal_time_passed';
  return daysAhead > meetupRules.maxDaysAhead ? 'proposal_time_too_far' : undefined;
}

const venueWarning = z.enum(['unlisted', 'addedByProposer', 'noIndependentReviews']);

/** What is known about the venue of a proposal. It is never a verdict that the venue is safe. */
const venueBackground = z.object({
  listing: z.enum(['verified', 'imported', 'community']),
  /** Visible reviews by anyone but the proposer and the member who added the venue. */
  independentReviewCount: z.int(),
  usualSpendFen: z.int().nullable(),
  warnings: z.array(venueWarning),
});

/** Its id is also the id of its chat message. `timeZone` is the venue's. */
export const meetProposal = z.object({
  id,
  matchId: id,
  proposerId: id,
  at: instant,
  timeZone: z.string(),
  state: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  venue: venueSummary,
  address: venueAddress,
  background: venueBackground,
});
export type MeetProposal = z.infer<typeof meetProposal>;

/** Its id is also the id of its chat message. */
export const eventInvite = z.object({
  id,
  event: eventSummary,
  /** Those of the two members who have a paid or checked-in ticket. */
  ticketHolderIds: z.array(id),
});
export type EventInvite = z.infer<typeof eventInvite>;

/** `member` is the other person. */
const meetupPlan = z.object({ proposal: meetProposal, member: memberSummary });
export type MeetupPlan = z.infer<typeof meetupPlan>;

const suggestionReason = z.union([
  z.object({ kind: z.enum(['sharedTaste', 'theirTaste', 'ownTaste']), cuisine }),
  z.object({
    kind: z.enum(['bothSaved', 'bothRatedHighly', 'editorPick', 'wellRated', 'cafe', 'seatsForTwo']),
  }),
]);
export type SuggestionReason = z.infer<typeof suggestionReason>;

const meetupSuggestions = z.object({
  city,
  venues: z.array(z.object({ venue: venueSummary, reason: suggestionReason })),
  event: z.object({ event: eventSummary, reason: suggestionReason }).nullable(),
});

const meetupOutcome = z.enum(['good', 'problem', 'didNotMeet', 'skipped']);
export type MeetupOutcome = z.infer<typeof meetupOutcome>;

export const meetups = {
  createProposal: endpoint({
    method: 'POST',
    path: '/chats/:matchId/proposals',
    summary: 'Propose a venue and a future time to a match',
    access: 'member',
    input: z.object({ matchId: id, id, venueId: id, at: instant }),
    output: meetProposal,
  }),
  answerProposal: endpoint({
    method: 'PUT',
    path: '/proposals/:proposalId/answer',
    summary: "Accept or decline the other member's pending proposal",
    access: 'member',
    input: z.object({ proposalId: id, answer: z.enum(['accepted', 'declined']) }),
    output: meetProposal,
  }),
  cancelProposal: endpoint({
    method: 'DELETE',
    path: '/proposals/:proposalId',
    summary: 'Cancel a pending or accepted proposal before its time',
    access: 'member',
    input: z.object({ proposalId: id }),
    output: meetProposal,
  }),
  listAlternatives: endpoint({
    method: 'GET',
    path: '/proposals/:proposalId/alternatives',
    summary: 'Up to three independently reviewed venues near the proposed one',
    access: 'member',
    input: z.object({ proposalId: id }),
    output: z.array(venueSummary),
  }),
  saveFeedback: endpoint({
    method: 'PUT',
    path: '/proposals/:proposalId/feedback',
    summary: 'Record how a past meet-up went. The other member never sees it',
    access: 'member',
    input: z.object({ proposalId: id, outcome: meetupOutcome }),
    output: noContent,
  }),
  getSuggestions: endpoint({
    method: 'GET',
    path: '/chats/:matchId/suggestions',
    summary: 'Up to three venues and an event that suit both members, each with its reason',
    access: 'member',
    input: z.object({ matchId: id }),
    output: meetupSuggestions,
  }),
  listPlans: endpoint({
    method: 'GET',
    path: '/meetups',
    summary: "The caller's accepted and pending meet-ups, soonest first, and past ones that await feedback",
    access: 'member',
    input: noInput,
    output: z.object({ upcoming: z.array(meetupPlan), awaitingFeedback: z.array(meetupPlan) }),
  }),
  inviteToEvent: endpoint({
    method: 'POST',
    path: '/chats/:matchId/event-invites',
    summary: 'Invite a match to an upcoming event',
    access: 'member',
    input: z.object({ matchId: id, id, eventId: id }),
    output: eventInvite,
  }),
  getEventInvite: endpoint({
    method: 'GET',
    path: '/event-invites/:inviteId',
    summary: 'An invitation, with the current ticket status of both members',
    access: 'member',
    input: z.object({ inviteId: id }),
    output: eventInvite,
  }),
};

export const meetupsContract = {
  endpoints: meetups,
  errors: {
    proposal_time_passed: 400,
    proposal_time_too_far: 400,
    proposal_venue_closed: 409,
    proposal_closed: 409,
    invite_event_closed: 409,
  },
  events: {},
} satisfies FeatureContract;
