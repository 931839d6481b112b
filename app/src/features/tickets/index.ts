export { ticketsFeature } from './feature';
export { useMyTickets } from './ticket-queries';
export { TicketRow } from './TicketRow';
