export { feedFeature } from './feature';
export { PostCard } from './PostCard';
