import { type EventDetail, events, getEventTopic } from '@expat/contract/events';
import { useState } from 'react';
import type { EventData } from '@expat/contract/api';
import { type Loadable, useApiQuery, useServices, useSocketEvent, useTopic } from '../../data';

/** An event whose seat counts follow the socket. Responses and frames can cross, so the higher version wins. */
export function useLiveEvent(eventId: string): Loadable<EventDetail> {
  const { cache } = useServices();
  const query = useApiQuery(events.getEvent, { eventId }, { offline: true });
  const [latestCounts, setLatestCounts] = useState<EventData<'eventSeatsChanged'>>();

  useTopic(getEventTopic(eventId), () => cache.refresh(events.getEvent));
  useSocketEvent('eventChanged', (change) => {
    if (change.eventId === eventId) cache.refresh(events.getEvent, events.listUpcoming);
  });
  useSocketEvent('eventSeatsChanged', (counts) => {
    if (counts.eventId !== eventId) return;
    setLatestCounts((previous) =>
      previous && previous.seatsVersion > counts.seatsVersion ? previous : counts,
    );

    const { capacity, seatsTaken, seatsLeft } = counts;
    cache.updatePages(events.listUpcoming, (items) =>
      items.map((item) => (item.id === eventId ? { ...item, capacity, seatsTaken, seatsLeft } : item)),
    );
    // An offer to a member ahead moves the caller up the waitlist.
    if (query.data?.waitlistPosition) cache.refresh(events.getEvent);
  });

  if (!query.data || !latestCounts || latestCounts.seatsVersion <= query.data.seatsVersion) return query;
  return { ...query, data: { ...query.data, ...latestCounts } };
}
