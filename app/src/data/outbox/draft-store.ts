import { atom } from 'jotai';
import type { Device } from '../../ports/device';
import type { Store } from '../preferences';
import type { Draft } from './draft';

/** The signed-in account's drafts, oldest change first. */
export const draftsAtom = atom<Draft[]>([]);

type DraftDevice = Pick<Device, 'storage' | 'files'>;

export interface DraftStore {
  load(): Promise<void>;
  all(): Draft[];
  put(draft: Draft): Promise<void>;
  /** Removes the draft and its attachments. */
  remove(id: string): Promise<void>;
  /** Stops showing this account's drafts. A send still under way can go on recording its outcome. */
  close(): void;
}

export function createDraftStore(
  { storage, files }: DraftDevice,
  store: Store,
  accountId: string,
): DraftStore {
  let drafts: Draft[] = [];
  let isClosed = false;

  function show(next: Draft[]): void {
    drafts = next.sort((a, b) => a.changedAt - b.changedAt);
    if (!isClosed) store.set(draftsAtom, drafts);
  }

  return {
    async load() {
      const rows = await storage.execute<{ draft: string }>('select draft from drafts where account_id = ?', [
        accountId,
      ]);
      show(rows.map((row) => JSON.parse(row.draft) as Draft));
    },
    all: () => drafts,
    async put(draft) {
      show([...drafts.filter(({ id }) => id !== draft.id), draft]);
      await storage.execute('replace into drafts values (?, ?, ?)', [
        draft.id,
        accountId,
        JSON.stringify(draft),
      ]);
    },
    async remove(id) {
      const attachments = drafts.find((draft) => draft.id === id)?.attachments ?? [];
      show(drafts.filter((draft) => draft.id !== id));
      await storage.execute('delete from drafts where id = ?', [id]);
      await Promise.allSettled(attachments.map(({ file }) => files.remove(file)));
    },
    close() {
      isClosed = true;
      store.set(draftsAtom, []);
    },
  };
}

/** Deletes picked files that no draft of any account needs. It runs at start, before anything can be picked. */
export async function sweepAttachments({ storage, files }: DraftDevice): Promise<void> {
  const rows = await storage.execute<{ draft: string }>('select draft from drafts');
  const needed = new Set(
    rows.flatMap((row) => (JSON.parse(row.draft) as Draft).attachments.map(({ file }) => file)),
  );
  await Promise.allSettled(
    (await files.list()).filter((name) => !needed.has(name)).map((name) => files.remove(name)),
  );
}
