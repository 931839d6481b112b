export { paymentsFeature } from './routes.ts';
