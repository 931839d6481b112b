import { maps, type VenueMarker } from '@expat/contract/maps';
import { useApiQuery } from '../../data';
import { useLocale } from '../../i18n';
import type { Position } from '../../ports/location';
import type { MapMarker } from '../../ports/maps';
import { getVenueName } from '../venues';
import { selectLandmarks } from './landmark-layout';
import { PlaceMarker } from './markers';
import type { MapViewport } from './use-map-viewport';

/** About 100 m, so that small camera movements reuse the cached response. */
const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(3));

/** The venues nearest to `center`, in order of distance. */
export function useNearbyVenues(center: Position | undefined): VenueMarker[] {
  const input = center ? { lat: roundCoordinate(center.lat), lng: roundCoordinate(center.lng) } : null;
  return useApiQuery(maps.listNearbyVenues, input, { keepPrevious: true }).data ?? [];
}

/** Named markers for the venues in view. None overlaps another, or a marker at `reservedPositions`. */
export function useLandmarks(
  { view }: MapViewport,
  reservedPositions: Position[],
  onPress?: (venue: VenueMarker) => void,
): MapMarker[] {
  const locale = useLocale();
  const nearbyVenues = useNearbyVenues(view?.current.center);
  if (!view) return [];

  return selectLandmarks(nearbyVenues, reservedPositions, view.current, view).map((venue) => {
    const name = getVenueName(venue, locale);
    return {
      key: venue.id,
      position: venue,
      label: name,
      content: <PlaceMarker name={name} category={venue.category} variant="landmark" />,
      onPress: onPress && (() => onPress(venue)),
    };
  });
}
