export { safetyFeature } from './feature';
