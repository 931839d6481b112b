import type { Demo } from './demo.ts';

export async function seedEvents(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
