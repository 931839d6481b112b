import type { Pool } from 'pg';
import {
  BurstyRateLimiter,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { Refusal } from './refusal.ts';

export interface RateRule {
  name: string;
  /** How many are allowed in `seconds`, counted across all processes. */
  points: number;
  seconds: number;
  /** How many more each process lets through first, so that ordinary use costs no database write. */
  unsharedPoints?: number;
}

export interface RateLimits {
  /** Refuses with `rate_limited` once `key` has used up the rule. */
  consume(rule: RateRule, key: string): Promise<void>;
}

type Limiter = Pick<BurstyRateLimiter, 'consume'>;

function createLimiter(pool: Pool, { name, points, seconds, unsharedPoints }: RateRule): Limiter {
  const shared = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration: seconds,
    inMemoryBlockOnConsumed: points + 1,
  });
  return unsharedPoints
    ? new BurstyRateLimiter(new RateLimiterMemory({ points: unsharedPoints, duration: seconds }), shared)
    : shared;
}

export function createRateLimits(pool: Pool): RateLimits {
  const limiters = new Map<string, Limiter>();
  return {
    async consume(rule, key) {
      const limiter = limiters.get(rule.name) ?? createLimiter(pool, rule);
      limiters.set(rule.name, limiter);
      try {
        await limiter.consume(key);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000) });
      }
    },
  };
}
