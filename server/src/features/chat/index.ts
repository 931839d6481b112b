export { chatFeature } from './routes.ts';
