export { venuesFeature } from './routes.ts';
export { venueSummaryJson } from './venue-json.ts';
