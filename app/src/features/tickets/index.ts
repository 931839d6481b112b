export { ticketsFeature } from './feature';
