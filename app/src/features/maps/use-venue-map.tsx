import { measureDistance } from '@expat/contract/geo';
import type { VenueMarker } from '@expat/contract/maps';
import { useLocale } from '../../i18n';
import type { MapMarker } from '../../ports/maps';
import { getVenueName } from '../venues';
import { PlaceMarker } from './markers';
import { useLandmarks, useNearbyVenues } from './use-landmarks';
import { type MapViewport, useMapViewport } from './use-map-viewport';

const maxNeighbourDistanceMetres = 1200;
const framedNeighbourCount = 2;

interface VenueMapState {
  viewport: MapViewport;
  markers: MapMarker[];
  /** Other venues within walking distance, nearest first. */
  neighbours: VenueMarker[];
}

/** A map centred on `venue`, zoomed out far enough to include its nearest neighbours. */
export function useVenueMap(
  venue: VenueMarker,
  onLandmarkPress?: (landmark: VenueMarker) => void,
): VenueMapState {
  const name = getVenueName(venue, useLocale());
  const neighbours = useNearbyVenues(venue).filter(
    (other) => other.id !== venue.id && measureDistance(venue, other) < maxNeighbourDistanceMetres,
  );
  // Each neighbour is mirrored through the venue, which keeps the venue at the centre of the bounds.
  const framedPositions = neighbours
    .slice(0, framedNeighbourCount)
    .flatMap((other) => [other, { lat: 2 * venue.lat - other.lat, lng: 2 * venue.lng - other.lng }]);
  const viewport = useMapViewport([venue, ...framedPositions]);
  const landmarks = useLandmarks(viewport, [venue], onLandmarkPress);
  const content = <PlaceMarker name={name} category={venue.category} variant="selected" />;

  return {
    viewport,
    neighbours,
    markers: [...landmarks, { key: venue.id, position: venue, label: name, content }],
  };
}
