import type { OutputOf } from '@expat/contract/core/endpoint';
import { tickets } from '@expat/contract/tickets';
import { type Loadable, useApiQuery } from '../../data';

/** The member's tickets, holds and waitlists. Stored on the phone, so that QR codes open offline. */
export function useUpcomingTickets(): Loadable<OutputOf<typeof tickets.listUpcoming>> {
  return useApiQuery(tickets.listUpcoming, {}, { offline: true, live: true });
}
