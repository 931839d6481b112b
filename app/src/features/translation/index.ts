export { translationFeature } from './feature';
