import { z } from 'zod';
import { endpoint, type FeatureContract } from './core/endpoint.ts';
import { id, locale } from './core/fields.ts';
import { pageOf } from './core/paging.ts';
import { eventSummary } from './events.ts';
import { cityId } from './geo.ts';
import { guideSummary } from './guides.ts';
import { venueAddress } from './maps.ts';
import { photo } from './media.ts';
import { partnerLink } from './partner-links.ts';
import { review, reviewStats } from './reviews.ts';
import { storySummary } from './stories.ts';
import { venueSummary } from './venues.ts';

const cityPage = z.object({
  trendingVenues: z.array(venueSummary),
  /** The most-reviewed venues that are not trending, including venues without reviews. */
  otherVenues: z.array(venueSummary),
  events: z.array(eventSummary),
  lists: z.array(guideSummary),
  guides: z.array(guideSummary),
  /** Stories that tag the city's venues, followed by the latest from anywhere. */
  stories: z.array(storySummary),
});
export type CityPage = z.infer<typeof cityPage>;

const venuePage = z.object({
  venue: venueSummary,
  address: venueAddress,
  hours: z.string().nullable(),
  partnerLinks: z.array(partnerLink),
  /** A hidden venue is returned only to editors and to the member who added it. */
  status: z.enum(['visible', 'hidden', 'closed']),
  provenance: z.enum(['verified', 'community', 'imported']),
  /** Null until the venue has been reviewed. */
  stats: reviewStats.nullable(),
  gallery: z.array(photo),
  hasOwnReview: z.boolean(),
  /** The start of `reviews.listByVenue` for the same `lang`. */
  reviews: pageOf(review),
  events: z.array(eventSummary),
  guides: z.array(guideSummary),
  stories: z.array(storySummary),
});
export type VenuePage = z.infer<typeof venuePage>;

export const discover = {
  getCityPage: endpoint({
    method: 'GET',
    path: '/discover',
    summary: "A city's trending venues, events, lists, guides and stories",
    access: 'member',
    input: z.object({ cityId }),
    output: cityPage,
  }),
  getVenuePage: endpoint({
    method: 'GET',
    path: '/venues/:venueId',
    summary: "Everything on a venue's page. The id of a merged venue returns the venue that replaced it",
    access: 'member',
    input: z.object({ venueId: id, lang: locale.optional() }),
    output: venuePage,
  }),
};

export const discoverContract = { endpoints: discover, errors: {}, events: {} } satisfies FeatureContract;
