export { selectMemberStories } from './queries.ts';
export { storiesFeature } from './routes.ts';
export { buildStorySummaryJson } from './story-json.ts';
export { addStoryTip, setStoryHidden } from './story-state.ts';
export { moveStoriesToVenue } from './venue-tags.ts';
