export { buildFieldColumns, type FieldColumns, requireCityAt } from './field-columns.ts';
export { isVenueReadable, selectCurrentVenueId } from './get-venue.ts';
export { buildPartnerColumns, buildPartnerLinksJson, splitPartnerLinks } from './partner-links.ts';
export { venuesFeature } from './routes.ts';
export { moveSavesToVenue } from './saved-venues.ts';
export { formatFacet, truncateSearchWord } from './search-columns.ts';
export { buildTermKeyQuery, formatCityPrefix, formatNameKey, isShortTerm } from './search-keys.ts';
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
