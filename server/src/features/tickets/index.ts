export { cancelMemberTickets } from './cancel-tickets.ts';
export { ticketPaymentHandler } from './payment-handler.ts';
export { ticketsFeature } from './routes.ts';
export { findSeatViolations } from './seat-violations.ts';
