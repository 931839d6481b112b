import { expect } from 'vitest';

/** Waits until `expectedCount` connections to the world's database are blocked by a lock. */
export async function waitForBlockedQueries(world, expectedCount = 1) {
  const listBlockedQueries = () => world.sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(listBlockedQueries, { timeout: 20_000 }).toHaveLength(expectedCount);
}

/**
 * Holds the locks of `acquireLocks` until each of `requests`, started in order, is blocked. Then commits and
 * returns the results of the requests.
 */
export async function runBehindLocks(world, acquireLocks, requests) {
  const results = [];
  await world.sql.begin(async (tx) => {
    await acquireLocks(tx);
    for (const sendRequest of requests) {
      results.push(sendRequest());
      await waitForBlockedQueries(world, results.length);
    }
  });
  return Promise.all(results);
}
