import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { line } from './core/text.ts';
import { eventRules, eventSummary, ticketStatus } from './events.ts';
import { venueAddress } from './maps.ts';
import { memberSummary } from './profiles.ts';

const ticket = ticketStatus.extend({
  /** Present while the ticket is `paid` or `checkedIn`. */
  admission: z.object({ qrContent: z.string(), shortCode: z.string() }).nullable(),
  checkedInAt: instant.nullable(),
  event: eventSummary,
  address: venueAddress,
});
export type Ticket = z.infer<typeof ticket>;

/** The last instant at which a ticket can be cancelled: the refund cutoff, or the start for a free ticket. */
export function getCancelDeadline(startsAt: Date, priceFen: number): Date {
  const cutoffHours = priceFen > 0 ? eventRules.refundCutoffHours : 0;
  return new Date(startsAt.getTime() - cutoffHours * 3_600_000);
}

/** Crockford's Base32, which omits the letters that look like digits. */
export const shortCodeFormat = { alphabet: '0123456789ABCDEFGHJKMNPQRSTVWXYZ', length: 6 } as const;
const shortCodePattern = new RegExp(`^[${shortCodeFormat.alphabet}]{${shortCodeFormat.length}}$`);

/** Accepts a short code in any case or width, with separators, and with O, I or L typed for 0 or 1. */
export function parseShortCode(typedCode: string): string | undefined {
  const code = typedCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-–—]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return shortCodePattern.test(code) ? code : undefined;
}

const guest = z.object({
  ticketId: id,
  /** Null once the holder has deleted their account. */
  member: memberSummary.nullable(),
  shortCode: z.string(),
  isComplimentary: z.boolean(),
  checkedInAt: instant.nullable(),
});
export type Guest = z.infer<typeof guest>;

const checkInResult = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.enum(['valid', 'alreadyUsed', 'refunded', 'cancelled', 'unpaid']), guest }),
  z.object({ outcome: z.literal('wrongEvent'), event: eventSummary }),
  z.object({ outcome: z.literal('unknown') }),
]);
export type CheckInResult = z.infer<typeof checkInResult>;

/** The numeric capacity of the largest QR code, so that scanning any QR code gives a result. */
const maxScannedLength = 7089;
const searchText = line({ max: 254 });

export const tickets = {
  joinEvent: endpoint({
    method: 'POST',
    path: '/events/:eventId/tickets',
    summary:
      'Get a free ticket or hold a seat for payment. Returns the caller’s existing ticket, and accepts a waitlist offer',
    access: 'member',
    input: z.object({ eventId: id, id }),
    output: ticket,
  }),
  getTicket: endpoint({
    method: 'GET',
    path: '/tickets/:ticketId',
    summary: 'One of the caller’s tickets',
    access: 'member',
    input: z.object({ ticketId: id }),
    output: ticket,
  }),
  listUpcoming: endpoint({
    method: 'GET',
    path: '/tickets',
    summary: 'The caller’s tickets, holds and waitlists for events that have not ended, soonest first',
    access: 'member',
    input: noInput,
    output: z.object({ tickets: z.array(ticket), waitlistedEvents: z.array(eventSummary) }),
  }),
  listHistory: endpoint({
    method: 'GET',
    path: '/ticket-history',
    summary: 'The caller’s refunded tickets and those for events that have ended, newest first',
    access: 'member',
    input: z.object(paging),
    output: pageOf(ticket),
  }),
  cancelTicket: endpoint({
    method: 'POST',
    path: '/tickets/:ticketId/cancellation',
    summary: 'Release a hold or a free ticket, or refund a paid one',
    access: 'member',
    input: z.object({ ticketId: id }),
    output: ticket,
  }),
  joinWaitlist: endpoint({
    method: 'PUT',
    path: '/events/:eventId/waitlist',
    summary: 'Join the waitlist of a full event',
    access: 'member',
    input: z.object({ eventId: id }),
    output: noContent,
  }),
  leaveWaitlist: endpoint({
    method: 'DELETE',
    path: '/events/:eventId/waitlist',
    summary: 'Leave an event’s waitlist',
    access: 'member',
    input: z.object({ eventId: id }),
    output: noContent,
  }),
  listGuests: endpoint({
    method: 'GET',
    path: '/events/:eventId/guests',
    summary: 'An event’s ticket holders, filtered by name or short code, with the check-in count',
    access: 'editor',
    input: z.object({ eventId: id, search: searchText.default(''), ...paging }),
    output: pageOf(guest).extend({ event: eventSummary, guestCount: z.int(), checkedInCount: z.int() }),
  }),
  checkIn: endpoint({
    method: 'POST',
    path: '/events/:eventId/check-ins',
    summary: 'Check a guest in by the content of their QR code or by their short code',
    access: 'editor',
    input: z.object({ eventId: id, code: line({ min: 1, max: maxScannedLength }) }),
    output: checkInResult,
  }),
  undoCheckIn: endpoint({
    method: 'DELETE',
    path: '/tickets/:ticketId/check-in',
    summary: 'Undo a check-in and revoke its points',
    access: 'editor',
    input: z.object({ ticketId: id }),
    output: noContent,
  }),
  grantTicket: endpoint({
    method: 'POST',
    path: '/events/:eventId/complimentary-tickets',
    summary: 'Give a member a free ticket. It replaces an unpaid hold',
    access: 'editor',
    input: z.object({ eventId: id, id, memberId: id }),
    output: guest,
  }),
};

export const ticketsContract = {
  endpoints: tickets,
  errors: {
    event_full: 409,
    event_started: 409,
    seats_available: 409,
    ticket_exists: 409,
    ticket_used: 409,
    refund_deadline_passed: 409,
  },
  events: {
    /** Sent to a member when their ticket, or its event, changes. */
    ticketChanged: z.object({ eventId: id }),
  },
} satisfies FeatureContract;
