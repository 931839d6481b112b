import { events } from '@expat/contract/events';
import { type Ticket, tickets } from '@expat/contract/tickets';
import { type Cache, type Loadable, useApiQuery } from '../../data';
import { eventQueries, useUpcomingTickets } from '../events';

/** The reads that a change to the member's ticket affects. */
export const ticketQueries = [tickets.listUpcoming, tickets.listHistory, tickets.getTicket, ...eventQueries];

/** The member's confirmed tickets and holds for events that have not ended, soonest first. */
export function useMyTickets(): Loadable<Ticket[]> {
  const query = useUpcomingTickets();
  return { ...query, data: query.data?.tickets };
}

/** Reads a ticket from the stored list, so that it opens offline, and requests only one that is not in it. */
export function useTicket(ticketId: string): Loadable<Ticket> {
  const listQuery = useMyTickets();
  const listedTicket = listQuery.data?.find(({ id }) => id === ticketId);
  const ticketQuery = useApiQuery(tickets.getTicket, listedTicket ? null : { ticketId }, { live: true });
  return listedTicket ? { ...listQuery, data: listedTicket } : ticketQuery;
}

/** Writes a ticket from a response into every cached read that shows it, then refetches them. */
export function storeTicket(cache: Cache, ticket: Ticket): void {
  const hasSeat = ticket.state === 'pending' || ticket.admission !== null;
  cache.set(tickets.getTicket, { ticketId: ticket.id }, ticket);
  cache.update(tickets.listUpcoming, (list) => ({
    ...list,
    tickets: [...list.tickets.filter(({ id }) => id !== ticket.id), ...(hasSeat ? [ticket] : [])].sort(
      (a, b) => Date.parse(a.event.startsAt) - Date.parse(b.event.startsAt),
    ),
  }));
  cache.update(events.getEvent, (event) => ({ ...event, myTicket: hasSeat ? ticket : null }), {
    eventId: ticket.event.id,
  });
  cache.refresh(...ticketQueries);
}
