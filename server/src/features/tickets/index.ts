export { ticketsFeature } from './routes.ts';
