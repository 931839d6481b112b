import { parseYuan } from '@expat/contract/core/money';
import { type EventDetail, eventFields } from '@expat/contract/events';
import { venueSummary } from '@expat/contract/venues';
import { DateTime } from 'luxon';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formPhoto, useServices } from '../../../data';
import { useSchemaForm } from '../../../ui';
import { useCity } from '../../geo';

const { title, description, kind, startsAt, priceFen, capacity } = eventFields.shape;

const formSchema = z.object({
  title,
  description,
  kind,
  startsAt,
  timeZone: z.string(),
  venue: venueSummary.nullable().pipe(venueSummary),
  priceFen: z.string().transform(parseYuan).pipe(priceFen),
  capacity: z
    .string()
    .transform((typedCount) => Number(typedCount.normalize('NFKC').replace(/,(?=\d{3})/g, '')))
    .pipe(capacity),
  covers: z.array(formPhoto),
});

export type EventFormInput = z.input<typeof formSchema>;
export type EventFormOutput = z.output<typeof formSchema>;
export type EventForm = UseFormReturn<EventFormInput, unknown, EventFormOutput>;

function getNewEventValues(nowMs: number, timeZone: string): EventFormInput {
  const nextWeek = DateTime.fromMillis(nowMs, { zone: timeZone }).plus({ weeks: 1 });
  return {
    title: { en: '', zh: '' },
    description: { en: '', zh: '' },
    kind: 'connect',
    startsAt: nextWeek.set({ hour: 19 }).startOf('hour').toJSDate().toISOString(),
    timeZone,
    venue: null,
    priceFen: '0',
    capacity: '20',
    covers: [],
  };
}

function getEventValues(event: EventDetail): EventFormInput {
  return {
    title: event.title,
    description: event.description,
    kind: event.kind,
    startsAt: event.startsAt,
    timeZone: event.timeZone,
    venue: event.venue,
    priceFen: String(event.priceFen / 100),
    capacity: String(event.capacity),
    covers: event.cover ? [event.cover] : [],
  };
}

export function useEventForm(event: EventDetail | undefined): EventForm {
  const { connection } = useServices();
  const timeZone = useCity().city?.timeZone ?? DateTime.local().zoneName;
  return useSchemaForm(
    formSchema,
    event ? getEventValues(event) : getNewEventValues(connection.now(), timeZone),
  );
}
