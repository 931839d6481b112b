import type { EventData, EventType } from '@expat/contract/api';
import { closeCodes } from '@expat/contract/core/socket';
import type { Context } from '../context.ts';
import { recordFault } from '../faults.ts';
import { openBus } from './bus.ts';
import { audiences, type SocketHub } from './hub.ts';

/**
 * Reaches open sockets on every process. Call it after the commit. Delivery is not promised, so whatever
 * an event says must also be readable over HTTP.
 */
export interface Realtime {
  toMembers<Type extends EventType>(memberIds: string[], type: Type, data: EventData<Type>): void;
  toTopic<Type extends EventType>(topic: string, type: Type, data: EventData<Type>): void;
  disconnectSession(sessionId: string): void;
  disconnectMember(memberId: string): void;
  close(): Promise<void>;
}

type Dispatch = { to: string[] } & ({ frame: string } | { closeCode: number });

export function toFrame<Type extends EventType>(type: Type, data: EventData<Type>): string {
  return JSON.stringify({ type, data });
}

export async function openRealtime(
  ctx: Pick<Context, 'sql' | 'log' | 'errorReporter'>,
  hub: SocketHub,
): Promise<Realtime> {
  const bus = await openBus<Dispatch>(ctx.sql, {
    onMessage(dispatch) {
      for (const audience of dispatch.to) {
        if ('frame' in dispatch) hub.send(audience, dispatch.frame);
        else hub.close(audience, dispatch.closeCode);
      }
    },
    onGap: () => hub.close(audiences.everyone, closeCodes.reconnect),
    onFault: (error) => recordFault(ctx, error, 'socket fan-out'),
  });

  return {
    toMembers: (ids, type, data) =>
      bus.publish({ to: ids.map(audiences.member), frame: toFrame(type, data) }),
    toTopic: (topic, type, data) => bus.publish({ to: [audiences.topic(topic)], frame: toFrame(type, data) }),
    disconnectSession: (id) => bus.publish({ to: [audiences.session(id)], closeCode: closeCodes.signedOut }),
    disconnectMember: (id) => bus.publish({ to: [audiences.member(id)], closeCode: closeCodes.signedOut }),
    close: () => bus.close(),
  };
}
