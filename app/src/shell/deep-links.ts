import { atom } from 'jotai';
import { Linking } from 'react-native';
import type { Store } from '../data/preferences';

const pendingUrlAtom = atom<string | null>(null);

/** Stores the latest incoming URL until a subscriber takes it, so that it survives sign-in and profile setup. */
export async function captureDeepLinks(store: Store): Promise<void> {
  Linking.addEventListener('url', ({ url }) => store.set(pendingUrlAtom, url));
  const initialUrl = await Linking.getInitialURL();
  if (initialUrl) store.set(pendingUrlAtom, initialUrl);
}

/** Calls `listener` once for the pending URL and for each later one. Returns the unsubscribe function. */
export function subscribeToDeepLinks(store: Store, listener: (url: string) => void): () => void {
  function deliverPendingUrl(): void {
    const url = store.get(pendingUrlAtom);
    if (url === null) return;
    store.set(pendingUrlAtom, null);
    listener(url);
  }

  deliverPendingUrl();
  return store.sub(pendingUrlAtom, deliverPendingUrl);
}
