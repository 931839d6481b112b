import { reviews } from '@expat/contract/reviews';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { deleteReview } from './delete-review.ts';
import { selectMemberReviews, selectOwnReview, selectVenueReviews } from './list-reviews.ts';
import { saveReview } from './save-review.ts';

export const reviewsFeature: Feature = {
  routes: [
    action(reviews.saveReview, saveReview),
    action(reviews.deleteReview, deleteReview),
    read(reviews.getOwnReview, selectOwnReview),
    read(reviews.listByVenue, selectVenueReviews),
    read(reviews.listByMember, selectMemberReviews),
  ],
};
