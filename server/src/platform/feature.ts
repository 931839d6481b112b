import type { Route } from './http/route.ts';
import type { Job } from './jobs.ts';

/** What a feature adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: Job<never>[];
}
