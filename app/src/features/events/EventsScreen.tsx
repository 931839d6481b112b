import { type EventKind, eventKindLabels, events } from '@expat/contract/events';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tickets from 'lucide-react-native/icons/tickets';
import { type ReactNode, useState } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { optionsOf, useCommonStrings, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import {
  Button,
  CardSkeleton,
  Chip,
  Column,
  EmptyState,
  IconButton,
  PagedList,
  Rail,
  Screen,
  TitleWithFilter,
} from '../../ui';
import { CityPickerSheet, formatCityName, useCity } from '../geo';
import { EventCard } from './EventCard';
import { useStrings } from './strings';
import { useUpcomingTickets } from './use-upcoming-tickets';

export function EventsScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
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

  const cityText = city ? formatCityName(city, locale) : common('chooseCity');

  const kindOptions = [{ value: undefined, label: common('all') }, ...optionsOf(eventKindLabels, locale)];
  const header = (
    <>
      <Column role="radiogroup" aria-label={t('kind')}>
        <Rail gap="sm">
          {kindOptions.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={value === kind}
              onPress={() => setKind(value)}
            />
          ))}
        </Rail>
      </Column>
      {role === 'editor' && (
        <Button
          icon={CalendarCog}
          label={t('manageEvents')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('ManageEvents')}
        />
      )}
    </>
  );

  function renderEmptyState(): ReactNode {
    if (!city) {
      const action = { label: common('chooseCity'), onPress: openCityPicker };
      return <EmptyState icon={MapPin} title={t('chooseCityPrompt')} action={action} />;
    }
    if (role === 'editor' && !kind) {
      const action = { label: t('newEvent'), onPress: () => navigation.navigate('EventEditor') };
      return <EmptyState icon={CalendarDays} title={t('noEvents')} action={action} />;
    }
    const action = kind
      ? { label: t('showAllEvents'), onPress: () => setKind(undefined) }
      : { label: t('tryAnotherCity'), onPress: openCityPicker };
    return <EmptyState icon={CalendarDays} title={t(kind ? 'noEventsOfKind' : 'noEvents')} action={action} />;
  }

  return (
    <Screen
      title={
        <TitleWithFilter
          title={common('events')}
          icon={MapPin}
          valueText={cityText}
          label={cityText}
          onPress={openCityPicker}
        />
      }
      actions={
        <IconButton icon={Tickets} label={t('myTickets')} onPress={() => navigation.navigate('MyTickets')} />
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
