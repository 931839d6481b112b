import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { type Bilingual, bilingual, id, idsOf, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { line, text } from './core/text.ts';
import { cityId } from './geo.ts';
import { venueAddress } from './maps.ts';
import { photo } from './media.ts';
import { venueSummary } from './venues.ts';

export const eventLimits = {
  titleLength: 80,
  descriptionLength: 2000,
  maxPriceFen: 1_000_000,
  maxCapacity: 10_000,
} as const;

export const eventRules = {
  holdMinutes: 10,
  refundCutoffHours: 24,
  /** The refund cutoff plus a day in which ticket holders can decide. */
  minMoveNoticeHours: 48,
  /** Events have no end time. For this long after the start, tickets and the door list count as current. */
  inProgressHours: 6,
} as const;

export const eventKindLabels = {
  treat: { en: 'Treat', zh: '请客' },
  connect: { en: 'Connect', zh: '社交' },
  other: { en: 'Other', zh: '其他' },
} satisfies Record<string, Bilingual>;
const eventKind = idsOf(eventKindLabels);
export type EventKind = z.infer<typeof eventKind>;

/** The socket topic that carries `eventSeatsChanged` and `eventChanged`. */
export function getEventTopic(eventId: string): string {
  return `event:${eventId}`;
}

const seatCounts = z.object({
  capacity: z.int(),
  /** Unexpired holds, paid tickets and checked-in tickets. */
  seatsTaken: z.int(),
  /** Seats open to Join. Seats due to the waitlist are excluded, and 0 reads "Full". */
  seatsLeft: z.int(),
});

/** An event as shown on a card, a chip or a ticket. `timeZone` is the venue's. */
export const eventSummary = seatCounts.extend({
  id,
  title: bilingual,
  kind: eventKind,
  startsAt: instant,
  timeZone: z.string(),
  priceFen: z.int(),
  isCancelled: z.boolean(),
  cover: photo.nullable(),
  venue: venueSummary,
});
export type EventSummary = z.infer<typeof eventSummary>;

/** A hold past `holdExpiresAt` is reported as `released`. */
export const ticketStatus = z.object({
  id,
  state: z.enum(['pending', 'paid', 'checkedIn', 'refunding', 'refunded', 'released', 'failed']),
  source: z.enum(['join', 'waitlist', 'complimentary']),
  priceFen: z.int(),
  holdExpiresAt: instant.nullable(),
});
export type TicketStatus = z.infer<typeof ticketStatus>;
export type TicketState = TicketStatus['state'];

const eventDetail = eventSummary.extend({
  description: bilingual,
  address: venueAddress,
  seatsVersion: z.int(),
  waitlistCount: z.int(),
  /** The caller's position on the waitlist, from 1. */
  waitlistPosition: z.int().nullable(),
  /** The caller's hold or ticket, if it occupies a seat. */
  myTicket: ticketStatus.nullable(),
});
export type EventDetail = z.infer<typeof eventDetail>;

const title = line({ min: 1, max: eventLimits.titleLength });
const description = text({ min: 1, max: eventLimits.descriptionLength });

export const eventFields = z.object({
  title: z.object({ en: title, zh: title }),
  description: z.object({ en: description, zh: description }),
  kind: eventKind,
  venueId: id,
  startsAt: instant,
  priceFen: z.int().min(0).max(eventLimits.maxPriceFen),
  capacity: z.int().min(1).max(eventLimits.maxCapacity),
  coverId: id.nullable(),
});
export type EventFields = z.infer<typeof eventFields>;

export const events = {
  listUpcoming: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'The upcoming events of a city, soonest first',
    access: 'member',
    input: z.object({ cityId, kind: eventKind.optional(), ...paging }),
    output: pageOf(eventSummary),
  }),
  getEvent: endpoint({
    method: 'GET',
    path: '/events/:eventId',
    summary: 'An event with the caller’s ticket and waitlist position',
    access: 'member',
    input: z.object({ eventId: id }),
    output: eventDetail,
  }),
  listManaged: endpoint({
    method: 'GET',
    path: '/managed-events',
    summary: 'The events of every city, cancelled ones included',
    access: 'editor',
    input: z.object({ period: z.enum(['upcoming', 'past']), ...paging }),
    output: pageOf(eventSummary),
  }),
  createEvent: endpoint({
    method: 'POST',
    path: '/events',
    summary: 'Publish an event',
    access: 'editor',
    input: eventFields.extend({ id }),
    output: eventDetail,
  }),
  updateEvent: endpoint({
    method: 'PUT',
    path: '/events/:eventId',
    summary: 'Edit an event. Ticket holders are notified of a new time or venue',
    access: 'editor',
    input: eventFields.extend({ eventId: id }),
    output: eventDetail,
  }),
  cancelEvent: endpoint({
    method: 'POST',
    path: '/events/:eventId/cancellation',
    summary: 'Cancel an event and refund every ticket',
    access: 'editor',
    input: z.object({ eventId: id }),
    output: noContent,
  }),
};

export const eventsContract = {
  endpoints: events,
  errors: {
    event_start_in_past: 400,
    event_venue_unavailable: 400,
    event_cancelled: 409,
    event_move_too_late: 409,
    capacity_below_seats_taken: 409,
  },
  events: {
    /** Sent on every ticket state change, also when the counts stay the same. */
    eventSeatsChanged: seatCounts.extend({ eventId: id, seatsVersion: z.int(), waitlistCount: z.int() }),
    eventChanged: z.object({ eventId: id }),
  },
} satisfies FeatureContract;
