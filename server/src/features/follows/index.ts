export { followsFeature } from './routes.ts';
