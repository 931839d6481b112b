import type { EventSummary } from '@expat/contract/events';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Column, Icon, space, Text, Touchable } from '../../ui';
import { getVenueName } from '../venues';
import { DateBlock } from './DateBlock';
import { EventPills } from './EventPills';

interface EventRowProps {
  event: EventSummary;
  /** Replaces opening the event. */
  onPress?: () => void;
  /** Replaces the price and the seats left. */
  status?: ReactNode;
}

export function EventRow({ event, onPress, status }: EventRowProps): ReactNode {
  const format = useFormat();
  const locale = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      label={null}
      onPress={onPress ?? (() => navigation.navigate('Event', { eventId: event.id }))}
      style={styles.row}
    >
      <DateBlock event={event} />
      <Column isFlexible gap="xs">
        <Text variant="title" numberOfLines={2}>
          {event.title[locale]}
        </Text>
        <Column>
          <Text variant="detail">{format.dateTime(event.startsAt, event.timeZone)}</Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {getVenueName(event.venue, locale)}
          </Text>
        </Column>
        {status ?? <EventPills event={event} />}
      </Column>
      <Icon shape={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
