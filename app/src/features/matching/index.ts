export { matchingFeature } from './feature';
