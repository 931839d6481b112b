import { type EventDetail, eventKindLabels } from '@expat/contract/events';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import {
  BilingualName,
  Column,
  IconButton,
  ListRow,
  Notice,
  Pill,
  ProgressBar,
  radius,
  Row,
  Section,
  Text,
} from '../../ui';
import { useAreaText } from '../geo';
import { getStreetAddress, useDirections } from '../maps';
import { formatReadableName, VenuePicture } from '../venues';
import { DateBlock } from './DateBlock';
import { EventCover, kindIcons } from './EventCover';
import { EventPills } from './EventPills';
import { useStrings } from './strings';

function SeatMeter({ event }: { event: EventDetail }): ReactNode {
  const t = useStrings();
  const seatsText = t('seatsTaken', { taken: event.seatsTaken, capacity: event.capacity });
  return (
    <Column gap="sm">
      <Row wraps justify="space-between">
        <Text variant="label">{seatsText}</Text>
        {event.waitlistCount > 0 && (
          <Text variant="detail" tone="muted">
            {t('waitlistCount', { count: event.waitlistCount })}
          </Text>
        )}
      </Row>
      <ProgressBar
        label={seatsText}
        fraction={event.seatsTaken / event.capacity}
        tone={event.seatsLeft === 0 ? 'gold' : 'jade'}
      />
    </Column>
  );
}

/** The cover, title, time, venue and seats of an event. */
export function EventOverview({ event }: { event: EventDetail }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const navigation = useNavigation();
  const { showDirections } = useDirections();
  const areaText = useAreaText(event.venue);

  return (
    <Column gap="lg">
      <EventCover event={event} style={styles.cover} />
      {event.isCancelled && <Notice text={t('cancelledNotice')} />}
      <BilingualName name={event.title} variant="display" />
      <Row wraps gap="xs">
        <EventPills event={event} />
        {event.kind !== 'other' && (
          <Pill label={eventKindLabels[event.kind][locale]} icon={kindIcons[event.kind]} />
        )}
      </Row>
      <Column>
        <ListRow
          leading={<DateBlock event={event} />}
          title={format.dateTime(event.startsAt, event.timeZone)}
        />
        <Row>
          <Column isFlexible>
            <ListRow
              leading={
                <VenuePicture venue={event.venue} size="thumb" hasIcon={false} style={styles.venuePicture} />
              }
              title={formatReadableName(event.venue, locale)}
              detail={getStreetAddress(event.address, locale) ?? areaText ?? undefined}
              trailing={null}
              onPress={() => navigation.navigate('Venue', { venueId: event.venue.id })}
            />
          </Column>
          <IconButton
            icon={Navigation}
            label={t('directions')}
            ground="inset"
            onPress={() => showDirections(event.address)}
          />
        </Row>
      </Column>
      {!event.isCancelled && <SeatMeter event={event} />}
    </Column>
  );
}

export function EventDescription({ event }: { event: EventDetail }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const [isOtherLanguage, setOtherLanguage] = useState(false);
  const otherLocale = locale === 'en' ? 'zh' : 'en';
  return (
    <Section
      title={t('about')}
      action={{
        label: t(isOtherLanguage ? 'showOwnLanguage' : 'showOtherLanguage'),
        onPress: () => setOtherLanguage(!isOtherLanguage),
      }}
    >
      <Text selectable>{event.description[isOtherLanguage ? otherLocale : locale]}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.card },
  venuePicture: { width: 52, height: 52, borderRadius: radius.field },
});
