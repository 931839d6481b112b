import type { EventSummary } from '@expat/contract/events';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Chip } from '../../ui';

export function EventChip({ event }: { event: Pick<EventSummary, 'id' | 'title'> }): ReactNode {
  const navigation = useNavigation();
  return (
    <Chip
      icon={Ticket}
      label={event.title[useLocale()]}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
