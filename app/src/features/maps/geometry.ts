import type { Position } from '../../ports/location';
import { type MapCamera, mapZoomRange } from '../../ports/maps';

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** MapLibre's world is 512 points wide at zoom 0. */
const worldSize = 512;
const equatorMetres = 40_075_017;
const maxMercatorLatitude = 85;
const streetZoom = 14.5;
const fitPadding = { x: 56, y: 48 };
const maxScaleWidth = 88;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const clampZoom = (zoom: number): number => clamp(zoom, mapZoomRange.min, mapZoomRange.max);

/** Web Mercator, with both axes from 0 to 1. */
function projectPosition({ lat, lng }: Position): Point {
  const latitude = toRadians(clamp(lat, -maxMercatorLatitude, maxMercatorLatitude));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

function unprojectPoint({ x, y }: Point): Position {
  return { lng: (x - 0.5) * 360, lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI };
}

/** The offset in points of `position` from the centre of the map. */
export function getScreenOffset(position: Position, { center, zoom }: MapCamera): Point {
  const [point, origin] = [projectPosition(position), projectPosition(center)];
  const scale = worldSize * 2 ** zoom;
  return { x: (point.x - origin.x) * scale, y: (point.y - origin.y) * scale };
}

export function isInView(position: Position, camera: MapCamera, { width, height }: Size): boolean {
  const { x, y } = getScreenOffset(position, camera);
  return Math.abs(x) < width / 2 && Math.abs(y) < height / 2;
}

/** The closest camera, up to street level, that shows all `positions`. The array must not be empty. */
export function fitCamera(positions: Position[], { width, height }: Size): MapCamera {
  const points = positions.map(projectPosition);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    Math.max(1, width - 2 * fitPadding.x) / (right - left),
    Math.max(1, height - 2 * fitPadding.y) / (bottom - top),
  );
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: clamp(Math.log2(scale / worldSize), mapZoomRange.min, streetZoom),
  };
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits the scale bar, and its width in points. */
export function computeScale({ center, zoom }: MapCamera): { metres: number; width: number } {
  const metresPerPoint = (equatorMetres * Math.cos(toRadians(center.lat))) / (worldSize * 2 ** zoom);
  const maxMetres = maxScaleWidth * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = ([5, 2].find((factor) => factor * magnitude <= maxMetres) ?? 1) * magnitude;
  return { metres, width: metres / metresPerPoint };
}
