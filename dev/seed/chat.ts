import type { Demo } from './demo.ts';

export async function seedChat(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
