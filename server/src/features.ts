import { accountsFeature } from './features/accounts/index.ts';
import { chatFeature } from './features/chat/index.ts';
import { curationFeature } from './features/curation/index.ts';
import { discoverFeature } from './features/discover/index.ts';
import { eventsFeature } from './features/events/index.ts';
import { feedFeature } from './features/feed/index.ts';
import { followsFeature } from './features/follows/index.ts';
import { geoFeature } from './features/geo/index.ts';
import { guidesFeature } from './features/guides/index.ts';
import { mapsFeature } from './features/maps/index.ts';
import { matchingFeature } from './features/matching/index.ts';
import { mediaFeature } from './features/media/index.ts';
import { meetupsFeature } from './features/meetups/index.ts';
import { membersFeature } from './features/members/index.ts';
import { moderationFeature } from './features/moderation/index.ts';
import { notificationsFeature } from './features/notifications/index.ts';
import { createPaymentsFeature } from './features/payments/index.ts';
import { pointsFeature } from './features/points/index.ts';
import { privacyFeature } from './features/privacy/index.ts';
import { profilesFeature } from './features/profiles/index.ts';
import { reviewsFeature } from './features/reviews/index.ts';
import { safetyFeature } from './features/safety/index.ts';
import { searchFeature } from './features/search/index.ts';
import { serviceFeature } from './features/service/index.ts';
import { storiesFeature } from './features/stories/index.ts';
import { ticketPaymentHandler, ticketsFeature } from './features/tickets/index.ts';
import { translationFeature } from './features/translation/index.ts';
import { trendingFeature } from './features/trending/index.ts';
import { venuesFeature } from './features/venues/index.ts';
import { tipPaymentHandler, walletFeature } from './features/wallet/index.ts';
import type { Feature } from './platform/feature.ts';

export const features: Feature[] = [
  accountsFeature,
  chatFeature,
  curationFeature,
  discoverFeature,
  eventsFeature,
  feedFeature,
  followsFeature,
  geoFeature,
  guidesFeature,
  mapsFeature,
  matchingFeature,
  mediaFeature,
  meetupsFeature,
  membersFeature,
  moderationFeature,
  notificationsFeature,
  createPaymentsFeature({ ticket: ticketPaymentHandler, tip: tipPaymentHandler }),
  pointsFeature,
  privacyFeature,
  profilesFeature,
  reviewsFeature,
  safetyFeature,
  searchFeature,
  serviceFeature,
  storiesFeature,
  ticketsFeature,
  translationFeature,
  trendingFeature,
  venuesFeature,
  walletFeature,
];
