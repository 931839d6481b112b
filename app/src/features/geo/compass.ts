import type { Position } from '@expat/contract/geo';

/** Clockwise from north. */
const compassDirections = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

/** The direction of `to` as seen from `from`. It treats the earth as flat, which is accurate within a city. */
export function getCompassDirection(from: Position, to: Position): (typeof compassDirections)[number] {
  const eastOffset = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  const bearingTurns = Math.atan2(eastOffset, to.lat - from.lat) / (2 * Math.PI);
  return compassDirections.at(Math.round(bearingTurns * compassDirections.length)) ?? 'north';
}
