export { deleteExpertLists, moveGuideEntriesToVenue, setGuideHidden } from './lifecycle.ts';
export { selectGuideSummaries } from './queries.ts';
export { guidesFeature } from './routes.ts';
