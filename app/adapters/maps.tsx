import {
  Camera,
  type CameraRef,
  type LngLat,
  Map as NativeMap,
  Marker,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import type { Position } from '../src/ports/location';
import { type Maps, type MapViewProps, mapZoomRange, markerAnchorOffset } from '../src/ports/maps';

const toLngLat = ({ lng, lat }: Position): LngLat => [lng, lat];

function MapView({
  label,
  mapStyle,
  targetCamera,
  transitionMs,
  isInteractive,
  markers,
  onCameraChange,
  onError,
}: MapViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const viewState = { center: toLngLat(targetCamera.center), zoom: targetCamera.zoom };
  // The library mounts Camera only after its first layout. Until then initialViewState applies instead.
  const moveCamera = useEffectEvent(() =>
    cameraRef.current?.easeTo({ ...viewState, duration: transitionMs }),
  );
  useEffect(() => moveCamera(), [targetCamera]);

  return (
    <NativeMap
      accessibilityLabel={label}
      mapStyle={mapStyle as StyleSpecification | string}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      // The app credits the sources of its own style. Only the library knows those of a hosted style.
      attribution={typeof mapStyle === 'string'}
      attributionPosition={{ bottom: 8, right: 8 }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onCameraChange({ center: { lng: center[0], lat: center[1] }, zoom })
      }
      onDidFailLoadingMap={() => onError()}
    >
      <Camera
        ref={cameraRef}
        initialViewState={viewState}
        minZoom={mapZoomRange.min}
        maxZoom={mapZoomRange.max}
      />
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          id={marker.key}
          lngLat={toLngLat(marker.position)}
          anchor="top"
          offset={[0, -markerAnchorOffset]}
          onPress={marker.onPress}
        >
          <View
            accessible
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.label}
            accessibilityActions={marker.onPress && [{ name: 'activate' }]}
            onAccessibilityAction={marker.onPress}
          >
            {marker.content}
          </View>
        </Marker>
      ))}
    </NativeMap>
  );
}

export const maps: Maps = { MapView };
