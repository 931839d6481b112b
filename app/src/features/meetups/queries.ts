import type { OutputOf } from '@expat/contract/core/endpoint';
import { meetups } from '@expat/contract/meetups';
import { type Loadable, useApiQuery, useNow } from '../../data';

const clockIntervalMs = 30_000;

export function usePlans(): Loadable<OutputOf<typeof meetups.listPlans>> {
  return useApiQuery(meetups.listPlans, {}, { offline: true, live: true });
}

/** The server's time, updated often enough for proposals to expire and plans to come due on screen. */
export function usePlanClock(): number {
  return useNow(clockIntervalMs);
}
