export { eventsFeature } from './routes.ts';
