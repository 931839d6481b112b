import { chat } from '@expat/contract/chat';
import { events, type EventSummary } from '@expat/contract/events';
import { meetups } from '@expat/contract/meetups';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { newId, useAction, useApiQuery, usePagedQuery } from '../../data';
import { useLocale } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import { Button, EmptyState, Loaded, PagedList, Screen, Scroll, Section, Text } from '../../ui';
import { EventRow } from '../events';
import { formatCityName } from '../geo';
import { MatchSelection } from './MatchSelection';
import { SelectionField } from './SelectionField';
import { useStrings } from './strings';

/** Asks for whichever of the match and the event the route does not give. */
export function InviteToEventScreen({ route: { params } }: ScreenProps<'InviteToEvent'>): ReactNode {
  const t = useStrings();
  const [eventId, setEventId] = useState(params?.eventId);
  const eventQuery = useApiQuery(events.getEvent, eventId ? { eventId } : null, { offline: true });

  return (
    <Screen title={t('inviteToEvent')}>
      <MatchSelection
        matchId={params?.matchId}
        subject={eventQuery.data && <EventRow event={eventQuery.data} />}
      >
        {(matchId, inviteeField) =>
          eventId ? (
            <Loaded query={eventQuery}>
              {(event) => (
                <InviteForm
                  matchId={matchId}
                  inviteeField={inviteeField}
                  event={event}
                  onChangeEvent={() => setEventId(undefined)}
                />
              )}
            </Loaded>
          ) : (
            <EventSelection matchId={matchId} onSelect={setEventId} />
          )
        }
      </MatchSelection>
    </Screen>
  );
}

function EventSelection({
  matchId,
  onSelect,
}: {
  matchId: string;
  onSelect: (eventId: string) => void;
}): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const suggestions = useApiQuery(meetups.getSuggestions, { matchId });
  const cityId = suggestions.data?.city.id;
  const upcomingEvents = usePagedQuery(events.listUpcoming, cityId ? { cityId } : null, { offline: true });

  return (
    <Loaded query={suggestions}>
      {({ city }) => (
        <PagedList
          query={upcomingEvents}
          keyOf={(event) => event.id}
          renderItem={(event) => <EventRow event={event} onPress={() => onSelect(event.id)} />}
          estimatedHeight={92}
          gap="xs"
          header={<Section title={t('eventsIn', { city: formatCityName(city, locale) })} />}
          empty={<EmptyState icon={CalendarDays} title={t('noEvents')} />}
        />
      )}
    </Loaded>
  );
}

interface InviteFormProps {
  matchId: string;
  inviteeField: ReactNode;
  event: EventSummary;
  onChangeEvent: () => void;
}

function InviteForm({ matchId, inviteeField, event, onChangeEvent }: InviteFormProps): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const [id] = useState(newId);
  const inviteToEvent = useAction(meetups.inviteToEvent, {
    refreshes: [chat.listMessages, chat.listChats],
    onSuccess: () => navigation.popTo('Chat', { matchId }),
  });

  return (
    <Scroll>
      {inviteeField}
      <SelectionField label={t('event')} onChange={onChangeEvent}>
        <EventRow event={event} />
      </SelectionField>
      <Text variant="detail" tone="muted">
        {t('inviteHint')}
      </Text>
      <Button
        label={t('sendInvite')}
        isBusy={inviteToEvent.isRunning}
        onPress={() => inviteToEvent.run({ id, matchId, eventId: event.id })}
      />
    </Scroll>
  );
}
