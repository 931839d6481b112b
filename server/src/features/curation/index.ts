export { curationFeature } from './routes.ts';
