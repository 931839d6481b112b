import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Ticket: { ticketId: string };
  }
}

export const ticketsFeature: AppFeature = {};
