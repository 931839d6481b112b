export { memberSummaryJson } from './member-json.ts';
export { profilesFeature } from './routes.ts';
