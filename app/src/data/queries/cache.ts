import type { Endpoint, InputOf, OutputOf } from '@expat/contract/core/endpoint';
import type { Page } from '@expat/contract/core/paging';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Api } from '../api';
import { isPermanent, toFailure } from '../api-error';
import { keyOf, optionsFor } from './keys';

export type PagedEndpoint = Endpoint<z.ZodObject, z.ZodType<Page<unknown>>>;
export type ItemOf<E extends PagedEndpoint> = OutputOf<E>['items'][number];

/** The server data that the app holds, by endpoint. `matching` narrows a change to queries with that input. */
export interface Cache {
  /** Fetches again what is on screen, and the rest when it next is. */
  refresh(...endpoints: Endpoint[]): void;
  set<E extends Endpoint>(endpoint: E, input: InputOf<E>, data: OutputOf<E>): void;
  update<E extends Endpoint>(
    endpoint: E,
    change: (data: OutputOf<E>) => OutputOf<E>,
    matching?: Partial<InputOf<E>>,
  ): void;
  /** Changes the items of each loaded page of a `usePagedQuery`. */
  updatePages<E extends PagedEndpoint>(
    endpoint: E,
    change: (items: ItemOf<E>[], pageIndex: number) => ItemOf<E>[],
    matching?: Partial<InputOf<E>>,
  ): void;
  /** Fetches a `useApiQuery` ahead of time and keeps it on the phone. */
  keepForOffline<E extends Endpoint>(endpoint: E, input: InputOf<E>): void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        retry: (failures, error) => failures < 2 && !isPermanent(toFailure(error)),
      },
      // What may wait for a connection goes through the outbox. Any other write fails at once.
      mutations: { networkMode: 'always' },
    },
  });
}

export function createCache(client: QueryClient, api: Api): Cache {
  return {
    refresh(...endpoints) {
      for (const endpoint of endpoints) {
        const filter = { queryKey: keyOf(endpoint) };
        // A first load that is already under way would otherwise be reused, and may predate the change.
        void client.cancelQueries(filter).then(() => client.invalidateQueries(filter));
      }
    },
    set: (endpoint, input, data) => void client.setQueryData<unknown>(keyOf(endpoint, input), data),
    update(endpoint, change, matching) {
      client.setQueriesData({ queryKey: keyOf(endpoint, matching) }, (data) => data && change(data as never));
    },
    updatePages(endpoint, change, matching) {
      client.setQueriesData<InfiniteData<Page<unknown>>>(
        { queryKey: keyOf(endpoint, matching) },
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
          },
      );
    },
    keepForOffline(endpoint, input) {
      const queryFn = (): Promise<unknown> => api.call(endpoint, input);
      void client.prefetchQuery({
        queryKey: keyOf(endpoint, input),
        queryFn,
        ...optionsFor({ offline: true }),
      });
    },
  };
}
