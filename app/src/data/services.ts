import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { service } from '@expat/contract/service';
import { atom } from 'jotai';
import { createContext } from 'react';
import type { Device } from '../ports/device';
import { type Api, createApi } from './api';
import type { Connection } from './connection';
import type { AnyDraftKind } from './outbox/draft';
import { createOutbox, type Outbox } from './outbox/outbox';
import type { Store } from './preferences';
import { type Cache, createCache, createQueryClient } from './queries/cache';
import { keyOf } from './queries/keys';
import { persistCache, restoreCache } from './queries/persistence';
import { sessionAtom } from './session';
import { createSocket, type Socket } from './socket';
import { useProvided } from './use-provided';

/** What lasts as long as the app runs. */
export interface Runtime {
  device: Device;
  store: Store;
  connection: Connection;
  draftKinds: AnyDraftKind[];
}

/** What belongs to one session, or to being signed out. The next account gets all of it anew. */
export interface Services {
  token: string | undefined;
  connection: Connection;
  api: Api;
  queryClient: QueryClient;
  cache: Cache;
  socket: Socket;
  outbox: Outbox;
  /** Resolves once the cache and the drafts have been read from the phone. */
  restored: Promise<unknown>;
  close(): void;
}

export const isSocketReadyAtom = atom(false);

export function openServices(
  { device, store, connection, draftKinds }: Runtime,
  onUnexpectedSignOut: () => void,
): Services {
  const session = store.get(sessionAtom);
  const token = session?.token;

  function onSignedOut(): void {
    // A late reply to an old session must not end a newer one.
    if (!token || store.get(sessionAtom)?.token !== token) return;
    // A running action, such as the member's own sign-out, reports its outcome itself.
    if (queryClient.isMutating() === 0) onUnexpectedSignOut();
    store.set(sessionAtom, null);
  }

  const api = createApi({ device, connection, token, onSignedOut });
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(keyOf(service.config), { staleTime: 60 * 60 * 1000 });
  const cache = createCache(queryClient, api);
  const outbox = createOutbox({
    device,
    store,
    api,
    cache,
    kinds: draftKinds,
    accountId: session?.account.id ?? '',
  });
  const socket = createSocket({
    serverUrl: device.serverUrl,
    token: token ?? '',
    onReadyChange: (isReady) => store.set(isSocketReadyAtom, isReady),
    onLost: () => connection.probe(),
    onSignedOut,
  });
  const services = { token, connection, api, queryClient, cache, socket, outbox };
  if (!session) return { ...services, restored: Promise.resolve(), close: () => queryClient.clear() };

  socket.on(
    'ready',
    () => void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.live === true }),
  );
  socket.reconnect();
  const stopWatching = onlineManager.subscribe((isOnline) => {
    if (!isOnline) return;
    socket.reconnect();
    outbox.sendWaiting();
  });
  const persisting = restoreCache(device, session.account.id, queryClient).then(() =>
    persistCache(device, session.account.id, queryClient),
  );

  return {
    ...services,
    restored: Promise.all([persisting, outbox.open()]),
    close() {
      stopWatching();
      socket.close();
      outbox.close();
      void persisting.then((stop) => stop());
      queryClient.clear();
    },
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
