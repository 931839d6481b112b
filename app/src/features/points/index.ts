export { pointsFeature } from './feature';
