import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';
// sharp requires the main thread to load it before any worker does, so that its libraries stay loaded.
import 'sharp';
import type { MediaTask, MediaTaskResult } from './task.ts';

function createPool(fileName: string, maxThreads: number, limits?: ResourceLimits): Piscina<MediaTask, MediaTaskResult> {
  return new Piscina({
    filename: new URL(fileName, import.meta.url).href,
    // Idle workers exit, which is the only way to release the HEIC decoder's WebAssembly memory.
    minThreads: 0,
    maxThreads,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 256, ...limits },
  });
}

/** Two photo workers leave half of libuv's four threads free. Videos queue separately from photos. */
export const workerPools = {
  photo: createPool('./photo-worker.ts', 2),
  // A small young generation is collected often, which promptly frees the buffers of copied samples.
  video: createPool('./video-worker.ts', 1, { maxYoungGenerationSizeMb: 1 }),
};
