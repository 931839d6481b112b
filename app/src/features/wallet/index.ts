export { walletFeature } from './feature';
