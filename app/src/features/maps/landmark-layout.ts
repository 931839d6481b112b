import type { Position } from '../../ports/location';
import type { MapCamera } from '../../ports/maps';
import { fitCamera, getScreenOffset, type Size } from './geometry';

/** The area that a named marker covers. */
export const namedMarkerSize = { width: 108, height: 48 };

/** Keeps a landmark's name inside the frame and above the scale bar. */
const frameMargins = { side: 44, top: 18, bottom: 60 };
const sufficientLandmarkCount = 5;
/** From 17 down to 12. */
const candidateZooms = Array.from({ length: 21 }, (_, index) => 17 - index / 4);

/** Keeps each candidate whose marker is in view and overlaps neither an earlier one nor one at `reserved`. */
export function selectLandmarks<Item extends Position>(
  candidates: Item[],
  reserved: Position[],
  camera: MapCamera,
  { width, height }: Size,
): Item[] {
  const occupied = reserved.map((position) => getScreenOffset(position, camera));
  const selected: Item[] = [];
  for (const candidate of candidates) {
    const { x, y } = getScreenOffset(candidate, camera);
    const isInView =
      Math.abs(x) < width / 2 - frameMargins.side &&
      y > frameMargins.top - height / 2 &&
      y < height / 2 - frameMargins.bottom;
    const isOverlapping = occupied.some(
      (other) =>
        Math.abs(other.x - x) < namedMarkerSize.width && Math.abs(other.y - y) < namedMarkerSize.height,
    );
    if (!isInView || isOverlapping) continue;
    occupied.push({ x, y });
    selected.push(candidate);
  }
  return selected;
}

/** The closest camera on `center` that shows the most `candidates`. Venue density varies too much for a fixed zoom. */
export function frameLandmarks(center: Position, candidates: Position[], size: Size): MapCamera {
  let best = { camera: { ...fitCamera([center], size), center }, count: 0 };
  for (const zoom of candidateZooms) {
    const camera = { center, zoom };
    const count = Math.min(
      sufficientLandmarkCount,
      selectLandmarks(candidates, [center], camera, size).length,
    );
    if (count > best.count) best = { camera, count };
  }
  return best.camera;
}
