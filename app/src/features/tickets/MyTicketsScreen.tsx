import { tickets } from '@expat/contract/tickets';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data';
import { useNavigation } from '../../navigation';
import { Column, EmptyState, LoadedScroll, PagedList, Pill, Row, Screen, Segmented } from '../../ui';
import { EventRow, useUpcomingTickets } from '../events';
import { useStrings } from './strings';
import { TicketRow } from './TicketRow';

const periods = ['upcoming', 'history'] as const;

function UpcomingTickets(): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const waitlistStatus = (
    <Row>
      <Pill label={t('onWaitlist')} tone="gold" />
    </Row>
  );

  return (
    <LoadedScroll query={useUpcomingTickets()} gap="xs">
      {({ tickets: upcomingTickets, waitlistedEvents }) => (
        <>
          {upcomingTickets.map((ticket) => (
            <TicketRow key={ticket.id} ticket={ticket} />
          ))}
          {waitlistedEvents.map((event) => (
            <EventRow key={event.id} event={event} status={waitlistStatus} />
          ))}
          {upcomingTickets.length + waitlistedEvents.length === 0 && (
            <EmptyState
              icon={TicketIcon}
              title={t('noTickets')}
              action={{
                label: t('browseEvents'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
              }}
            />
          )}
        </>
      )}
    </LoadedScroll>
  );
}

function TicketHistory(): ReactNode {
  const t = useStrings();
  return (
    <PagedList
      query={usePagedQuery(tickets.listHistory, {})}
      keyOf={(ticket) => ticket.id}
      renderItem={(ticket) => <TicketRow ticket={ticket} />}
      estimatedHeight={108}
      gap="xs"
      empty={<EmptyState icon={TicketIcon} title={t('noHistory')} />}
    />
  );
}

export function MyTicketsScreen(): ReactNode {
  const t = useStrings();
  const [period, setPeriod] = useState<(typeof periods)[number]>('upcoming');
  return (
    <Screen title={t('myTickets')}>
      <Column hasGutters>
        <Segmented
          label={t('period')}
          options={periods.map((value) => ({ value, label: t(value) }))}
          value={period}
          onChange={setPeriod}
        />
      </Column>
      {period === 'upcoming' ? <UpcomingTickets /> : <TicketHistory />}
    </Screen>
  );
}
