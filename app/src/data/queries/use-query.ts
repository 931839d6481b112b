import type { Endpoint, InputOf, OutputOf } from '@expat/contract/core/endpoint';
import type { Page } from '@expat/contract/core/paging';
import { service, type ServiceConfig } from '@expat/contract/service';
import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiError, toFailure } from '../api-error';
import { useServices } from '../services';
import type { ItemOf, PagedEndpoint } from './cache';
import { keyOf, optionsFor, type QueryTraits } from './keys';

interface QueryOptions extends QueryTraits {
  /** Shows the last result while a changed input loads, as when typing a search. */
  keepPrevious?: boolean;
  pollMs?: number;
}

/** With neither `data` nor `error`, it is loading. With both, the data is what was last known. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  /** True while `data` is the previous input's result, under `keepPrevious`. */
  isPlaceholder?: boolean;
  reload: () => Promise<unknown>;
}

export interface LoadablePages<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

interface QueryState {
  error: Error | null;
  isPaused: boolean;
  isPlaceholderData: boolean;
  refetch: () => Promise<unknown>;
}

const offlineError = new ApiError({ code: 'offline' });

function toLoadable<Data>(
  data: Data | undefined,
  { error, isPaused, isPlaceholderData, refetch }: QueryState,
  probe: () => void,
): Loadable<Data> {
  // What the server now withholds, after a block or a deletion, must not linger from the cache.
  const isWithheld = ['not_found', 'forbidden'].includes(toFailure(error).code);
  // A previous input's result must not pass for the answer to a request that cannot complete.
  const isStuckOnPlaceholder = isPlaceholderData && (isPaused || error !== null);
  return {
    data: isWithheld || isStuckOnPlaceholder ? undefined : data,
    error: isPaused ? offlineError : error,
    isPlaceholder: isPlaceholderData && !isStuckOnPlaceholder,
    reload() {
      if (isPaused) probe();
      return refetch();
    },
  };
}

/** Reads an endpoint. A null input waits. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  options: QueryOptions = {},
): Loadable<OutputOf<E>> {
  const { api, connection } = useServices();
  const query = useQuery<unknown>({
    queryKey: keyOf(endpoint, input ?? undefined),
    queryFn: input ? () => api.call(endpoint, input) : skipToken,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    refetchInterval: options.pollMs,
    ...optionsFor(options),
  });
  return toLoadable(query.data as OutputOf<E> | undefined, query, () => connection.probe());
}

/** Reads a list page by page. An endpoint is read either this way or with `useApiQuery`, never both. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  options: QueryOptions = {},
): LoadablePages<ItemOf<E>> & { firstPage: OutputOf<E> | undefined } {
  const { api, connection } = useServices();
  const query = useInfiniteQuery({
    queryKey: keyOf(endpoint, input ?? undefined),
    queryFn: input
      ? ({ pageParam }): Promise<Page<unknown>> => api.call(endpoint, { ...input, cursor: pageParam })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    refetchInterval: options.pollMs,
    ...optionsFor(options),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  return {
    ...toLoadable(items, query, () => connection.probe()),
    firstPage: pages?.[0] as OutputOf<E> | undefined,
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

/** What the server's operator has set up, once known. */
export function useServiceConfig(): ServiceConfig | undefined {
  return useApiQuery(service.config, {}, { offline: true }).data;
}
