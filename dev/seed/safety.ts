import type { Demo } from './demo.ts';

export async function seedSafety(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
