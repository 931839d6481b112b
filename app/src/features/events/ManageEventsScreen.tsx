import { events, type EventSummary } from '@expat/contract/events';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data';
import type { ScreenProps } from '../../navigation';
import { Button, EmptyState, PagedList, Pill, Row, Screen, Segmented } from '../../ui';
import { EventRow } from './EventRow';
import { useStrings } from './strings';

const periods = ['upcoming', 'past'] as const;

export function ManageEventsScreen({ navigation }: ScreenProps<'ManageEvents'>): ReactNode {
  const t = useStrings();
  const [period, setPeriod] = useState<(typeof periods)[number]>('upcoming');
  const query = usePagedQuery(events.listManaged, { period });

  const renderStatus = ({ isCancelled, seatsTaken: taken, capacity }: EventSummary): ReactNode => (
    <Row>
      {isCancelled ? (
        <Pill label={t('cancelled')} />
      ) : (
        <Pill label={t('seatsTaken', { taken, capacity })} tone="jade" />
      )}
    </Row>
  );

  return (
    <Screen
      title={t('manageEvents')}
      footer={<Button label={t('newEvent')} icon={Plus} onPress={() => navigation.navigate('EventEditor')} />}
    >
      <PagedList
        query={query}
        keyOf={(event) => event.id}
        renderItem={(event) => <EventRow event={event} status={renderStatus(event)} />}
        estimatedHeight={108}
        gap="xs"
        header={
          <Segmented
            label={t('period')}
            options={periods.map((value) => ({ value, label: t(value) }))}
            value={period}
            onChange={setPeriod}
          />
        }
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t(period === 'past' ? 'noPastEvents' : 'noUpcomingEvents')}
          />
        }
      />
    </Screen>
  );
}
