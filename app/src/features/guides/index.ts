export { guidesFeature } from './feature';
