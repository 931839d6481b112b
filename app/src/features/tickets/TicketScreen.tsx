import type { Ticket } from '@expat/contract/tickets';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Column, ListRow, LoadedScroll, Screen, Skeleton } from '../../ui';
import { AddToCalendarButton } from '../calendar';
import { DirectionsButtons, formatLocation } from '../maps';
import { CancelTicketButton } from './CancelTicketButton';
import { Caption } from './Caption';
import { EventLinks } from './EventLinks';
import { HoldActions } from './HoldActions';
import { useStrings } from './strings';
import { useTicket } from './ticket-queries';
import { TicketStub } from './TicketStub';
import { useCancelPolicy } from './use-cancel-policy';
import { useJoinEvent } from './use-join-event';

function PaidTicketActions({ ticket }: { ticket: Ticket }): ReactNode {
  const locale = useLocale();
  const { event, address } = ticket;
  const { canCancel, deadlineText } = useCancelPolicy(event, ticket.priceFen);
  const location = formatLocation(address, locale);

  return (
    <>
      <Column gap="sm">
        <DirectionsButtons venue={address} />
        <AddToCalendarButton entry={{ title: event.title[locale], startsAt: event.startsAt, location }} />
      </Column>
      <Column>
        <Caption text={deadlineText} />
        {canCancel && <CancelTicketButton ticket={ticket} />}
      </Column>
    </>
  );
}

function PendingTicketFooter({ ticket }: { ticket: Ticket }): ReactNode {
  return <HoldActions ticket={ticket} join={useJoinEvent(ticket.event.id, ticket.priceFen)} />;
}

export function TicketScreen({ route, navigation }: ScreenProps<'Ticket'>): ReactNode {
  const t = useStrings();
  const query = useTicket(route.params.ticketId);
  return (
    <Screen
      title={t('ticket')}
      footer={query.data?.state === 'pending' && <PendingTicketFooter ticket={query.data} />}
    >
      <LoadedScroll query={query} gap="lg" skeleton={<Skeleton height={480} />}>
        {(ticket) => (
          <>
            <TicketStub ticket={ticket} />
            {ticket.state === 'paid' && <PaidTicketActions ticket={ticket} />}
            <EventLinks event={ticket.event} ticket={ticket}>
              <ListRow
                icon={CalendarDays}
                title={t('viewEvent')}
                onPress={() => navigation.navigate('Event', { eventId: ticket.event.id }, { pop: true })}
              />
            </EventLinks>
          </>
        )}
      </LoadedScroll>
    </Screen>
  );
}
