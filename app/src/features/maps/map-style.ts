import type { Position } from '../../ports/location';
import type { Palette } from '../../ui';
import { buildGrid, getLandGeometry } from './base-layers';

interface StyleOptions {
  palette: Palette;
  gridCenter: Position;
  /** The URL of a PMTiles archive in the Protomaps basemap schema. */
  tilesUrl: string | undefined;
}

/** The zoom at which the bundled coastline gives way to the grid and the street tiles. */
const cityZoom = 8.5;

const interpolateByZoom = (...stops: (number | string)[]): unknown[] => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops,
];

// Protomaps renamed `pmap:kind` to `kind` in version 4 of its schema.
const featureKind = ['coalesce', ['get', 'kind'], ['get', 'pmap:kind']];
const matchKinds = (...kinds: string[]): unknown[] => ['match', featureKind, kinds, true, false];
const isPolygon = ['==', ['geometry-type'], 'Polygon'];

function buildBundledLayers({ jadeTint, inset, hairline, outline }: Palette): object[] {
  const gridPaint = { 'line-color': hairline, 'line-width': 1 };
  return [
    // The bundled coastline is off by tens of kilometres, so the sea fades out before it can cover a venue.
    {
      id: 'sea',
      type: 'background',
      paint: { 'background-color': interpolateByZoom(6, jadeTint, cityZoom, inset) },
    },
    { id: 'land', type: 'fill', source: 'land', maxzoom: cityZoom, paint: { 'fill-color': inset } },
    {
      id: 'coast',
      type: 'line',
      source: 'land',
      maxzoom: cityZoom,
      paint: { 'line-color': outline, 'line-opacity': interpolateByZoom(6, 0.4, cityZoom, 0) },
    },
    { id: 'city-grid', type: 'line', source: 'cityGrid', minzoom: cityZoom, maxzoom: 12.5, paint: gridPaint },
    { id: 'street-grid', type: 'line', source: 'streetGrid', minzoom: 12.5, paint: gridPaint },
  ];
}

function buildStreetLayers({ inset, jade, jadeTint, hairline, surface }: Palette): object[] {
  const buildFill = (sourceLayer: string, filter: unknown[], color: string, opacity = 1): object => ({
    id: sourceLayer,
    type: 'fill',
    source: 'streets',
    minzoom: cityZoom,
    'source-layer': sourceLayer,
    filter,
    paint: { 'fill-color': color, 'fill-opacity': opacity },
  });
  const buildRoads = (kinds: string[], width: number): object => ({
    id: kinds.join(),
    type: 'line',
    source: 'streets',
    minzoom: cityZoom,
    'source-layer': 'roads',
    filter: matchKinds(...kinds),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': surface, 'line-width': interpolateByZoom(9, width / 5, 14, width, 18, width * 4) },
  });
  return [
    buildFill('earth', isPolygon, inset),
    buildFill('landuse', matchKinds('park', 'garden', 'forest', 'wood'), jadeTint),
    buildFill('water', isPolygon, jade, 0.25),
    buildFill('buildings', isPolygon, hairline),
    buildRoads(['other', 'path'], 0.8),
    buildRoads(['minor_road'], 2),
    buildRoads(['medium_road', 'major_road', 'highway'], 4),
  ];
}

/** A MapLibre style without symbol layers, so that it needs no glyph or sprite server. */
export function buildMapStyle({ palette, gridCenter, tilesUrl }: StyleOptions): object {
  return {
    version: 8,
    sources: {
      land: { type: 'geojson', data: getLandGeometry() },
      cityGrid: { type: 'geojson', data: buildGrid(gridCenter, 0.018) },
      streetGrid: { type: 'geojson', data: buildGrid(gridCenter, 0.0018) },
      ...(tilesUrl && { streets: { type: 'vector', url: `pmtiles://${tilesUrl}` } }),
    },
    layers: [...buildBundledLayers(palette), ...(tilesUrl ? buildStreetLayers(palette) : [])],
  };
}
