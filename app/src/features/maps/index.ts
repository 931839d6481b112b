export { formatLocation, getStreetAddress } from './address-text';
export { DirectionsButtons } from './DirectionsButtons';
export { mapsFeature } from './feature';
export { PositionPicker } from './PositionPicker';
export { NumberedVenuesMap, VenueMap } from './previews';
export { useDirections } from './use-directions';
export { useVenueAddress } from './use-venue-address';
export { VenueResultsMap } from './VenueResultsMap';
