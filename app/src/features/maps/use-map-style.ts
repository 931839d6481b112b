import { maps } from '@expat/contract/maps';
import { useMemo } from 'react';
import { useIsOnline, useServiceConfig, useServices } from '../../data';
import type { Position } from '../../ports/location';
import { usePalette } from '../../ui';
import { buildMapStyle } from './map-style';

interface MapStyle {
  mapStyle: object | string;
  /** Null for a hosted style, which carries its own. */
  attribution: string | null;
}

/** Rounded, so that the style is not reloaded when the centre moves within a city. */
const roundToGrid = (degrees: number): number => Math.round(degrees * 4) / 4;

/** The operator's hosted style or tiles when online, otherwise the bundled data alone. */
export function useMapStyle(center: Position): MapStyle {
  const palette = usePalette();
  const { api } = useServices();
  const config = useServiceConfig()?.map;
  const isOnline = useIsOnline();
  const styleUrl = isOnline ? config?.styleUrl : undefined;
  const tilesUrl = isOnline && config?.hasTiles ? api.urlOf(maps.getTilesFile, {}) : undefined;
  const [lat, lng] = [roundToGrid(center.lat), roundToGrid(center.lng)];

  return useMemo(() => {
    if (styleUrl) return { mapStyle: styleUrl, attribution: null };
    return {
      mapStyle: buildMapStyle({ palette, gridCenter: { lat, lng }, tilesUrl }),
      attribution: `${tilesUrl ? 'Protomaps' : 'Natural Earth'} · © OpenStreetMap`,
    };
  }, [styleUrl, tilesUrl, palette, lat, lng]);
}
