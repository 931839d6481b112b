export { safetyFeature } from './routes.ts';
