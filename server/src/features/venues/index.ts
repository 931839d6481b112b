export { buildFieldColumns, type FieldColumns, requireCityAt } from './field-columns.ts';
export { isVenueReadable, selectCurrentVenueId } from './get-venue.ts';
export { buildPartnerColumns, buildPartnerLinksJson } from './partner-links.ts';
export { venuesFeature } from './routes.ts';
export { moveSavesToVenue } from './saved-venues.ts';
export { formatFacet, listIndexKeys, truncateSearchWord } from './search-columns.ts';
export { setVenueHidden } from './set-venue-hidden.ts';
export {
  assignNames,
  classifyName,
  hasNonLatinLetter,
  splitBilingualText,
  type VenueNames,
} from './split-names.ts';
export {
  buildProvenance,
  buildVenueCoverJson,
  buildVenueRowJson,
  buildVenueWithCityJson,
  venueSummaryJson,
} from './venue-json.ts';
export { buildVenueRow } from './venue-row.ts';
