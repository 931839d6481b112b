export { reviewsFeature } from './feature';
export { LanguageFilter } from './LanguageFilter';
export { RatingSummary } from './RatingSummary';
export { reviewDraftKind } from './review-draft';
export { ReviewCard } from './ReviewCard';
