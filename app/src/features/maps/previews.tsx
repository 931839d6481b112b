import type { VenueMarker } from '@expat/contract/maps';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import type { MapMarker } from '../../ports/maps';
import { Icon, radius, space, themedStyles, Touchable } from '../../ui';
import { getVenueName } from '../venues';
import { MapFrame } from './MapFrame';
import { NumberMarker } from './markers';
import { useStrings } from './strings';
import { type MapViewport, useMapViewport } from './use-map-viewport';
import { useVenueMap } from './use-venue-map';

interface MapPreviewProps {
  viewport: MapViewport;
  markers: MapMarker[];
  label: string;
  onPress: () => void;
}

/** A static map for a scrolling page. It renders nothing if the map cannot load. */
export function MapPreview({ viewport, markers, label, onPress }: MapPreviewProps): ReactNode {
  const styles = useStyles();
  // A map is slow to mount, so the rest of the page renders first.
  const isMapMounted = useDeferredValue(true, false);
  if (!isMapMounted) return <View style={styles.preview} />;

  return (
    <MapFrame
      viewport={viewport}
      markers={markers}
      isInteractive={false}
      fallback={null}
      style={styles.preview}
    >
      <Touchable label={label} onPress={onPress} style={StyleSheet.absoluteFill}>
        <View style={styles.expandIcon}>
          <Icon shape={Maximize2} size={15} />
        </View>
      </Touchable>
    </MapFrame>
  );
}

/** A venue's pin among its neighbours. A press opens the full-screen map. */
export function VenueMap({ venue }: { venue: VenueMarker }): ReactNode {
  const navigation = useNavigation();
  const { viewport, markers } = useVenueMap(venue);
  return (
    <MapPreview
      viewport={viewport}
      markers={markers}
      label={useStrings()('openMap')}
      onPress={() => navigation.push('VenueLocation', { venueId: venue.id })}
    />
  );
}

/** Venues as numbered pins. `venues` must not be empty. */
export function NumberedVenuesMap({
  venues,
  onPress,
}: {
  venues: VenueMarker[];
  onPress: () => void;
}): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const markers = venues.map((venue, index) => ({
    key: venue.id,
    position: venue,
    label: `${index + 1}. ${getVenueName(venue, locale)}`,
    content: <NumberMarker value={index + 1} variant="result" />,
  }));
  return (
    <MapPreview viewport={useMapViewport(venues)} markers={markers} label={t('openMap')} onPress={onPress} />
  );
}

const useStyles = themedStyles((palette) => ({
  preview: { height: 220, borderRadius: radius.card, borderWidth: 1, borderColor: palette.hairline },
  expandIcon: {
    alignSelf: 'flex-end',
    margin: space.sm,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
}));
