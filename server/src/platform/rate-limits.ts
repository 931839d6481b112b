import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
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
  /**
   * Refuses with `rate_limited` once `key` has used up the rule. `authorize` is awaited before a shared point is
   * consumed, so a caller whom it rejects cannot exhaust the limit of `key`.
   */
  consume(rule: RateRule, key: string, authorize?: () => Promise<unknown>): Promise<void>;
}

interface Limiter {
  shared: RateLimiterPostgres;
  consumeUnshared: (key: string) => boolean;
}

/** All keys share one window. The library's memory limiter starts a timer per key, which slows every write. */
function createWindowCounter(points: number, seconds: number): Limiter['consumeUnshared'] {
  const counts = new Map<string, number>();
  let windowEndMs = 0;
  return (key) => {
    if (performance.now() >= windowEndMs) {
      counts.clear();
      windowEndMs = performance.now() + seconds * 1000;
    }
    const count = counts.get(key) ?? 0;
    if (count >= points) return false;
    counts.set(key, count + 1);
    return true;
  };
}

function createLimiter(pool: Pool, { name, points, seconds, unsharedPoints = 0 }: RateRule): Limiter {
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
  return { shared, consumeUnshared: createWindowCounter(unsharedPoints, seconds) };
}

export function createRateLimits(pool: Pool): RateLimits {
  const limiters = new Map<string, Limiter>();
  return {
    async consume(rule, key, authorize) {
      const limiter = limiters.get(rule.name) ?? createLimiter(pool, rule);
      limiters.set(rule.name, limiter);
      if (limiter.consumeUnshared(key)) return;

      await authorize?.();
      try {
        await limiter.shared.consume(key);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000) });
      }
    },
  };
}
