import { measureDistance } from '@expat/contract/geo';
import type { VenueMarker } from '@expat/contract/maps';
import { useLocale } from '../../i18n';
import type { MapMarker } from '../../ports/maps';
import { getVenueName } from '../venues';
import { frameLandmarks } from './landmark-layout';
import { PlaceMarker } from './markers';
import { useLandmarks, useNearbyVenues } from './use-landmarks';
import { type MapViewport, useMapViewport } from './use-map-viewport';

const maxNeighbourDistanceMetres = 2500;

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
  const viewport = useMapViewport([venue, ...neighbours], (size) => frameLandmarks(venue, neighbours, size));
  const landmarks = useLandmarks(viewport, [venue], onLandmarkPress);
  const content = <PlaceMarker name={name} category={venue.category} variant="selected" />;

  return {
    viewport,
    neighbours,
    markers: [...landmarks, { key: venue.id, position: venue, label: name, content }],
  };
}
