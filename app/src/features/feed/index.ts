export { feedFeature } from './feature';
