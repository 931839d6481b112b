import type { ErrorCode } from '@expat/contract/api';
import { type EventDetail, events } from '@expat/contract/events';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { isLocal, newId, toFailure, uploadAll, useServices } from '../../../data';
import { useErrorText } from '../../../i18n';
import { toast } from '../../../ui';
import { eventQueries } from '../event-queries';
import type { EventForm, EventFormInput, EventFormOutput } from './use-event-form';

const fieldByErrorCode: Partial<Record<string, keyof EventFormInput>> = {
  event_start_in_past: 'startsAt',
  event_move_too_late: 'startsAt',
  event_venue_unavailable: 'venue',
  capacity_below_seats_taken: 'capacity',
} satisfies Partial<Record<ErrorCode, keyof EventFormInput>>;

interface SaveEvent {
  saveEvent: (values: EventFormOutput) => void;
  isSaving: boolean;
  /** From 0 to 1 while the cover uploads. */
  uploadProgress: number | undefined;
}

/** Uploads the cover, then updates `eventId` or, without one, creates an event. */
export function useSaveEvent(
  form: EventForm,
  eventId: string | undefined,
  onSaved: (event: EventDetail) => void,
): SaveEvent {
  const { api, cache } = useServices();
  const errorText = useErrorText();
  const [newEventId] = useState(newId);
  const [uploadProgress, setUploadProgress] = useState<number>();

  const { mutate, isPending } = useMutation({
    async mutationFn({
      title,
      description,
      kind,
      startsAt,
      priceFen,
      capacity,
      venue,
      covers,
    }: EventFormOutput) {
      await uploadAll(api, covers.filter(isLocal), setUploadProgress);
      const coverId = covers[0]?.id ?? null;
      const fields = { title, description, kind, startsAt, priceFen, capacity, venueId: venue.id, coverId };
      return eventId
        ? api.call(events.updateEvent, { eventId, ...fields })
        : api.call(events.createEvent, { id: newEventId, ...fields });
    },
    onSuccess(event) {
      cache.set(events.getEvent, { eventId: event.id }, event);
      cache.refresh(...eventQueries);
      onSaved(event);
    },
    onError(error) {
      const field = fieldByErrorCode[toFailure(error).code];
      if (field) form.setError(field, { message: errorText(error) });
      toast.error(errorText(error));
    },
    onSettled: () => setUploadProgress(undefined),
  });
  return { saveEvent: mutate, isSaving: isPending, uploadProgress };
}
