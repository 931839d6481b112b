import { onlineManager } from '@tanstack/react-query';
import { atom } from 'jotai';
import type { Device } from '../../ports/device';
import type { Api } from '../api';
import { ApiError, isPermanent, toFailure } from '../api-error';
import { backoffMs } from '../backoff';
import { uploadAll } from '../local-media';
import type { Store } from '../preferences';
import type { Cache } from '../queries/cache';
import type { AnyDraftKind, Draft } from './draft';
import { createDraftStore } from './draft-store';

const longestRetryGapMs = 60_000;

/** The item being sent, and how much of its media has gone, from 0 to 1. */
export const sendingAtom = atom<{ id: string; progress: number } | null>(null);

export type Writing = Pick<Draft, 'id' | 'kind' | 'slot' | 'content'>;
export type SubmitOutcome = 'sent' | 'waiting' | 'refused';

/** Drafts, and the sending of those that were submitted. Every composer uses it. */
export interface Outbox {
  open(): Promise<void>;
  kindOf(draft: Pick<Draft, 'kind'>): AnyDraftKind;
  save(writing: Writing): Promise<void>;
  /** Stores the item as waiting, then resolves with how the first attempt to send it went. */
  submit(writing: Writing): Promise<SubmitOutcome>;
  discard(id: string): Promise<void>;
  sendWaiting(): void;
  close(): void;
}

interface OutboxOptions {
  device: Pick<Device, 'storage' | 'files' | 'errorReporter'>;
  store: Store;
  api: Api;
  cache: Pick<Cache, 'refresh'>;
  kinds: AnyDraftKind[];
  accountId: string;
}

export function createOutbox({ device, store, api, cache, kinds, accountId }: OutboxOptions): Outbox {
  const drafts = createDraftStore(device, store, accountId);
  const uploadedIds = new Set<string>();
  let rounds = Promise.resolve();
  let failedRounds = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const find = (id: string): Draft | undefined => drafts.all().find((draft) => draft.id === id);

  function kindOf(draft: Pick<Draft, 'kind'>): AnyDraftKind {
    const kind = kinds.find(({ name }) => name === draft.kind);
    if (!kind) throw new Error(`No composer is registered for ${draft.kind} drafts.`);
    return kind;
  }

  function put(writing: Writing, state: Draft['state']): Promise<void> {
    const attachments = kindOf(writing).attachments(writing.content);
    // Always later than the rest, so the order holds even if the phone's clock is set back.
    const changedAt = Math.max(Date.now(), (drafts.all().at(-1)?.changedAt ?? 0) + 1);
    return drafts.put({ ...writing, attachments, state, failure: null, changedAt });
  }

  async function deliver(draft: Draft): Promise<void> {
    const { id, attachments } = draft;
    store.set(sendingAtom, { id, progress: 0 });
    for (const [index, item] of attachments.entries()) {
      if (uploadedIds.has(item.id)) continue;
      await uploadAll(api, [item], (part) =>
        store.set(sendingAtom, { id, progress: (index + part) / attachments.length }),
      );
      uploadedIds.add(item.id);
    }
    // Its author may have deleted it during a long upload.
    if (find(id)) await kindOf(draft).send(api, draft);
  }

  /** Whether the item still waits. */
  async function attempt(draft: Draft): Promise<boolean> {
    try {
      if (!onlineManager.isOnline()) throw new ApiError({ code: 'offline' });
      await deliver(draft);
    } catch (error) {
      if (!(error instanceof ApiError)) device.errorReporter.report(error);
      const failure = toFailure(error);
      const state = isPermanent(failure) ? 'editing' : 'waiting';
      // The server sweeps away uploads that nothing uses, so a mended draft uploads afresh.
      if (state === 'editing') uploadedIds.clear();
      if (find(draft.id)) await drafts.put({ ...draft, state, failure });
      return state === 'waiting';
    } finally {
      store.set(sendingAtom, null);
    }
    await drafts.remove(draft.id);
    cache.refresh(...kindOf(draft).refreshes);
    return false;
  }

  async function sendRound(): Promise<void> {
    clearTimeout(retry);
    const stuckSlots = new Set<string>();
    for (const { id } of drafts.all()) {
      const draft = find(id);
      if (isClosed || draft?.state !== 'waiting') continue;
      const slot = `${draft.kind} ${draft.slot}`;
      if (!stuckSlots.has(slot) && (await attempt(draft))) stuckSlots.add(slot);
    }
    failedRounds = stuckSlots.size > 0 ? failedRounds + 1 : 0;
    if (failedRounds > 0 && !isClosed)
      retry = setTimeout(sendWaiting, backoffMs(failedRounds, longestRetryGapMs));
  }

  function sendWaiting(): void {
    rounds = rounds.then(sendRound).catch((error) => device.errorReporter.report(error));
  }

  return {
    open: () => drafts.load().then(sendWaiting),
    kindOf,
    save: (writing) => put(writing, 'editing'),
    async submit(writing) {
      await put(writing, 'waiting');
      sendWaiting();
      await rounds;
      const left = find(writing.id);
      if (!left) return 'sent';
      return left.state === 'waiting' ? 'waiting' : 'refused';
    },
    discard: (id) => drafts.remove(id),
    sendWaiting,
    close() {
      isClosed = true;
      clearTimeout(retry);
      drafts.close();
    },
  };
}
