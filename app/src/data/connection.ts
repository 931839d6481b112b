import { serverTimeHeader } from '@expat/contract/core/request';
import { service } from '@expat/contract/service';
import { onlineManager } from '@tanstack/react-query';
import { backoffMs } from './backoff';

const probeTimeoutMs = 5000;
const longestProbeGapMs = 8000;

/** We are online while our server answers. The verdict is kept in TanStack Query's `onlineManager`. */
export interface Connection {
  /** Tells whether a reply came from our server, and not from a proxy or a hotel's sign-in page. */
  noteReply(serverTime: string | null): boolean;
  /** Asks the server whether it is there, and keeps asking until it is. */
  probe(): void;
  /** The server's time in Unix milliseconds, whatever the phone's clock says. */
  now(): number;
}

export function createConnection(serverUrl: string): Connection {
  let clockOffsetMs = 0;
  let failures = 0;
  let nextProbe: ReturnType<typeof setTimeout> | undefined;
  let isProbing = false;

  function noteReply(serverTime: string | null): boolean {
    if (serverTime === null) return false;
    clockOffsetMs = Number(serverTime) - Date.now();
    failures = 0;
    clearTimeout(nextProbe);
    onlineManager.setOnline(true);
    return true;
  }

  async function probe(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    clearTimeout(nextProbe);
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), probeTimeoutMs);
    const hasAnswered = await fetch(serverUrl + service.health.path, { signal: controller.signal }).then(
      ({ headers }) => noteReply(headers.get(serverTimeHeader)),
      () => false,
    );
    clearTimeout(timeout);
    isProbing = false;
    if (hasAnswered) return;

    onlineManager.setOnline(false);
    nextProbe = setTimeout(() => void probe(), backoffMs(failures++, longestProbeGapMs));
  }

  return { noteReply, probe: () => void probe(), now: () => Date.now() + clockOffsetMs };
}
