import type { WebSocket } from '@fastify/websocket';

// A phone this far behind is cut off; it catches up over HTTP when it returns.
const maxBufferedBytes = 512 * 1024;

/** This process's open sockets, grouped into audiences. */
export interface SocketHub {
  join(audience: string, socket: WebSocket): void;
  leave(audience: string, socket: WebSocket): void;
  send(audience: string, frame: string): void;
  close(audience: string, code: number): void;
  size(audience: string): number;
  sessionIds(): string[];
}

export const audiences = {
  everyone: 'everyone',
  member: (id: string): string => `member/${id}`,
  session: (id: string): string => `session/${id}`,
  topic: (name: string): string => `topic/${name}`,
};

export function sendFrame(socket: WebSocket, frame: string): void {
  if (socket.bufferedAmount > maxBufferedBytes) socket.terminate();
  else socket.send(frame);
}

export function createSocketHub(): SocketHub {
  const groups = new Map<string, Set<WebSocket>>();
  return {
    join(audience, socket) {
      groups.set(audience, (groups.get(audience) ?? new Set<WebSocket>()).add(socket));
    },
    leave(audience, socket) {
      const group = groups.get(audience);
      group?.delete(socket);
      if (group?.size === 0) groups.delete(audience);
    },
    send: (audience, frame) => groups.get(audience)?.forEach((socket) => sendFrame(socket, frame)),
    close: (audience, code) => groups.get(audience)?.forEach((socket) => socket.close(code)),
    size: (audience) => groups.get(audience)?.size ?? 0,
    sessionIds() {
      const prefix = audiences.session('');
      return [...groups.keys()]
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length));
    },
  };
}
