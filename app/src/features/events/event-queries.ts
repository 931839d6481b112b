import { discover } from '@expat/contract/discover';
import { events } from '@expat/contract/events';

/** The reads that show an event or its seat counts. */
export const eventQueries = [
  events.getEvent,
  events.listUpcoming,
  events.listManaged,
  discover.getCityPage,
  discover.getVenuePage,
];
