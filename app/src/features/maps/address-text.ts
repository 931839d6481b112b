import type { Locale } from '@expat/contract/core/fields';
import type { VenueAddress } from '@expat/contract/maps';
import { getVenueName } from '../venues';

/** The street address for a reader of `locale`, falling back to the other language. */
export function getStreetAddress(
  { addressEn, addressLocal }: VenueAddress,
  locale: Locale,
): string | undefined {
  return (locale === 'en' ? (addressEn ?? addressLocal) : (addressLocal ?? addressEn)) ?? undefined;
}

/** The venue's name and, if it has one, its street address. */
export function formatLocation(venue: VenueAddress, locale: Locale): string {
  return [getVenueName(venue, locale), getStreetAddress(venue, locale)]
    .filter(Boolean)
    .join(locale === 'en' ? ', ' : '，');
}
