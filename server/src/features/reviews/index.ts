export { anonymiseMemberReviews } from './anonymise-reviews.ts';
export { setReviewHidden } from './hide-review.ts';
export { selectMemberReviews, selectReviewPage } from './list-reviews.ts';
export { moveReviewsToVenue } from './move-reviews.ts';
export { isRequestedVenue } from './readable-venue.ts';
export { reviewsFeature } from './routes.ts';
export { refreshReviewStats } from './venue-stats.ts';
