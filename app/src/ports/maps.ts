import type { ComponentType, ReactElement } from 'react';
import type { Position } from './location';

export const mapZoomRange = { min: 0, max: 18 } as const;

/** The distance in points from the top edge of a marker's content to the position that it marks. */
export const markerAnchorOffset = 22;

export interface MapCamera {
  center: Position;
  zoom: number;
}

/** A React view on the map. Unlike a symbol layer, it renders any script without a glyph server. */
export interface MapMarker {
  key: string;
  position: Position;
  label: string;
  content: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  label: string;
  /** A MapLibre style document, or its URL. */
  mapStyle: object | string;
  /** The map moves to it whenever a new object is passed. Gestures move the map without changing it. */
  targetCamera: MapCamera;
  transitionMs: number;
  isInteractive: boolean;
  markers: MapMarker[];
  /** Called when a gesture or a transition ends. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called when the map cannot render or its style fails to load. A missing tile is not an error. */
  onError: () => void;
}

export interface Maps {
  MapView: ComponentType<MapViewProps>;
}
