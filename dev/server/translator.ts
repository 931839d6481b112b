import type { StandIn, Surroundings } from './stand-in.ts';

export function startTranslator(surroundings: Surroundings): Promise<StandIn<'translator'>> {
  void surroundings;
  return Promise.resolve({ ports: {} });
}
