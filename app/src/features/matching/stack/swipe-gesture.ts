import type { Decision } from '@expat/contract/matching';

/** In points. A drag this long is a swipe at any speed. */
export const swipeDistance = 110;

const minDragDistance = 12;
const minFlingDistance = 40;
/** In points per millisecond. */
const minFlingVelocity = 0.6;

/** Steeper drags are left to the card's vertical scroll. */
export function isHorizontalDrag({ dx, dy }: { dx: number; dy: number }): boolean {
  return Math.abs(dx) > Math.max(minDragDistance, 1.5 * Math.abs(dy));
}

export function classifySwipe({ dx, vx }: { dx: number; vx: number }): Decision | undefined {
  const outwardVelocity = vx * Math.sign(dx);
  const requiredDistance = outwardVelocity >= minFlingVelocity ? minFlingDistance : swipeDistance;
  if (Math.abs(dx) < requiredDistance || outwardVelocity <= -minFlingVelocity) return undefined;
  return dx > 0 ? 'like' : 'pass';
}
