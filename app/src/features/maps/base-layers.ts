import type { Position as Coordinates, FeatureCollection, MultiLineString, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import landTopology from 'world-atlas/land-110m.json';
import type { Position } from '../../ports/location';

const gridLinesPerSide = 150;

/** world-atlas rings jump by 360° at the antimeridian, which a flat map would draw as a band around the world. */
function unwrapRing(ring: Coordinates[]): Coordinates[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [Number(previousLng.toFixed(2)), Number(lat.toFixed(2))];
  });
}

let cachedLand: MultiPolygon | undefined;

/** Natural Earth land at 1:110 million, without borders. */
export function getLandGeometry(): MultiPolygon {
  if (cachedLand) return cachedLand;
  const topology = landTopology as unknown as Topology<{ land: GeometryCollection }>;
  const { features } = feature(topology, topology.objects.land) as FeatureCollection<MultiPolygon>;
  const polygons = features.flatMap(({ geometry }) => geometry.coordinates);
  cachedLand = { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(unwrapRing)) };
  return cachedLand;
}

/** A square grid around `center`, which shows movement and distance on a map that has no streets. */
export function buildGrid({ lat, lng }: Position, latitudeStep: number): MultiLineString {
  const longitudeStep = latitudeStep / Math.cos((lat * Math.PI) / 180);
  const getCorner = (column: number, row: number): Coordinates => [
    Number((lng + column * longitudeStep).toFixed(5)),
    Number((lat + row * latitudeStep).toFixed(5)),
  ];
  const indexes = Array.from({ length: 2 * gridLinesPerSide + 1 }, (_, index) => index - gridLinesPerSide);
  return {
    type: 'MultiLineString',
    coordinates: indexes.flatMap((index) => [
      [getCorner(index, -gridLinesPerSide), getCorner(index, gridLinesPerSide)],
      [getCorner(-gridLinesPerSide, index), getCorner(gridLinesPerSide, index)],
    ]),
  };
}
