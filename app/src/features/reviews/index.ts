export { reviewsFeature } from './feature';
