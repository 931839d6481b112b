import { type EventDetail, events } from '@expat/contract/events';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useAction, useApiQuery } from '../../../data';
import { useCommonStrings } from '../../../i18n';
import { type ScreenProps, useNavigation } from '../../../navigation';
import { Button, Loaded, ProgressBar, Screen, Scroll, toast, useConfirmLeave, useDialogs } from '../../../ui';
import { eventQueries } from '../event-queries';
import { useStrings } from '../strings';
import { EventFormFields } from './EventFormFields';
import { useEventForm } from './use-event-form';
import { useSaveEvent } from './use-save-event';

function CancelEventButton({
  eventId,
  onCancelled,
}: {
  eventId: string;
  onCancelled: () => void;
}): ReactNode {
  const t = useStrings();
  const { confirm } = useDialogs();
  const cancelEvent = useAction(events.cancelEvent, { refreshes: eventQueries, onSuccess: onCancelled });

  function confirmCancellation(): void {
    confirm({
      title: t('cancelEventQuestion'),
      message: t('cancelEventWarning'),
      confirmLabel: t('cancelEvent'),
      cancelLabel: t('keepEvent'),
      onConfirm: () => cancelEvent.run({ eventId }),
    });
  }

  return (
    <Button
      label={t('cancelEvent')}
      icon={CalendarX}
      variant="secondary"
      tone="brand"
      isCompact
      isBusy={cancelEvent.isRunning}
      onPress={confirmCancellation}
    />
  );
}

function EventEditor({ event }: { event?: EventDetail }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const form = useEventForm(event);
  const allowLeave = useConfirmLeave(form.formState.isDirty);

  function closeEditor(message: string, eventId: string): void {
    toast.success(message);
    allowLeave();
    navigation.popTo('Event', { eventId });
  }

  const { saveEvent, isSaving, uploadProgress } = useSaveEvent(form, event?.id, ({ id }) =>
    closeEditor(event ? common('changesSaved') : t('published'), id),
  );
  const submitForm = form.handleSubmit(
    (values) => saveEvent(values),
    () => toast.error(common('checkFields')),
  );

  const footer = (
    <>
      {uploadProgress !== undefined && <ProgressBar label={common('uploading')} fraction={uploadProgress} />}
      <Button
        label={event ? common('save') : t('publish')}
        isBusy={isSaving}
        onPress={() => void submitForm()}
      />
    </>
  );
  return (
    <Screen title={t(event ? 'editEvent' : 'newEvent')} footer={footer}>
      <Scroll>
        <EventFormFields form={form} hasGuests={Boolean(event?.seatsTaken)} />
        {event && (
          <CancelEventButton
            eventId={event.id}
            onCancelled={() => closeEditor(t('eventCancelled'), event.id)}
          />
        )}
      </Scroll>
    </Screen>
  );
}

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactNode {
  const t = useStrings();
  const eventId = route.params?.eventId;
  const query = useApiQuery(events.getEvent, eventId ? { eventId } : null, { offline: true });
  if (!eventId || query.data) return <EventEditor event={query.data} />;

  return (
    <Screen title={t('editEvent')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
