import { transportLimits } from '@expat/contract/core/limits';
import { type ClientFrame, clientFrame, closeCodes, heartbeatSeconds } from '@expat/contract/core/socket';
import type { WebSocket } from '@fastify/websocket';
import { checkSession } from '../auth/session-access.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../refusal.ts';
import { audiences, sendFrame, type SocketHub } from './hub.ts';
import { toFrame } from './realtime.ts';

const maxFramesPerHeartbeat = 300;

function parseFrame(bytes: Buffer): ClientFrame | undefined {
  try {
    return clientFrame.parse(JSON.parse(bytes.toString()));
  } catch {
    return undefined;
  }
}

/** Runs one socket: authentication, topics and heartbeats. */
export function serveSocket(ctx: Context, hub: SocketHub, socket: WebSocket): void {
  let state: 'new' | 'checking' | 'ready' = 'new';
  let ownAudiences: string[] = [];
  const topics = new Set<string>();
  let hasAnswered = true;
  let framesSinceHeartbeat = 0;

  async function authenticate(token: string): Promise<void> {
    state = 'checking';
    try {
      const claims = ctx.tokens.verify(token);
      await checkSession(ctx, claims, 'account');
      if (socket.readyState !== socket.OPEN) return;

      ownAudiences = [
        audiences.everyone,
        audiences.member(claims.memberId),
        audiences.session(claims.sessionId),
      ];
      for (const audience of ownAudiences) hub.join(audience, socket);
      // A sign-out announced during the first check found no socket to close.
      await checkSession(ctx, claims, 'account');
      state = 'ready';
      sendFrame(socket, toFrame('ready', {}));
    } catch (error) {
      socket.close(error instanceof Refusal ? closeCodes.signedOut : closeCodes.reconnect);
    }
  }

  function subscribe(topic: string): void {
    if (topics.add(topic).size > transportLimits.topicsPerSocket) return socket.close(closeCodes.tooFast);
    hub.join(audiences.topic(topic), socket);
    sendFrame(socket, toFrame('subscribed', { topic }));
  }

  function unsubscribe(topic: string): void {
    topics.delete(topic);
    hub.leave(audiences.topic(topic), socket);
  }

  const heartbeat = setInterval(() => {
    if (state !== 'ready' || !hasAnswered) return socket.terminate();
    hasAnswered = false;
    framesSinceHeartbeat = 0;
    socket.ping();
    // Phones cannot see pings, so they get a frame as well.
    sendFrame(socket, toFrame('heartbeat', {}));
  }, heartbeatSeconds * 1000);

  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', (bytes: Buffer) => {
    if (++framesSinceHeartbeat > maxFramesPerHeartbeat) return socket.close(closeCodes.tooFast);
    const frame = parseFrame(bytes);
    if (frame?.type === 'authenticate' && state === 'new') void authenticate(frame.token);
    else if (frame?.type === 'subscribe' && state === 'ready') subscribe(frame.topic);
    else if (frame?.type === 'unsubscribe' && state === 'ready') unsubscribe(frame.topic);
    else socket.close(closeCodes.badFrame);
  });
  socket.on('close', () => {
    clearInterval(heartbeat);
    topics.forEach(unsubscribe);
    for (const audience of ownAudiences) hub.leave(audience, socket);
  });
}
