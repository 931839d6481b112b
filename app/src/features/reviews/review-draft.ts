import { discover } from '@expat/contract/discover';
import { reviews } from '@expat/contract/reviews';
import { type DraftKind, isLocal } from '../../data';
import { parseSpend, type ReviewForm } from './review-form';

/** A review draft's slot is the venue id. */
export const reviewDraftKind: DraftKind<ReviewForm> = {
  name: 'review',
  label: { en: 'Review', zh: '点评' },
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
  ],
  openComposer: (navigation, { id, slot }) =>
    navigation.navigate('ReviewEditor', { venueId: slot, draftId: id }),
};
