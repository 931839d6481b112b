export { followsFeature } from './feature';
