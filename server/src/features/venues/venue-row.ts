import type { Category } from '@expat/contract/labels/categories';
import type { Cuisine } from '@expat/contract/labels/cuisines';
import { formatPinyin, hasHan } from '../../platform/search-text.ts';
import { buildSearchColumns } from './search-columns.ts';

/** The columns from which the pinyin and search columns are derived. */
export interface VenueDetails {
  nameEn: string | null;
  nameZh: string | null;
  nameLocal: string | null;
  cityId: number;
  category: Category;
  cuisines: Cuisine[];
  priceLevel: number | null;
}

interface DerivedColumns {
  namePinyin: string | null;
  searchWords: string;
  searchKeys: string;
}

/** Adds the derived columns to `venue`. Every write of a `VenueDetails` column must use it. */
export function buildVenueRow<Venue extends VenueDetails>(venue: Venue): Venue & DerivedColumns {
  const namePinyin = venue.nameZh && hasHan(venue.nameZh) ? formatPinyin(venue.nameZh) : null;
  return { ...venue, namePinyin, ...buildSearchColumns(venue) };
}
