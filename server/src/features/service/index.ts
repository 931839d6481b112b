export { serviceFeature } from './routes.ts';
