import type { Position } from '@expat/contract/geo';
import type { SearchSort } from '@expat/contract/search';

interface SearchOrderOptions {
  sort: SearchSort;
  isMapShown: boolean;
  /** Set by "Search this area". */
  areaCenter: Position | null;
  devicePosition: Position | null;
  /** Null in a worldwide search. */
  cityCenter: Position | null;
}

/**
 * The sort parameters of a search request. The map loads the nearest matches instead of the most relevant ones,
 * which may be scattered over a hundred kilometres.
 */
export function buildSearchOrder(options: SearchOrderOptions): { sort: SearchSort } & Partial<Position> {
  const { sort, isMapShown, areaCenter, devicePosition, cityCenter } = options;
  if (sort === 'rating' || (sort === 'relevance' && !isMapShown)) return { sort };

  const origin =
    (isMapShown ? areaCenter : null) ?? (sort === 'distance' ? devicePosition : null) ?? cityCenter;
  return origin ? { sort: 'distance', lat: origin.lat, lng: origin.lng } : { sort: 'relevance' };
}
