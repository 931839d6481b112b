import type { z } from 'zod';
import { accountsContract } from './accounts.ts';
import { chatContract } from './chat.ts';
import { curationContract } from './curation.ts';
import { discoverContract } from './discover.ts';
import { eventsContract } from './events.ts';
import { feedContract } from './feed.ts';
import { followsContract } from './follows.ts';
import { geoContract } from './geo.ts';
import { guidesContract } from './guides.ts';
import { mapsContract } from './maps.ts';
import { matchingContract } from './matching.ts';
import { mediaContract } from './media.ts';
import { meetupsContract } from './meetups.ts';
import { membersContract } from './members.ts';
import { moderationContract } from './moderation.ts';
import { notificationsContract } from './notifications.ts';
import { paymentsContract } from './payments.ts';
import { pointsContract } from './points.ts';
import { privacyContract } from './privacy.ts';
import { profilesContract } from './profiles.ts';
import { reviewsContract } from './reviews.ts';
import { safetyContract } from './safety.ts';
import { searchContract } from './search.ts';
import { serviceContract } from './service.ts';
import { storiesContract } from './stories.ts';
import { ticketsContract } from './tickets.ts';
import { translationContract } from './translation.ts';
import { venuesContract } from './venues.ts';
import { walletContract } from './wallet.ts';
import type { FeatureContract } from './core/endpoint.ts';
import { commonErrors } from './core/errors.ts';
import { connectionEvents } from './core/socket.ts';

const contracts = {
  accounts: accountsContract,
  chat: chatContract,
  curation: curationContract,
  discover: discoverContract,
  events: eventsContract,
  feed: feedContract,
  follows: followsContract,
  geo: geoContract,
  guides: guidesContract,
  maps: mapsContract,
  matching: matchingContract,
  media: mediaContract,
  meetups: meetupsContract,
  members: membersContract,
  moderation: moderationContract,
  notifications: notificationsContract,
  payments: paymentsContract,
  points: pointsContract,
  privacy: privacyContract,
  profiles: profilesContract,
  reviews: reviewsContract,
  safety: safetyContract,
  search: searchContract,
  service: serviceContract,
  stories: storiesContract,
  tickets: ticketsContract,
  translation: translationContract,
  venues: venuesContract,
  wallet: walletContract,
};

type Intersection<Union> = (Union extends unknown ? (part: Union) => void : never) extends (
  whole: infer Whole,
) => void
  ? Whole
  : never;
type Merged<Part extends 'errors' | 'events'> = Intersection<
  (typeof contracts)[keyof typeof contracts][Part]
>;

function merged<Part extends 'errors' | 'events'>(part: Part): Merged<Part> {
  return Object.assign({}, ...Object.values(contracts).map((contract) => contract[part])) as Merged<Part>;
}

/** Every endpoint, under a name such as `accounts.signIn`. */
export const endpoints = Object.entries<FeatureContract>(contracts).flatMap(([feature, contract]) =>
  Object.entries(contract.endpoints).map(([key, endpoint]) => ({
    feature,
    name: `${feature}.${key}`,
    endpoint,
  })),
);

export const errorStatuses = { ...commonErrors, ...merged('errors') };
export type ErrorCode = keyof typeof errorStatuses;

/** A socket frame from the server is `{ type, data }`. */
export const eventSchemas = { ...connectionEvents, ...merged('events') };
export type EventType = keyof typeof eventSchemas;
export type EventData<Type extends EventType> = z.output<(typeof eventSchemas)[Type]>;
