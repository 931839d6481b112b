import type { Demo } from './demo.ts';

export async function seedGuides(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
