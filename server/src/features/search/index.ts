export { searchFeature } from './routes.ts';
