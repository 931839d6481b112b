import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { bilingual, id, instant, queryNumber } from './core/fields.ts';
import { city, cityId } from './geo.ts';
import { cuisine } from './labels/cuisines.ts';
import { interest } from './labels/interests.ts';
import { language } from './labels/languages.ts';
import { regionCode } from './labels/regions.ts';
import { memberSummary, profileLimits, publicProfile } from './profiles.ts';
import { venueSummary } from './venues.ts';

export const matchingLimits = {
  stackSize: 10,
  passDays: 30,
  metTonightHours: 48,
  maxTrips: 10,
  maxTripDays: 90,
  maxTripLeadDays: 365,
} as const;

/** `dating` only while both members have that status. */
export const matchKind = z.enum(['friends', 'dating']);

/** `member` is the other person. The id is also the chat's id. */
const match = z.object({ id, kind: matchKind, member: memberSummary });
export type Match = z.infer<typeof match>;

const decision = z.enum(['like', 'pass']);
export type Decision = z.infer<typeof decision>;

export const statusFilter = z.enum(['all', 'friends', 'dating']);
export type StatusFilter = z.infer<typeof statusFilter>;

const ageFilter = queryNumber.int().min(profileLimits.minAge).max(150).optional();

const reason = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('interests'), items: z.array(interest) }),
  z.object({ kind: z.literal('tastes'), items: z.array(cuisine) }),
  z.object({ kind: z.literal('countries'), items: z.array(regionCode) }),
  z.object({
    kind: z.enum(['speaksWhatYouLearn', 'learnsWhatYouSpeak', 'languages']),
    items: z.array(language),
  }),
  z.object({ kind: z.enum(['savedVenues', 'ratedVenues']), items: z.array(venueSummary) }),
]);
export type Reason = z.infer<typeof reason>;

const calendarDate = z.iso.date().regex(/^2[01]/);

/** The first and the last day, in the city's time zone. */
const tripDates = z.object({ startsOn: calendarDate, endsOn: calendarDate });
export type TripDates = z.infer<typeof tripDates>;

const trip = tripDates.extend({ id, city });
export type Trip = z.infer<typeof trip>;

const stackCard = z.object({
  profile: publicProfile,
  /** What a match with this member would be labelled. */
  matchKind,
  /** Up to three, strongest first. */
  reasons: z.array(reason),
  /** Set when the member is visiting the city of the filter. */
  trip: tripDates.nullable(),
});
export type StackCard = z.infer<typeof stackCard>;

const metTonightEvent = z.object({ id, title: bilingual, closesAt: instant, hasJoined: z.boolean() });

export const matching = {
  getStack: endpoint({
    method: 'GET',
    path: '/people',
    summary: 'The best-ranked members whom the caller has yet to like or pass. Without cityId, worldwide',
    access: 'member',
    input: z.object({
      cityId: cityId.optional(),
      status: statusFilter.default('all'),
      minAge: ageFilter,
      maxAge: ageFilter,
    }),
    output: z.object({ cards: z.array(stackCard), metTonightEvents: z.array(metTonightEvent) }),
  }),
  recordDecision: endpoint({
    method: 'PUT',
    path: '/people/:memberId/decision',
    summary: 'Like or pass. A mutual like creates a match',
    access: 'member',
    input: z.object({ memberId: id, value: decision }),
    output: z.object({ match: match.nullable() }),
  }),
  endMatch: endpoint({
    method: 'DELETE',
    path: '/matches/:matchId',
    summary: 'Unmatch, which closes the chat for both members',
    access: 'member',
    input: z.object({ matchId: id }),
    output: noContent,
  }),
  getMetTonight: endpoint({
    method: 'GET',
    path: '/events/:eventId/met-tonight',
    summary: 'The stack of an event’s checked-in guests. It is empty until the caller has joined it',
    access: 'member',
    input: z.object({ eventId: id, status: statusFilter.default('all') }),
    output: z.object({ event: metTonightEvent, isOpen: z.boolean(), cards: z.array(stackCard) }),
  }),
  setMetTonightJoined: endpoint({
    method: 'PUT',
    path: '/events/:eventId/met-tonight',
    summary: 'Join or leave the stack of an event at which the caller checked in',
    access: 'member',
    input: z.object({ eventId: id, hasJoined: z.boolean() }),
    output: noContent,
  }),
  listTrips: endpoint({
    method: 'GET',
    path: '/trips',
    summary: 'The caller’s current and future trips',
    access: 'member',
    input: noInput,
    output: z.array(trip),
  }),
  saveTrip: endpoint({
    method: 'PUT',
    path: '/trips/:id',
    summary: 'Create or change a trip, which shows the caller in that city’s stack until it ends',
    access: 'member',
    input: tripDates.extend({ id, cityId }),
    output: noContent,
  }),
  deleteTrip: endpoint({
    method: 'DELETE',
    path: '/trips/:id',
    summary: 'Delete one of the caller’s trips',
    access: 'member',
    input: z.object({ id }),
    output: noContent,
  }),
};

export const matchingContract = {
  endpoints: matching,
  errors: {
    status_hidden: 409,
    profile_withheld: 409,
    met_tonight_closed: 409,
    too_many_trips: 409,
    trip_dates_reversed: 422,
    trip_in_past: 422,
    trip_too_long: 422,
    trip_too_distant: 422,
  },
  events: { matchCreated: match, matchEnded: z.object({ matchId: id }) },
} satisfies FeatureContract;
