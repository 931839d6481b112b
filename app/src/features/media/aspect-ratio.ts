const minAspectRatio = 4 / 5;
const maxAspectRatio = 16 / 9;

/** Clamped, so that a full-width photo or video neither fills the screen nor shrinks to a strip. */
export function getDisplayAspectRatio({ width, height }: { width: number; height: number }): number {
  return Math.min(maxAspectRatio, Math.max(minAspectRatio, width / height));
}
