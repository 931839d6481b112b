import type { EventSummary } from '@expat/contract/events';
import { meetups, type SuggestionReason } from '@expat/contract/meetups';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Column, LoadFailure, RowsSkeleton, Section, Text } from '../../ui';
import { EventRow } from '../events';
import { formatCityName } from '../geo';
import { getVenueName, VenueResultRow } from '../venues';
import { IconLine } from './IconLine';
import { useStrings } from './strings';
import { formatTaste } from './taste-names';

interface MeetupSuggestionsProps {
  matchId: string;
  onSelectVenue: (venueId: string) => void;
}

export function MeetupSuggestions({ matchId, onSelectVenue }: MeetupSuggestionsProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const { data: suggestions, error, reload } = useApiQuery(meetups.getSuggestions, { matchId });

  function formatReason(reason: SuggestionReason): string {
    return 'cuisine' in reason
      ? t(reason.kind, { taste: formatTaste(reason.cuisine, locale) })
      : t(reason.kind);
  }

  /** Any reason but free seats is about the event's venue, so it names the venue. */
  function formatEventReason({ venue }: EventSummary, reason: SuggestionReason): string {
    return reason.kind === 'seatsForTwo'
      ? t('seatsForTwo')
      : `${getVenueName(venue, locale)} · ${formatReason(reason)}`;
  }

  if (!suggestions) {
    return (
      <Section title={t('suggestionsTitle')}>
        {error ? <LoadFailure error={error} reload={reload} /> : <RowsSkeleton />}
      </Section>
    );
  }

  const { city, venues, event: eventSuggestion } = suggestions;
  return (
    <Section title={t('suggestionsTitle')}>
      {venues.length === 0 && (
        <Text tone="muted">{t('noSuggestions', { city: formatCityName(city, locale) })}</Text>
      )}
      {venues.map(({ venue, reason }) => (
        <Column key={venue.id} gap="xs">
          <IconLine icon={Sparkles} tone="jade" text={formatReason(reason)} />
          <VenueResultRow venue={venue} onPress={() => onSelectVenue(venue.id)} />
        </Column>
      ))}
      {eventSuggestion && (
        <Column gap="xs">
          <IconLine
            icon={Ticket}
            tone="jade"
            text={formatEventReason(eventSuggestion.event, eventSuggestion.reason)}
          />
          <EventRow
            event={eventSuggestion.event}
            onPress={() =>
              navigation.navigate('InviteToEvent', { matchId, eventId: eventSuggestion.event.id })
            }
          />
        </Column>
      )}
    </Section>
  );
}
