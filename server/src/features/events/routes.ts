import { events } from '@expat/contract/events';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { createEvent } from './create-event.ts';
import { selectEventDetail } from './event-detail.ts';
import { selectManagedEvents, selectUpcomingEvents } from './list-events.ts';

// Updating and cancelling an event change its tickets, so the tickets feature has those two routes.
export const eventsFeature: Feature = {
  routes: [
    read(events.listUpcoming, selectUpcomingEvents),
    read(events.getEvent, selectEventDetail),
    read(events.listManaged, selectManagedEvents),
    action(events.createEvent, createEvent),
  ],
};
