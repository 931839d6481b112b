export { guidesFeature } from './routes.ts';
