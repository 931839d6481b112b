import type { Demo } from './demo.ts';

export async function seedMatching(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
