import { accountsFeature } from '../features/accounts';
import { chatFeature } from '../features/chat';
import { curationFeature } from '../features/curation';
import { discoverFeature } from '../features/discover';
import { draftsFeature } from '../features/drafts';
import { eventsFeature } from '../features/events';
import { feedFeature } from '../features/feed';
import { followsFeature } from '../features/follows';
import { geoFeature } from '../features/geo';
import { guidesFeature } from '../features/guides';
import { mapsFeature } from '../features/maps';
import { matchingFeature } from '../features/matching';
import { mediaFeature } from '../features/media';
import { meetupsFeature } from '../features/meetups';
import { membersFeature } from '../features/members';
import { moderationFeature } from '../features/moderation';
import { notificationsFeature } from '../features/notifications';
import { paymentsFeature } from '../features/payments';
import { pointsFeature } from '../features/points';
import { privacyFeature } from '../features/privacy';
import { profilesFeature } from '../features/profiles';
import { reviewsFeature } from '../features/reviews';
import { safetyFeature } from '../features/safety';
import { searchFeature } from '../features/search';
import { settingsFeature } from '../features/settings';
import { storiesFeature } from '../features/stories';
import { ticketsFeature } from '../features/tickets';
import { translationFeature } from '../features/translation';
import { venuesFeature } from '../features/venues';
import { walletFeature } from '../features/wallet';
import type { AppFeature } from '../navigation';

export const features: AppFeature[] = [
  accountsFeature,
  chatFeature,
  curationFeature,
  discoverFeature,
  draftsFeature,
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
  paymentsFeature,
  pointsFeature,
  privacyFeature,
  profilesFeature,
  reviewsFeature,
  safetyFeature,
  searchFeature,
  settingsFeature,
  storiesFeature,
  ticketsFeature,
  translationFeature,
  venuesFeature,
  walletFeature,
];
