export { reviewsFeature } from './routes.ts';
