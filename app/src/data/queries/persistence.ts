import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { Device } from '../../ports/device';
import { optionsFor } from './keys';

// Bounded for each endpoint apart, so that browsing many venues cannot push a ticket out.
const entriesPerEndpoint = 30;
const pagesPerEntry = 3;

type CacheDevice = Pick<Device, 'storage' | 'appVersion' | 'errorReporter'>;

interface Entry {
  key: unknown[];
  data: unknown;
}

/** Another account's entries, and another version's, are thrown away. */
const ownerOf = ({ appVersion }: CacheDevice, accountId: string): string => `${accountId} ${appVersion}`;

function withFirstPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, pagesPerEntry), pageParams: pageParams.slice(0, pagesPerEntry) };
}

/** True if the latest fetch appended a page beyond `pagesPerEntry`, which leaves the stored entry unchanged. */
function hasFetchedUnstoredPage({ fetchMeta, data }: Query['state']): boolean {
  return fetchMeta?.fetchMore !== undefined && (data as InfiniteData<unknown>).pages.length > pagesPerEntry;
}

export async function restoreCache(
  device: CacheDevice,
  accountId: string,
  client: QueryClient,
): Promise<void> {
  await device.storage.execute('delete from cache where owner <> ?', [ownerOf(device, accountId)]);
  for (const row of await device.storage.execute<{ entry: string }>('select entry from cache')) {
    const { key, data } = JSON.parse(row.entry) as Entry;
    const options = client.defaultQueryOptions({ queryKey: key, ...optionsFor({ offline: true }) });
    // Dated long ago, so that it is shown at once and fetched again as well.
    client.getQueryCache().build(client, options).setData(data, { updatedAt: 1, manual: true });
  }
}

export async function clearStoredCache({ storage }: CacheDevice): Promise<void> {
  await storage.execute('delete from cache');
}

/** Saves each change to a query marked `offline`. Returns a way to stop. */
export function persistCache(device: CacheDevice, accountId: string, client: QueryClient): () => void {
  const { storage, errorReporter } = device;

  async function save({ queryHash, queryKey, state }: Query): Promise<void> {
    const endpoint = String(queryKey[0]);
    const entry = JSON.stringify({ key: queryKey, data: withFirstPages(state.data) });
    const owner = ownerOf(device, accountId);
    await storage.execute('replace into cache values (?, ?, ?, ?, ?)', [
      queryHash,
      owner,
      endpoint,
      entry,
      Date.now(),
    ]);
    await storage.execute(
      `delete from cache where hash in (
        select hash from cache where endpoint = ? order by saved_at desc, rowid desc limit -1 offset ?)`,
      [endpoint, entriesPerEndpoint],
    );
  }

  return client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.offline) return;
    const query = event.query as Query;
    if (!event.action.manual && hasFetchedUnstoredPage(query.state)) return;
    save(query).catch((error) => errorReporter.report(error));
  });
}
