import type { StandIn, Surroundings } from './stand-in.ts';

export function startPush(surroundings: Surroundings): StandIn<'push'> {
  void surroundings;
  return { ports: {} };
}
