export { storiesFeature } from './routes.ts';
