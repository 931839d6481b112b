import { randomUUID } from 'node:crypto';
import { reviews } from '@expat/contract/reviews';
import { setReviewHidden } from '../../server/src/features/reviews/index.ts';
import { runTransaction } from '../../server/src/platform/transaction.ts';

/** Saves a review through the API and returns it. `overrides` are fields of the request. */
export function createTestReview(member, venue, overrides = {}) {
  return member.call(reviews.saveReview, {
    id: randomUUID(),
    venueId: venue.id,
    rating: 4,
    body: 'Friendly staff and a short, well-priced menu.',
    lang: 'en',
    ...overrides,
  });
}

export function hideTestReview(world, review, isHidden = true) {
  return runTransaction(world.ctx, (ctx, tx) => setReviewHidden(ctx, tx, review.id, isHidden));
}
