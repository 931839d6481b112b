import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';
// sharp requires the main thread to load it before any worker does, so that its libraries stay loaded.
import 'sharp';
import { Refusal } from '../../../platform/refusal.ts';
import type { MediaTask, MediaTaskResult } from './task.ts';

const maxQueuedTaskCount = 200;
// Includes the time in the queue. On expiry the worker is terminated, so no file can block the pool.
const taskTimeoutMs = 180_000;

function createPool(
  fileName: string,
  maxThreads: number,
  limits?: ResourceLimits,
): Piscina<MediaTask, MediaTaskResult> {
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
const workerPools = {
  photo: createPool('./photo-worker.ts', 2),
  // A small young generation is collected often, which promptly frees the buffers of copied samples.
  video: createPool('./video-worker.ts', 1, { maxYoungGenerationSizeMb: 1 }),
};

/** Throws `unavailable` if the queue for `kind` is full. Call it before receiving the file. */
export function assertQueueCapacity(kind: keyof typeof workerPools): void {
  if (workerPools[kind].queueSize >= maxQueuedTaskCount) throw new Refusal('unavailable');
}

export async function runMediaTask(
  kind: keyof typeof workerPools,
  task: MediaTask,
): Promise<MediaTaskResult> {
  const signal = AbortSignal.timeout(taskTimeoutMs);
  try {
    return await workerPools[kind].run(task, { signal });
  } catch (error) {
    if (signal.aborted) throw new Refusal('unavailable');
    // Only a corrupt index exhausts the heap, and a retry of the same file would too.
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY')
      return { errorCode: `${kind}_unreadable` };
    throw error;
  }
}
