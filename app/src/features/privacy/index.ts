export { privacyFeature } from './feature';
