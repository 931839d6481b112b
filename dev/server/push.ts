import type { WebSocket } from '@fastify/websocket';
import type { PushMessage, PushResult } from '../../server/src/ports/push.ts';
import type { Server } from '../../server/src/server.ts';
import type { StandIn, Surroundings } from './stand-in.ts';

interface PushStandIn extends StandIn<'push'> {
  /** Every push sent, oldest first. */
  sentPushes: (PushMessage & { token: string })[];
}

/** Logs each push and delivers it over a WebSocket to the preview that holds its device token. */
export function startPush({ deliveries }: Surroundings): PushStandIn {
  const socketsByToken = new Map<string, WebSocket>();
  const sentPushes: PushStandIn['sentPushes'] = [];
  let server: Server;

  async function deliverPush(token: string, message: PushMessage): Promise<PushResult> {
    const [recipient] = await server.ctx.sql<{ address: string }[]>`
      select u.address from device_tokens d
      join sessions s on s.id = d.session_id join users u on u.id = s.user_id
      where d.token = ${token}`;
    if (!recipient) return { status: 'invalidToken' };

    server.ctx.log.info({ link: message.link }, 'push delivered');
    sentPushes.push({ ...message, token });
    deliveries.push({ channel: 'push', to: recipient.address, text: `${message.title}: ${message.body}` });
    socketsByToken.get(token)?.send(JSON.stringify(message));
    return { status: 'delivered' };
  }

  return {
    sentPushes,
    ports: { push: { send: (device, message) => deliverPush(device.token, message) } },
    attach(attachedServer) {
      server = attachedServer;
      server.http.get<{ Params: { token: string } }>(
        '/dev/push/:token',
        { websocket: true },
        (socket, { params }) => {
          socketsByToken.set(params.token, socket);
        },
      );
    },
  };
}
