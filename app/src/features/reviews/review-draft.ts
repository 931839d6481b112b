import { discover } from '@expat/contract/discover';
import { members } from '@expat/contract/members';
import { points } from '@expat/contract/points';
import { reviews } from '@expat/contract/reviews';
import { search } from '@expat/contract/search';
import { venues } from '@expat/contract/venues';
import { type DraftKind, isLocal } from '../../data';
import { parseSpend, type ReviewForm } from './review-form';

/** A review draft's slot is the venue id. */
export const reviewDraftKind: DraftKind<ReviewForm> = {
  name: 'review',
  label: { en: 'Review', zh: '点评' },
  sentText: { en: 'Your review was sent', zh: '点评已发布' },
  summarise: ({ venueName, body }) => [venueName, body].filter(Boolean).join(' · '),
  attachments: ({ photos }) => photos.filter(isLocal),
  send: (api, { id, slot, content: { rating, body, lang, photos, tags, spend } }) =>
    api.call(reviews.saveReview, {
      id,
      venueId: slot,
      rating,
      body,
      lang,
      tags,
      photoIds: photos.map((photo) => photo.id),
      spendFen: parseSpend(spend),
    }),
  refreshes: [
    reviews.getOwnReview,
    reviews.listByVenue,
    reviews.listByMember,
    discover.getVenuePage,
    discover.getCityPage,
    members.getMember,
    points.getLeaderboard,
    search.findVenues,
    venues.listSaved,
  ],
  openComposer: (navigation, { id, slot }) =>
    navigation.navigate('ReviewEditor', { venueId: slot, draftId: id }),
};
