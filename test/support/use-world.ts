import { afterAll, beforeAll, expect } from 'vitest';
import { startWorld } from './world.ts';

/** One world for the whole test file. */
export function useWorld(options) {
  const world = {};
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  afterAll(() => world.close());
  return world;
}

export async function expectRefusal(call, code) {
  await expect(call).rejects.toMatchObject({ code });
}
