import { events } from '@expat/contract/events';
import type { Feature } from '../../platform/feature.ts';
import { read } from '../../platform/http/route.ts';
import { selectUpcomingEvents } from './list-events.ts';

export const eventsFeature: Feature = { routes: [read(events.listUpcoming, selectUpcomingEvents)] };
