export { moderationFeature } from './feature';
