import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useFormat } from '../../i18n';
import { useDevice } from '../../ports/device';
import type { MapCamera, MapMarker } from '../../ports/maps';
import { Row, space, Text, themedStyles, useMotionMs } from '../../ui';
import { useDevicePosition } from '../geo';
import { computeScale } from './geometry';
import { MapControls } from './MapControls';
import { DeviceMarker } from './markers';
import { useStrings } from './strings';
import { useMapStyle } from './use-map-style';
import type { MapViewport } from './use-map-viewport';

interface MapFrameProps {
  viewport: MapViewport;
  markers: MapMarker[];
  isInteractive: boolean;
  /** Replaces the frame if the map cannot load. */
  fallback: ReactNode;
  /** Without it, the frame fills its parent. */
  style?: StyleProp<ViewStyle>;
  /** Rendered over the map. */
  children?: ReactNode;
}

/** A map with the app's style, the device's position, a scale bar and the data credits. */
export function MapFrame({
  viewport,
  markers,
  isInteractive,
  fallback,
  style,
  children,
}: MapFrameProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { MapView } = useDevice().maps;
  const { position } = useDevicePosition();
  const transitionMs = useMotionMs();
  const { view } = viewport;
  const { mapStyle, attribution } = useMapStyle(view?.target.center ?? { lat: 0, lng: 0 });
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return fallback;

  const deviceMarkers = position
    ? [{ key: 'device', position, label: t('yourLocation'), content: <DeviceMarker /> }]
    : [];
  return (
    <View onLayout={viewport.handleLayout} style={[styles.frame, style ?? styles.fill]}>
      {view && (
        <>
          <MapView
            label={t('map')}
            mapStyle={mapStyle}
            targetCamera={view.target}
            transitionMs={transitionMs}
            isInteractive={isInteractive}
            markers={[...deviceMarkers, ...markers]}
            onCameraChange={viewport.handleCameraChange}
            onError={() => setHasFailed(true)}
          />
          <Row align="flex-end" justify="space-between" style={styles.legend}>
            <ScaleBar camera={view.current} />
            <Text tone="muted" allowFontScaling={false} style={styles.legendText}>
              {attribution}
            </Text>
          </Row>
          {isInteractive && <MapControls camera={view.current} onMove={viewport.moveTo} />}
        </>
      )}
      {children}
    </View>
  );
}

function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const styles = useStyles();
  const { metres, width } = computeScale(camera);
  const distance = useFormat().distance(metres);
  return (
    <View accessible role="img" aria-label={useStrings()('scale', { distance })}>
      <Text tone="muted" allowFontScaling={false} style={styles.legendText}>
        {distance}
      </Text>
      <View style={[styles.scaleBar, { width }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { overflow: 'hidden', backgroundColor: palette.inset },
  fill: { flex: 1 },
  legend: { position: 'absolute', left: space.md, right: space.md, bottom: space.sm, pointerEvents: 'none' },
  legendText: { fontSize: 10, lineHeight: 14 },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.muted },
}));
