import type { Position } from '@expat/contract/geo';
import { z } from 'zod';

/** A centre, with the area or length of its shape. */
interface WeightedPosition extends Position {
  weight: number;
}

const coordinate = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);
const point = z.tuple([coordinate, coordinate], z.unknown()).transform(([lng, lat]) => ({ lat, lng }));
const path = z.array(point);
const paths = z.array(path);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: point }),
  z.object({ type: z.literal('MultiPoint'), coordinates: path }),
  z.object({ type: z.literal('LineString'), coordinates: path }),
  z.object({ type: z.literal('MultiLineString'), coordinates: paths }),
  z.object({ type: z.literal('Polygon'), coordinates: paths }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(paths) }),
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(z.unknown()) }),
]);

/** Below this area in square degrees (1 cm²) or length in degrees, a shape is degenerate. */
const minWeight = 1e-14;

function computeMean(parts: WeightedPosition[]): WeightedPosition | undefined {
  const weight = parts.reduce((sum, part) => sum + part.weight, 0);
  if (Math.abs(weight) < minWeight) return undefined;
  return {
    lat: parts.reduce((sum, part) => sum + part.lat * part.weight, 0) / weight,
    lng: parts.reduce((sum, part) => sum + part.lng * part.weight, 0) / weight,
    weight: Math.abs(weight),
  };
}

function listSegments(points: Position[]): [Position, Position][] {
  return points.map((end, index) => [points[index - 1] ?? end, end]);
}

function findLineCentre(points: Position[]): WeightedPosition | undefined {
  const midpoints = listSegments(points).map(([a, b]) => ({
    lat: (a.lat + b.lat) / 2,
    lng: (a.lng + b.lng) / 2,
    weight: Math.hypot(a.lat - b.lat, a.lng - b.lng),
  }));
  return computeMean(midpoints) ?? (points[0] && { ...points[0], weight: 0 });
}

/** The centroid of a ring, as the mean of a fan of signed triangles. */
function findAreaCentre(ring: Position[] = []): WeightedPosition | undefined {
  const [apex] = ring;
  if (!apex) return undefined;
  const triangles = listSegments(ring).map(([a, b]) => ({
    lat: (apex.lat + a.lat + b.lat) / 3,
    lng: (apex.lng + a.lng + b.lng) / 3,
    weight: ((a.lng - apex.lng) * (b.lat - apex.lat) - (b.lng - apex.lng) * (a.lat - apex.lat)) / 2,
  }));
  return computeMean(triangles) ?? { ...apex, weight: 0 };
}

/** The mean of several parts could lie outside all of them, so the largest part is used. */
function findLargest(centres: (WeightedPosition | undefined)[]): Position | undefined {
  return centres.filter((centre) => centre !== undefined).sort((a, b) => b.weight - a.weight)[0];
}

/** The centre of a GeoJSON geometry, or undefined if it is invalid or empty. */
export function findCentre(value: unknown): Position | undefined {
  const geometry = geometrySchema.safeParse(value).data;
  switch (geometry?.type) {
    case 'Point':
      return geometry.coordinates;
    case 'MultiPoint':
      return computeMean(geometry.coordinates.map((position) => ({ ...position, weight: 1 })));
    case 'LineString':
      return findLineCentre(geometry.coordinates);
    case 'MultiLineString':
      return findLargest(geometry.coordinates.map(findLineCentre));
    case 'Polygon':
      return findAreaCentre(geometry.coordinates[0]);
    case 'MultiPolygon':
      return findLargest(geometry.coordinates.map(([outerRing]) => findAreaCentre(outerRing)));
    case 'GeometryCollection':
      return findCentre(geometry.geometries[0]);
    default:
      return undefined;
  }
}
