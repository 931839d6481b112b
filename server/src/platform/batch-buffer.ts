const flushDelayMs = 250;
const maxBatchSize = 500;

export interface BatchBuffer<Item> {
  add(item: Item): void;
  /** Resolves once every item added so far has been written. */
  flush(): Promise<void>;
}

/** Collects items and passes them to `writeBatch` in order. `writeBatch` must handle its own errors. */
export function createBatchBuffer<Item>(writeBatch: (items: Item[]) => Promise<void>): BatchBuffer<Item> {
  const pendingItems: Item[] = [];
  let flushTimer: NodeJS.Timeout | undefined;
  let lastWrite = Promise.resolve();

  function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const items = pendingItems.splice(0);
    if (items.length > 0) lastWrite = lastWrite.then(() => writeBatch(items));
    return lastWrite;
  }

  return {
    add(item) {
      pendingItems.push(item);
      if (pendingItems.length >= maxBatchSize) void flush();
      else flushTimer ??= setTimeout(() => void flush(), flushDelayMs);
    },
    flush,
  };
}
