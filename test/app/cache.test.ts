import { expect, test } from 'vitest';
import { createQueryClient } from '../../app/src/data/queries/cache.ts';
import { optionsFor } from '../../app/src/data/queries/keys.ts';
import { persistCache, restoreCache } from '../../app/src/data/queries/persistence.ts';
import { createDevice } from '../support/app-device.ts';

async function filledDevice() {
  const device = await createDevice();
  const client = createQueryClient();
  persistCache(device, 'ann', client);
  const load = (queryKey, offline) =>
    client.fetchQuery({ queryKey, queryFn: () => 'data', ...optionsFor({ offline }) });

  await load(['/tickets', {}], true);
  await load(['/search', {}], false);
  for (let venue = 0; venue < 100; venue++) await load(['/venues/:venueId', { venue }], true);
  return device;
}

async function restart(device, accountId) {
  const client = createQueryClient();
  await restoreCache(device, accountId, client);
  return client;
}

test('the cache keeps the latest of what is marked, and many venues do not push out a ticket', async () => {
  const client = await restart(await filledDevice(), 'ann');

  expect(client.getQueryData(['/tickets', {}])).toBe('data');
  expect(client.getQueryData(['/venues/:venueId', { venue: 99 }])).toBe('data');
  expect(client.getQueryData(['/search', {}])).toBeUndefined();
  expect(client.getQueryCache().getAll()).toHaveLength(31);
});

test('another account, or an upgraded app, starts with nothing', async () => {
  const otherAccount = await restart(await filledDevice(), 'bo');
  const upgraded = await restart({ ...(await filledDevice()), appVersion: '2' }, 'ann');

  expect(otherAccount.getQueryCache().getAll()).toEqual([]);
  expect(upgraded.getQueryCache().getAll()).toEqual([]);
});
