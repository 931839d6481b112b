export { feedFeature } from './routes.ts';
