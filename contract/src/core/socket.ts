import { z } from 'zod';

export const socketPath = '/socket';
export const heartbeatSeconds = 25;

export const closeCodes = {
  /** The server may have missed events: connect again and catch up. */
  reconnect: 1012,
  badFrame: 4400,
  signedOut: 4401,
  tooFast: 4429,
} as const;

/** A topic carries only what every member may see, such as `event:<id>` for seat counts. */
const topic = z.string().regex(/^[a-z]{1,20}:[0-9a-f-]{36}$/);

/** The first frame is `authenticate`, which keeps the token out of addresses and logs. */
export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({ type: z.literal('subscribe'), topic }),
  z.object({ type: z.literal('unsubscribe'), topic }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export const connectionEvents = {
  ready: z.object({}),
  heartbeat: z.object({}),
  subscribed: z.object({ topic }),
};
