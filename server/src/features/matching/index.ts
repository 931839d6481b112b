export { matchingFeature } from './routes.ts';
