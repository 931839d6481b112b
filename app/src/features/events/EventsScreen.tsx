import { type EventKind, eventKindLabels, events } from '@expat/contract/events';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { optionsOf, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { CardSkeleton, Chip, EmptyState, IconButton, PagedList, Row, Screen, Segmented } from '../../ui';
import { CityPickerSheet, formatCityName, useCity } from '../geo';
import { EventCard } from './EventCard';
import { useStrings } from './strings';
import { useUpcomingTickets } from './use-upcoming-tickets';

export function EventsScreen(): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const { role } = useAccount();
  const { city, isDetecting, setCity } = useCity();
  const [kind, setKind] = useState<EventKind>();
  const [isPickingCity, setPickingCity] = useState(false);
  const query = usePagedQuery(events.listUpcoming, city && { cityId: city.id, kind }, {
    offline: true,
    live: true,
  });
  const myTickets = useUpcomingTickets().data?.tickets ?? [];

  const openCityPicker = (): void => setPickingCity(true);
  const hasTicket = (eventId: string): boolean =>
    myTickets.some(({ event, admission }) => event.id === eventId && admission);

  const header = (
    <>
      <Row wraps justify="space-between">
        <Chip
          icon={MapPin}
          label={city ? formatCityName(city, locale) : t('chooseCity')}
          onPress={openCityPicker}
        />
        <Chip icon={Ticket} label={t('myTickets')} onPress={() => navigation.navigate('MyTickets')} />
      </Row>
      <Segmented
        label={t('kind')}
        options={[{ value: undefined, label: t('allKinds') }, ...optionsOf(eventKindLabels, locale)]}
        value={kind}
        onChange={setKind}
      />
    </>
  );

  function renderEmptyState(): ReactNode {
    if (!city) {
      const action = { label: t('chooseCity'), onPress: openCityPicker };
      return <EmptyState icon={MapPin} title={t('chooseCityPrompt')} action={action} />;
    }
    const action = kind
      ? { label: t('showAllEvents'), onPress: () => setKind(undefined) }
      : { label: t('tryAnotherCity'), onPress: openCityPicker };
    return <EmptyState icon={CalendarDays} title={t(kind ? 'noEventsOfKind' : 'noEvents')} action={action} />;
  }

  return (
    <Screen
      title={t('events')}
      actions={
        role === 'editor' && (
          <IconButton
            icon={CalendarCog}
            label={t('manageEvents')}
            onPress={() => navigation.navigate('ManageEvents')}
          />
        )
      }
    >
      <PagedList
        query={city || isDetecting ? query : { ...query, data: [] }}
        keyOf={(event) => event.id}
        renderItem={(event) => <EventCard event={event} isGoing={hasTicket(event.id)} />}
        estimatedHeight={336}
        gap="lg"
        header={header}
        skeleton={<CardSkeleton aspectRatio={16 / 9} />}
        empty={renderEmptyState()}
      />
      {isPickingCity && <CityPickerSheet onSelect={setCity} onClose={() => setPickingCity(false)} />}
    </Screen>
  );
}
