import type { EventSummary } from '@expat/contract/events';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { BilingualName, Card, Column, space, Text, Touchable } from '../../ui';
import { getVenueName } from '../venues';
import { DateBlock } from './DateBlock';
import { EventCover } from './EventCover';
import { EventPills } from './EventPills';

interface EventCardProps {
  event: EventSummary;
  /** Set in a rail. Without it the card fills its parent's width. */
  width?: number;
  isGoing?: boolean;
}

export function EventCard({ event, width, isGoing }: EventCardProps): ReactNode {
  const format = useFormat();
  const locale = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      label={null}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={{ width }}
    >
      <Card isBare style={styles.card}>
        <EventCover event={event} />
        <View style={styles.date}>
          <DateBlock event={event} />
        </View>
        <Column gap="sm" style={styles.body}>
          <BilingualName name={event.title} numberOfLines={width ? 1 : 2} />
          <Text variant="detail" numberOfLines={width ? 1 : 2}>
            {format.dateTime(event.startsAt, event.timeZone)} · {getVenueName(event.venue, locale)}
          </Text>
          <EventPills event={event} isGoing={isGoing} />
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  date: { position: 'absolute', top: space.md, left: space.md },
  body: { padding: space.md },
});
