export { paymentsFeature } from './feature';
