import type { EventData, EventType } from '@expat/contract/api';
import { type ClientFrame, closeCodes, heartbeatSeconds, socketPath } from '@expat/contract/core/socket';
import { backoffMs } from './backoff';

const longestSilenceMs = (heartbeatSeconds + 10) * 1000;
const longestReconnectGapMs = 15_000;

/** The account's WebSocket, which keeps reconnecting until closed. Each `on` and `watch` returns a way to stop. */
export interface Socket {
  on<Type extends EventType>(type: Type, listener: (data: EventData<Type>) => void): () => void;
  watch(topic: string): () => void;
  /** Connects afresh now. A socket that lived through a change of network may be dead without knowing. */
  reconnect(): void;
  close(): void;
}

interface SocketOptions {
  serverUrl: string;
  token: string;
  onReadyChange: (isReady: boolean) => void;
  onLost: () => void;
  onSignedOut: () => void;
}

interface ServerFrame {
  type: EventType;
  data: never;
}

export function createSocket({
  serverUrl,
  token,
  onReadyChange,
  onLost,
  onSignedOut,
}: SocketOptions): Socket {
  const listeners = new Set<{ type: EventType; listener: (data: never) => void }>();
  const topics: string[] = [];
  let socket: WebSocket | undefined;
  let isReady = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const send = (frame: ClientFrame): void => socket?.send(JSON.stringify(frame));

  function schedule(next: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(next, delayMs);
  }

  function close(): void {
    clearTimeout(timer);
    const closing = socket;
    socket = undefined;
    closing?.close();
    isReady = false;
    onReadyChange(false);
  }

  function lose(): void {
    close();
    onLost();
    schedule(reconnect, backoffMs(failures++, longestReconnectGapMs));
  }

  function receive({ type, data }: ServerFrame): void {
    schedule(lose, longestSilenceMs);
    if (type === 'ready') {
      isReady = true;
      failures = 0;
      new Set(topics).forEach((topic) => send({ type: 'subscribe', topic }));
      onReadyChange(true);
    }
    for (const entry of listeners) if (entry.type === type) entry.listener(data);
  }

  function reconnect(): void {
    close();
    const opened = new WebSocket(serverUrl.replace(/^http/, 'ws') + socketPath);
    socket = opened;
    schedule(lose, longestSilenceMs);
    opened.onopen = () => opened.send(JSON.stringify({ type: 'authenticate', token } satisfies ClientFrame));
    opened.onmessage = ({ data }) => {
      if (socket === opened) receive(JSON.parse(String(data)) as ServerFrame);
    };
    opened.onclose = ({ code }) => {
      if (socket !== opened) return;
      if (code !== closeCodes.signedOut) return lose();
      close();
      onSignedOut();
    };
  }

  return {
    on(type, listener) {
      const entry = { type, listener };
      listeners.add(entry);
      return () => void listeners.delete(entry);
    },
    watch(topic) {
      topics.push(topic);
      if (isReady) send({ type: 'subscribe', topic });
      return () => {
        topics.splice(topics.indexOf(topic), 1);
        if (isReady && !topics.includes(topic)) send({ type: 'unsubscribe', topic });
      };
    },
    reconnect,
    close,
  };
}
