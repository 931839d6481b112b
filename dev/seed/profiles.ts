import type { Demo } from './demo.ts';

export async function seedProfiles(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
