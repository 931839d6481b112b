import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Position } from '../../ports/location';
import type { MapCamera } from '../../ports/maps';
import { clampZoom, fitCamera, type Size } from './geometry';

interface Cameras {
  /** The camera that was last requested. */
  target: MapCamera;
  /** The camera after the last gesture or transition. */
  current: MapCamera;
}

export interface MapViewport {
  /** Undefined until the map's frame has been measured. */
  view: (Cameras & Size) | undefined;
  moveTo: (camera: MapCamera) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleCameraChange: (camera: MapCamera) => void;
}

/** Tracks a map's camera, and refits it whenever `focusPositions` changes. The array must not be empty. */
export function useMapViewport(
  focusPositions: Position[],
  computeCamera = (size: Size): MapCamera => fitCamera(focusPositions, size),
): MapViewport {
  const [size, setSize] = useState<Size>();
  const [cameras, setCameras] = useState<Cameras>();
  const [fittedKey, setFittedKey] = useState<string>();

  function moveTo({ center, zoom }: MapCamera): void {
    const camera = { center: { lat: center.lat, lng: center.lng }, zoom: clampZoom(zoom) };
    setCameras({ target: camera, current: camera });
  }

  const focusKey = focusPositions.map(({ lat, lng }) => `${lat},${lng}`).join();
  if (size && focusKey !== fittedKey) {
    setFittedKey(focusKey);
    moveTo(computeCamera(size));
  }

  return {
    view: size && cameras && { ...size, ...cameras },
    moveTo,
    handleLayout({ nativeEvent: { layout } }) {
      // A screen that is covered by another may be laid out with no size.
      if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
    handleCameraChange: (current) => setCameras((previous) => previous && { ...previous, current }),
  };
}
