export { pointsFeature } from './routes.ts';
