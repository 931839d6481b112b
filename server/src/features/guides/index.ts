export { deleteExpertLists, moveGuideEntriesToVenue, setGuideHidden } from './lifecycle.ts';
export { guidesFeature } from './routes.ts';
