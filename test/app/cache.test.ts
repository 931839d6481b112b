import { InfiniteQueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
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

async function loadFeedPages(pageCount) {
  const device = await createDevice();
  const client = createQueryClient();
  persistCache(device, 'ann', client);
  const feed = new InfiniteQueryObserver(client, {
    queryKey: ['/feed', {}],
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page) => page + 1,
    ...optionsFor({ offline: true }),
  });
  const execute = vi.spyOn(device.storage, 'execute');
  for (let index = 0; index < pageCount; index++) await feed.fetchNextPage();
  const writeCount = execute.mock.calls.filter(([statement]) => statement.startsWith('replace')).length;
  return { device, client, writeCount };
}

test('loading a page after the third writes nothing to storage', async () => {
  const { device, writeCount } = await loadFeedPages(5);

  expect(writeCount).toBe(3);
  expect((await restart(device, 'ann')).getQueryData(['/feed', {}]).pages).toEqual([1, 2, 3]);
});

test('a local change to a list of more than three pages is stored', async () => {
  const { device, client } = await loadFeedPages(5);

  client.setQueryData(['/feed', {}], (data) => ({ ...data, pages: data.pages.with(0, 'liked') }));

  expect((await restart(device, 'ann')).getQueryData(['/feed', {}]).pages).toEqual(['liked', 2, 3]);
});
