import type { Demo } from './demo.ts';

export async function seedFeed(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
