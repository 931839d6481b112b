import type { Demo } from './demo.ts';

export async function seedWallet(demo: Demo): Promise<void> {
  await Promise.resolve(demo);
}
