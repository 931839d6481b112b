import { useServices, useSocketEvent } from '../../data';
import { useUpcomingTickets } from '../events';
import { ticketQueries } from './ticket-queries';

/** Keeps the stored tickets current on every screen, so that they are there when the network is not. */
export function TicketSync(): null {
  const { cache } = useServices();
  useUpcomingTickets();
  useSocketEvent('ticketChanged', () => cache.refresh(...ticketQueries));
  return null;
}
