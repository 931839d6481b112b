import { type AppFeature, screen } from '../../navigation';
import { DoorScreen } from './door/DoorScreen';
import { EventScreen } from './EventScreen';
import { MyTicketsScreen } from './MyTicketsScreen';
import { errors } from './strings';
import { TicketScreen } from './TicketScreen';
import { TicketSync } from './TicketSync';

declare module '../../navigation/routes' {
  interface Routes {
    Event: { eventId: string };
    Ticket: { ticketId: string };
    MyTickets: undefined;
    Door: { eventId: string };
  }
}

export const ticketsFeature: AppFeature = {
  screens: [
    screen('Event', EventScreen, 'events/:eventId'),
    screen('Ticket', TicketScreen, 'tickets/:ticketId'),
    screen('MyTickets', MyTicketsScreen, 'tickets'),
    screen('Door', DoorScreen, 'events/:eventId/door'),
  ],
  Companion: TicketSync,
  errors,
};
