import { lazy, type ReactNode, Suspense, useEffect } from 'react';
import type { Maps, MapViewProps } from '../../../app/src/ports/maps';

function UnavailableMap({ onError }: MapViewProps): ReactNode {
  useEffect(() => onError(), [onError]);
  return null;
}

// maplibre-gl is a megabyte of script, so it is loaded with the first map.
const BrowserMap = lazy(() => import('./BrowserMap').catch(() => ({ default: UnavailableMap })));

function MapView(props: MapViewProps): ReactNode {
  return (
    <Suspense>
      <BrowserMap {...props} />
    </Suspense>
  );
}

export const maps: Maps = { MapView };
