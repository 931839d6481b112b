import { EventEmitter, once } from 'node:events';
import { eventSchemas } from '@expat/contract/api';
import { socketPath } from '@expat/contract/core/socket';
import { WebSocket } from 'ws';
import { parseStrictly } from '../../dev/client.ts';

/** An authenticated socket whose every event is held strictly to the contract. */
export async function openSocket(serverUrl, token) {
  const socket = new WebSocket(serverUrl + socketPath);
  const arrivals = new EventEmitter().setMaxListeners(0);
  const events = [];
  const taken = new Set();
  const closed = once(socket, 'close').then(([code]) => code);
  const send = (frame) => socket.send(JSON.stringify(frame));

  socket.on('message', (bytes) => {
    const { type, data } = JSON.parse(bytes);
    events.push({ type, data: parseStrictly(eventSchemas[type], data, `The event ${type}`) });
    arrivals.emit('event');
  });

  /** The data of the next event of a type, which may already have arrived. */
  async function next(type) {
    const signal = AbortSignal.timeout(20_000);
    for (;;) {
      const event = events.find((candidate) => candidate.type === type && !taken.has(candidate));
      if (event) {
        taken.add(event);
        return event.data;
      }
      await once(arrivals, 'event', { signal }).catch(() =>
        Promise.reject(new Error(`No ${type} event came`)),
      );
    }
  }

  await once(socket, 'open');
  send({ type: 'authenticate', token });
  const closeCode = await Promise.race([once(arrivals, 'event').then(() => undefined), closed]);
  if (closeCode) throw Object.assign(new Error(`The socket closed with ${closeCode}`), { code: closeCode });

  return {
    raw: socket,
    events,
    closed,
    next,
    send,
    async subscribe(topic) {
      send({ type: 'subscribe', topic });
      await next('subscribed');
    },
    close() {
      socket.close();
      return closed;
    },
  };
}
