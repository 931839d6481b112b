export { notificationsFeature } from './routes.ts';
