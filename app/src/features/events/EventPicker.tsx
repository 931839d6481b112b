import { events, type EventSummary } from '@expat/contract/events';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data';
import { useLocale } from '../../i18n';
import { Button, EmptyState, type FieldProps, PagedList, PickerField, Sheet } from '../../ui';
import { EventRow } from './EventRow';
import { useStrings } from './strings';

interface EventPickerSheetProps {
  cityId: number;
  onPick: (event: EventSummary) => void;
  onClose: () => void;
  footer?: ReactNode;
}

function EventPickerSheet({ cityId, onPick, onClose, footer }: EventPickerSheetProps): ReactNode {
  const t = useStrings();
  const query = usePagedQuery(events.listUpcoming, { cityId }, { offline: true });
  return (
    <Sheet title={t('chooseEvent')} isTall onClose={onClose} footer={footer}>
      <PagedList
        query={query}
        keyOf={(event) => event.id}
        renderItem={(event) => <EventRow event={event} onPress={() => onPick(event)} />}
        estimatedHeight={108}
        gap="xs"
        empty={<EmptyState icon={CalendarDays} title={t('noEvents')} />}
      />
    </Sheet>
  );
}

interface EventPickerFieldProps extends FieldProps {
  cityId: number;
  value: Pick<EventSummary, 'title'> | null;
  onChange: (event: EventSummary | null) => void;
}

export function EventPickerField({ cityId, value, onChange, ...field }: EventPickerFieldProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const [isOpen, setOpen] = useState(false);

  function selectEvent(event: EventSummary | null): void {
    setOpen(false);
    onChange(event);
  }

  return (
    <>
      <PickerField
        {...field}
        icon={Ticket}
        valueText={value?.title[locale]}
        placeholder={t('chooseEvent')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <EventPickerSheet
          cityId={cityId}
          onPick={selectEvent}
          onClose={() => setOpen(false)}
          footer={
            value && <Button label={t('removeEvent')} variant="secondary" onPress={() => selectEvent(null)} />
          }
        />
      )}
    </>
  );
}
