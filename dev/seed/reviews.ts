import type { Demo } from './demo.ts';

export async function seedReviews(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
