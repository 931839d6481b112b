import { z } from 'zod';
import { endpoint, type FeatureContract } from './core/endpoint.ts';
import { type Bilingual, bilingual, id, idsOf, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { cityId } from './geo.ts';
import { photo } from './media.ts';
import { venueSummary } from './venues.ts';

export const eventKindLabels = {
  treat: { en: 'Treat', zh: '请客福利' },
  connect: { en: 'Connect', zh: '交友聚会' },
  other: { en: 'Other', zh: '其他' },
} satisfies Record<string, Bilingual>;
const eventKind = idsOf(eventKindLabels);
export type EventKind = z.infer<typeof eventKind>;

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

export const events = {
  listUpcoming: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'The upcoming events of a city, soonest first',
    access: 'member',
    input: z.object({ cityId, kind: eventKind.optional(), ...paging }),
    output: pageOf(eventSummary),
  }),
};

export const eventsContract = { endpoints: events, errors: {}, events: {} } satisfies FeatureContract;
