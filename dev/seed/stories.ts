import type { Demo } from './demo.ts';

export async function seedStories(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
