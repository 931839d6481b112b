import { events } from '@expat/contract/events';
import { tickets } from '@expat/contract/tickets';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { cancelTicket } from './cancel-tickets.ts';
import { checkInGuest, undoCheckIn } from './check-in.ts';
import { cancelEvent, updateEvent } from './event-changes.ts';
import { grantTicket } from './grant-ticket.ts';
import { selectGuestPage } from './guests.ts';
import { releaseHoldsJob, sendRemindersJob } from './jobs.ts';
import { joinEvent } from './join-event.ts';
import { selectTicket, selectTicketHistory, selectUpcomingTickets } from './read-tickets.ts';
import { joinWaitlist, leaveWaitlist } from './waitlist.ts';

export const ticketsFeature: Feature = {
  routes: [
    action(events.updateEvent, updateEvent),
    action(events.cancelEvent, cancelEvent),
    action(tickets.joinEvent, joinEvent),
    read(tickets.getTicket, selectTicket),
    read(tickets.listUpcoming, selectUpcomingTickets),
    read(tickets.listHistory, selectTicketHistory),
    action(tickets.cancelTicket, cancelTicket),
    action(tickets.joinWaitlist, joinWaitlist),
    action(tickets.leaveWaitlist, leaveWaitlist),
    read(tickets.listGuests, selectGuestPage),
    action(tickets.checkIn, checkInGuest),
    action(tickets.undoCheckIn, undoCheckIn),
    action(tickets.grantTicket, grantTicket),
  ],
  jobs: [releaseHoldsJob, sendRemindersJob],
};
