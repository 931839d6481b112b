export { translationFeature } from './routes.ts';
