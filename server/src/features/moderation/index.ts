export { moderationFeature } from './routes.ts';
