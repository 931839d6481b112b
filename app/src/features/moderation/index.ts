export { moderationFeature } from './feature';
export { ModerationRow } from './ModerationRow';
