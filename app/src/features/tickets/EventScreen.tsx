import type { EventSummary } from '@expat/contract/events';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useAccount } from '../../data';
import { useFormat, useLocale } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import { Button, CardSkeleton, IconButton, LoadedScroll, Screen } from '../../ui';
import { ShareButton } from '../content-actions';
import { EventDescription, EventOverview, useLiveEvent } from '../events';
import { getVenueName } from '../venues';
import { EventLinks } from './EventLinks';
import { JoinActions } from './JoinActions';
import { useStrings } from './strings';

function ShareEventButton({ event }: { event: EventSummary }): ReactNode {
  const format = useFormat();
  const locale = useLocale();
  const { id, title, startsAt, timeZone, venue } = event;
  const lines = [title.en, title.zh, format.dateTime(startsAt, timeZone), getVenueName(venue, locale)];
  return <ShareButton lines={lines} path={`events/${id}`} />;
}

function EditorActions({ eventId }: { eventId: string }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('openDoor')}
        icon={ScanLine}
        variant="plain"
        onPress={() => navigation.navigate('Door', { eventId })}
      />
      <IconButton
        icon={Pencil}
        label={t('editEvent')}
        onPress={() => navigation.navigate('EventEditor', { eventId })}
      />
    </>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const { eventId } = route.params;
  const query = useLiveEvent(eventId);
  const canManage = useAccount().role === 'editor' && query.data?.isCancelled === false;

  return (
    <Screen
      actions={
        <>
          {canManage && <EditorActions eventId={eventId} />}
          {query.data && <ShareEventButton event={query.data} />}
        </>
      }
      footer={query.data && <JoinActions event={query.data} />}
    >
      <LoadedScroll query={query} skeleton={<CardSkeleton aspectRatio={16 / 9} />}>
        {(event) => (
          <>
            <EventOverview event={event} />
            <EventDescription event={event} />
            <EventLinks event={event} ticket={event.myTicket} />
          </>
        )}
      </LoadedScroll>
    </Screen>
  );
}
