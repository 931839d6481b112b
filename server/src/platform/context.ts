import type { Logger } from 'pino';
import type { Ports } from '../ports/index.ts';
import type { Settings } from '../settings.ts';
import type { Tokens } from './auth/tokens.ts';
import type { Database } from './db/connection.ts';
import type { JobQueue } from './jobs.ts';
import type { RateLimits } from './rate-limits.ts';
import type { Realtime } from './realtime/realtime.ts';

/** Everything a use case can reach. */
export interface Context extends Ports {
  settings: Settings;
  sql: Database;
  log: Logger;
  tokens: Tokens;
  jobs: JobQueue;
  limits: RateLimits;
  realtime: Realtime;
}
