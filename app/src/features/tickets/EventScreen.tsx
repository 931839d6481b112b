import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useAccount } from '../../data';
import { type ScreenProps, useNavigation } from '../../navigation';
import { Button, CardSkeleton, IconButton, LoadedScroll, Screen } from '../../ui';
import { EventDescription, EventOverview, useLiveEvent } from '../events';
import { EventLinks } from './EventLinks';
import { JoinActions } from './JoinActions';
import { useStrings } from './strings';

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
  const t = useStrings();
  const { eventId } = route.params;
  const query = useLiveEvent(eventId);
  const canManage = useAccount().role === 'editor' && query.data?.isCancelled === false;

  return (
    <Screen
      title={t('event')}
      actions={canManage && <EditorActions eventId={eventId} />}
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
