export { meetupsFeature } from './feature';
