export { discoverFeature } from './feature';
