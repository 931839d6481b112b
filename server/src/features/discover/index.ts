export { discoverFeature } from './routes.ts';
