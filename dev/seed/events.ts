import { randomUUID } from 'node:crypto';
import { type EventFields, events } from '@expat/contract/events';
import { tickets } from '@expat/contract/tickets';
import { venues } from '@expat/contract/venues';
import { DateTime, Duration } from 'luxon';
import type { CastName } from './cast.ts';
import eventData from './data/events.json' with { type: 'json' };
import { type DemoVenueKey, demoVenues } from './demo-venues.ts';
import type { Demo } from './demo.ts';
import { type SceneName, uploadSceneImage } from './illustrations/index.ts';
import { payDemoOrder } from './payments.ts';

interface DemoEvent extends Omit<EventFields, 'venueId' | 'startsAt' | 'coverId'> {
  id: string;
  venue: DemoVenueKey;
  scene: SceneName;
  /** Days from the next time that the venue's clock shows `time`. So 0 is within 24 hours, and -1 is past. */
  day: number;
  time: string;
  guests: CastName[];
  waitlist?: CastName[];
}

/** The id of each demo event. */
export const demoEvents = Object.fromEntries(
  Object.entries(eventData).map(([key, { id }]) => [key, id]),
) as Record<keyof typeof eventData, string>;

function getStartTime({ day, time }: DemoEvent, zone: string): string {
  const now = DateTime.local({ zone });
  const today = now.startOf('day').plus(Duration.fromISOTime(time));
  // The margin keeps an event from starting while later parts of the demo still refer to it.
  const days = today > now.plus({ minutes: 10 }) ? day : day + 1;
  return today.plus({ days }).toJSDate().toISOString();
}

async function createDemoEvent(
  { members, environment }: Demo,
  event: DemoEvent,
  index: number,
): Promise<void> {
  const { id: eventId, title, description, kind, priceFen, capacity } = event;
  const editor = members.jun;
  const venue = await editor.call(venues.get, { venueId: demoVenues[event.venue].id });
  await editor.call(events.createEvent, {
    id: eventId,
    title,
    description,
    kind,
    priceFen,
    capacity,
    venueId: venue.id,
    startsAt: getStartTime(event, venue.city.timeZone),
    coverId: await uploadSceneImage(editor, event.scene, index),
  });

  for (const name of event.guests) {
    const ticket = await members[name].call(tickets.joinEvent, { eventId, id: randomUUID() });
    if (ticket.state === 'pending') await payDemoOrder(environment, members[name], ticket.id);
  }
  for (const name of event.waitlist ?? []) await members[name].call(tickets.joinWaitlist, { eventId });
}

async function checkInAllGuests({ members, environment }: Demo, eventId: string): Promise<void> {
  const { event, items: guests } = await members.jun.call(tickets.listGuests, { eventId });
  environment.clock.set(event.startsAt);
  for (const { shortCode } of guests) {
    environment.clock.advance({ minutes: -2 });
    await members.jun.call(tickets.checkIn, { eventId, code: shortCode });
  }
}

export async function seedEvents(demo: Demo): Promise<void> {
  demo.goBack({ days: 4 });
  const definitions = Object.values(eventData) as DemoEvent[];
  await Promise.all(definitions.map((event, index) => createDemoEvent(demo, event, index)));
  await checkInAllGuests(demo, demoEvents.lastNight);
}
