export { meetupsFeature } from './routes.ts';
