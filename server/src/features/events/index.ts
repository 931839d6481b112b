export { buildEventSummaryJson } from './event-json.ts';
export { moveEventsToVenue } from './move-events.ts';
export { eventsFeature } from './routes.ts';
export { isSeatOccupied, selectSeatCounts } from './seat-counts.ts';
