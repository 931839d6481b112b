import { media } from '@expat/contract/media';
import { onlineManager } from '@tanstack/react-query';
import { atom } from 'jotai';
import type { Device } from '../../ports/device';
import type { Api } from '../api';
import { ApiError, isPermanent, toFailure } from '../api-error';
import { uploadAll } from '../local-media';
import type { Store } from '../preferences';
import type { Cache } from '../queries/cache';
import type { AnyDraftKind, Draft } from './draft';
import { createDraftStore } from './draft-store';
import { createSendQueue, type SendQueue, type SendResult } from './send-queue';

/** The uploaded fraction, from 0 to 1, of each draft that is being sent, by draft id. */
export const sendProgressAtom = atom<Partial<Record<string, number>>>({});

type DraftInput = Pick<Draft, 'id' | 'kind' | 'slot' | 'content'>;
type SubmitOutcome = 'sent' | 'waiting' | 'refused' | 'discarded';
type RetryListener = (draft: Draft, outcome: 'sent' | 'refused') => void;

/** Stores drafts and sends the submitted ones. Each slot has its own queue, so an upload delays no other slot. */
export interface Outbox {
  open(): Promise<void>;
  kindOf(draft: Pick<Draft, 'kind'>): AnyDraftKind;
  save(input: DraftInput): Promise<void>;
  /** Stores the item as waiting. Resolves after the first attempt, or as soon as the item has to wait. */
  submit(input: DraftInput): Promise<SubmitOutcome>;
  discard(id: string): Promise<void>;
  sendWaiting(): void;
  /** Reports the outcome of each draft whose first attempt failed. Returns a function that unsubscribes. */
  onRetrySettled(listener: RetryListener): () => void;
  close(): void;
}

interface OutboxOptions {
  device: Pick<Device, 'storage' | 'files' | 'errorReporter'>;
  store: Store;
  api: Api;
  cache: Cache;
  kinds: AnyDraftKind[];
  accountId: string;
}

const getQueueKey = ({ kind, slot }: DraftInput): string => `${kind} ${slot}`;

/** Resolves with `attempt`, or earlier if the connection is lost: a hanging request takes long to time out. */
function waitWhileOnline(attempt: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) resolve();
    });
    void attempt.then(resolve).finally(unsubscribe);
  });
}

export function createOutbox({ device, store, api, cache, kinds, accountId }: OutboxOptions): Outbox {
  const drafts = createDraftStore(device, store, accountId);
  const queues = new Map<string, SendQueue>();
  const discardedIds = new Set<string>();
  const retryListeners = new Set<RetryListener>();
  let isClosed = false;

  const findDraft = (id: string): Draft | undefined => drafts.all().find((draft) => draft.id === id);
  const findNextDraft = (queueKey: string): Draft | undefined =>
    drafts.all().find((draft) => draft.state === 'waiting' && getQueueKey(draft) === queueKey);
  /** False once the author has discarded or replaced this version of the draft. */
  const isCurrent = (draft: Draft): boolean => findDraft(draft.id) === draft;
  const setProgress = (id: string, fraction: number | undefined): void =>
    store.set(sendProgressAtom, (progress) => ({ ...progress, [id]: fraction }));

  function kindOf(draft: Pick<Draft, 'kind'>): AnyDraftKind {
    const kind = kinds.find(({ name }) => name === draft.kind);
    if (!kind) throw new Error(`No DraftKind is registered with the name "${draft.kind}".`);
    return kind;
  }

  function storeDraft(input: DraftInput, state: Draft['state']): Promise<void> {
    const attachments = kindOf(input).attachments(input.content);
    // Monotonic, so the order holds even if the phone's clock is set back.
    const changedAt = Math.max(Date.now(), (drafts.all().at(-1)?.changedAt ?? 0) + 1);
    discardedIds.delete(input.id);
    return drafts.put({ ...input, attachments, state, failure: null, changedAt });
  }

  /** Asks the server on every attempt, because it deletes uploads that stay unattached for a week. */
  async function uploadMissingAttachments(draft: Draft): Promise<void> {
    const { id, attachments } = draft;
    if (attachments.length === 0) return;
    const { storedIds } = await api.call(media.renewUploads, { ids: attachments.map((item) => item.id) });
    for (const [index, item] of attachments.entries()) {
      if (storedIds.includes(item.id) || !isCurrent(draft)) continue;
      await uploadAll(api, [item], (fraction) => setProgress(id, (index + fraction) / attachments.length));
    }
  }

  function reportIfRetried(draft: Draft, outcome: 'sent' | 'refused'): void {
    if (draft.failure) retryListeners.forEach((listener) => listener(draft, outcome));
  }

  async function sendNextDraft(queueKey: string): Promise<SendResult> {
    const draft = findNextDraft(queueKey);
    if (!draft || isClosed) return 'empty';
    try {
      if (!onlineManager.isOnline()) throw new ApiError({ code: 'offline' });
      setProgress(draft.id, 0);
      await uploadMissingAttachments(draft);
      if (isCurrent(draft)) await kindOf(draft).send(api, draft, cache);
    } catch (error) {
      if (!(error instanceof ApiError)) device.errorReporter.report(error);
      if (!isCurrent(draft)) return 'processed';
      const failure = toFailure(error);
      await drafts.put({ ...draft, state: isPermanent(failure) ? 'editing' : 'waiting', failure });
      if (!isPermanent(failure)) return 'retry';
      reportIfRetried(draft, 'refused');
      return 'processed';
    } finally {
      setProgress(draft.id, undefined);
    }
    cache.refresh(...kindOf(draft).refreshes);
    if (isCurrent(draft)) {
      await drafts.remove(draft.id);
      reportIfRetried(draft, 'sent');
    }
    return 'processed';
  }

  function flushQueue(queueKey: string): Promise<void> {
    const queue =
      queues.get(queueKey) ??
      createSendQueue(
        () => sendNextDraft(queueKey),
        (error) => device.errorReporter.report(error),
      );
    queues.set(queueKey, queue);
    return queue.flush();
  }

  function sendWaiting(): void {
    const waitingDrafts = drafts.all().filter(({ state }) => state === 'waiting');
    for (const queueKey of new Set(waitingDrafts.map(getQueueKey))) void flushQueue(queueKey);
  }

  return {
    open: () => drafts.load().then(sendWaiting),
    kindOf,
    save: (input) => storeDraft(input, 'editing'),
    async submit(input) {
      const queueKey = getQueueKey(input);
      const isQueueBusy = findNextDraft(queueKey) !== undefined;
      await storeDraft(input, 'waiting');
      const attempt = flushQueue(queueKey);
      if (!isQueueBusy) await waitWhileOnline(attempt);

      const state = findDraft(input.id)?.state;
      if (state) return state === 'waiting' ? 'waiting' : 'refused';
      return discardedIds.has(input.id) ? 'discarded' : 'sent';
    },
    discard(id) {
      discardedIds.add(id);
      return drafts.remove(id);
    },
    sendWaiting,
    onRetrySettled(listener) {
      retryListeners.add(listener);
      return () => void retryListeners.delete(listener);
    },
    close() {
      isClosed = true;
      for (const queue of queues.values()) queue.stop();
      drafts.close();
    },
  };
}
