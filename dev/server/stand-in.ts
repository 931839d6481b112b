import type { Ports } from '../../server/src/ports/index.ts';
import type { Server } from '../../server/src/server.ts';
import type { MovableClock } from './clock.ts';

/** Something that would have reached a person's mailbox or phone. */
export interface Delivery {
  channel: 'mail' | 'sms' | 'push';
  to: string;
  text: string;
  code?: string;
}

export interface Surroundings {
  clock: MovableClock;
  /** Oldest first. The dev panel shows them and tests read them. */
  deliveries: Delivery[];
  /** The server's address, once it listens. */
  serverUrl: () => string;
}

/** What takes an outside service's place in development and tests. */
export interface StandIn<Provides extends keyof Ports> {
  ports: Pick<Ports, Provides>;
  /** Runs before the server listens, so it may add routes under `/dev`. */
  attach?(server: Server): void;
  close?(): Promise<void>;
}
