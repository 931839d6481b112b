export { geoFeature } from './feature';
