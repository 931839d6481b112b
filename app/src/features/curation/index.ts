export { curationFeature } from './feature';
