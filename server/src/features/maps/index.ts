export { mapsFeature } from './routes.ts';
export { buildVenueAddressJson } from './venue-address.ts';
