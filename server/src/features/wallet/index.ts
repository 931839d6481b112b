export { walletFeature } from './routes.ts';
