import type { Ticket } from '@expat/contract/tickets';
import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation';
import { EventRow } from '../events';
import { TicketPills } from './TicketPills';

export function TicketRow({ ticket }: { ticket: Ticket }): ReactNode {
  const navigation = useNavigation();
  return (
    <EventRow
      event={ticket.event}
      status={<TicketPills ticket={ticket} />}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    />
  );
}
