export { venuesFeature } from './routes.ts';
export { setVenueHidden } from './set-venue-hidden.ts';
export { venueSummaryJson } from './venue-json.ts';
export { buildVenueRow } from './venue-row.ts';
