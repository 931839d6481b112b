export { venuesFeature } from './feature';
