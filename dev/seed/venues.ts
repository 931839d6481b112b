import type { Demo } from './demo.ts';

export async function seedVenues(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
