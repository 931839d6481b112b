import type { VenueSummary } from '@expat/contract/venues';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCommonStrings, useLocale } from '../../i18n';
import type { Position } from '../../ports/location';
import type { MapCamera, MapMarker } from '../../ports/maps';
import { Button, Card, IconButton, radius, space } from '../../ui';
import { getVenueName, VenueRow } from '../venues';
import { type Cluster, createClusterIndex } from './clusters';
import { fitCamera, getScreenOffset, isInView, type Size } from './geometry';
import { MapFallback } from './MapFallback';
import { MapFrame } from './MapFrame';
import { NumberMarker, PlaceMarker } from './markers';
import { useStrings } from './strings';
import { useMapViewport } from './use-map-viewport';

interface VenueResultsMapProps {
  venues: VenueSummary[];
  /** The position shown while `venues` is empty. */
  center: Position;
  /** The list to show if the map cannot load. */
  fallback: ReactNode;
  /** Numbers the markers in the order of `venues`. */
  isNumbered?: boolean;
  /** Adds a "Search this area" button once the map has been moved away from the results. */
  onSearchArea?: (center: Position) => void;
}

const minPanPoints = 60;

/** A clustered map that fills its parent. Pressing a marker shows that venue's row. */
export function VenueResultsMap({
  venues,
  center,
  fallback,
  isNumbered,
  onSearchArea,
}: VenueResultsMapProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const focusPositions = venues.length > 0 ? venues : [center];
  const [searchedCamera, setSearchedCamera] = useState<MapCamera>();
  const viewport = useMapViewport(focusPositions, computeCamera);
  const getClusters = useMemo(() => createClusterIndex(venues), [venues]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedVenues = venues.filter(({ id }) => selectedIds.includes(id));

  /** The camera stays on a searched area unless no result is inside it. */
  function computeCamera(size: Size): MapCamera {
    const hasResultInArea = searchedCamera && venues.some((venue) => isInView(venue, searchedCamera, size));
    return hasResultInArea ? searchedCamera : fitCamera(focusPositions, size);
  }

  function searchArea(camera: MapCamera): void {
    setSearchedCamera(camera);
    onSearchArea?.(camera.center);
  }

  function buildMarker({ position, items, expansionZoom }: Cluster<VenueSummary>): MapMarker {
    const [venue] = items;
    const selectItems = (): void => setSelectedIds(items.map(({ id }) => id));
    if (!venue || items.length > 1) {
      return {
        key: `${venue?.id}+${items.length}`,
        position,
        label: t('clusterSize', { count: items.length }),
        content: <NumberMarker value={items.length} variant="cluster" />,
        onPress: expansionZoom
          ? () => viewport.moveTo({ center: position, zoom: expansionZoom + 0.25 })
          : selectItems,
      };
    }
    const name = getVenueName(venue, locale);
    const variant = selectedIds.includes(venue.id) ? 'selected' : 'result';
    const number = isNumbered ? venues.indexOf(venue) + 1 : undefined;
    const content = <PlaceMarker name={name} category={venue.category} variant={variant} number={number} />;
    const label = number ? `${number}. ${name}` : name;
    return { key: venue.id, position, label, content, onPress: selectItems };
  }

  const { view } = viewport;
  // Each marker is a native view, so only those within half a screen of the edges are mounted.
  const nearbyClusters = view
    ? getClusters(view.current.zoom).filter(({ position }) =>
        isInView(position, view.current, { width: 2 * view.width, height: 2 * view.height }),
      )
    : [];
  const panOffset = view && getScreenOffset(computeCamera(view).center, view.current);
  const hasMoved = panOffset && Math.hypot(panOffset.x, panOffset.y) > minPanPoints;

  return (
    <MapFrame
      viewport={viewport}
      markers={nearbyClusters.map(buildMarker)}
      isInteractive
      fallback={<MapFallback>{fallback}</MapFallback>}
    >
      {onSearchArea && hasMoved && (
        <Button
          label={t('searchArea')}
          icon={Search}
          isCompact
          onPress={() => searchArea(view.current)}
          style={styles.searchButton}
        />
      )}
      {selectedVenues.length > 0 && (
        <View testID="map-selection" style={styles.selection}>
          <IconButton
            icon={X}
            label={common('close')}
            ground="surface"
            onPress={() => setSelectedIds([])}
            style={styles.closeButton}
          />
          <Card isBare>
            <ScrollView style={styles.selectedList} contentContainerStyle={styles.selectedRows}>
              {selectedVenues.map((venue) => (
                <VenueRow key={venue.id} venue={venue} />
              ))}
            </ScrollView>
          </Card>
        </View>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  selection: { position: 'absolute', left: space.md, right: space.md, bottom: 36, pointerEvents: 'box-none' },
  searchButton: { position: 'absolute', top: space.md, alignSelf: 'center', borderRadius: radius.round },
  closeButton: { alignSelf: 'flex-end' },
  selectedList: { maxHeight: 240 },
  selectedRows: { gap: space.md, padding: space.md },
});
