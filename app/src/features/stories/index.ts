export { storiesFeature } from './feature';
export { LatestStories } from './LatestStories';
export { StoryCard } from './StoryCard';
export { StoryGrid } from './StoryGrid';
export { StoryRow } from './StoryRow';
export { storyDraftKind } from './story-draft';
