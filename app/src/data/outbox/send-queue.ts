import { backoffMs } from '../backoff';

const maxRetryDelayMs = 60_000;

export type SendResult = 'processed' | 'retry' | 'empty';

export interface SendQueue {
  /** Sends items until the queue is empty or one needs a retry, which is then scheduled with backoff. */
  flush(): Promise<void>;
  stop(): void;
}

/** Calls `sendNext`, which attempts the oldest item, never concurrently with itself. */
export function createSendQueue(
  sendNext: () => Promise<SendResult>,
  onError: (error: unknown) => void,
): SendQueue {
  let lastFlush = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function sendItems(): Promise<void> {
    clearTimeout(retryTimer);
    let result: SendResult = 'processed';
    while (result === 'processed' && !isStopped) {
      result = await sendNext().catch((error) => {
        onError(error);
        return 'retry' as const;
      });
      failureCount = result === 'retry' ? failureCount + 1 : 0;
    }
    if (result === 'retry' && !isStopped) {
      retryTimer = setTimeout(() => void flush(), backoffMs(failureCount, maxRetryDelayMs));
    }
  }

  function flush(): Promise<void> {
    lastFlush = lastFlush.then(sendItems);
    return lastFlush;
  }

  return {
    flush,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
