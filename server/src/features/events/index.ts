export { editEvent } from './edit-event.ts';
export { selectEventDetail } from './event-detail.ts';
export { buildEventSummaryJson, buildTicketStatusFields } from './event-json.ts';
export { addDuration, getEndedCutoff } from './event-times.ts';
export { type EventRow, lockEvent } from './lock-event.ts';
export { moveEventsToVenue } from './move-events.ts';
export { eventsFeature } from './routes.ts';
export { isSeatOccupied, selectSeatCounts } from './seat-counts.ts';
