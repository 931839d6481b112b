import type { Bilingual } from '@expat/contract/core/fields';
import type { Draft, DraftKind } from '../../data';

type SentListener = (sentText: Bilingual) => void;

const sentListeners = new Set<SentListener>();

/** Returns a function that unsubscribes. */
export function subscribeToDeferredSends(listener: SentListener): () => void {
  sentListeners.add(listener);
  return () => void sentListeners.delete(listener);
}

/** Publishes `sentText` when a retry of `kind` succeeds. The composer itself reports a first attempt. */
export function announceDeferredSends<Content>(
  sentText: Bilingual,
  kind: DraftKind<Content>,
): DraftKind<Content> {
  return {
    ...kind,
    async send(api, draft, cache) {
      await kind.send(api, draft, cache);
      if (draft.failure) sentListeners.forEach((listener) => listener(sentText));
    },
  };
}

/** Counts the drafts that awaited a retry in `previous` and are permanently rejected in `current`. */
export function countRejectedRetries(previous: Draft[], current: Draft[]): number {
  const retriedIds = previous
    .filter(({ state, failure }) => state === 'waiting' && failure)
    .map(({ id }) => id);
  return current.filter(({ id, state, failure }) => state === 'editing' && failure && retriedIds.includes(id))
    .length;
}
