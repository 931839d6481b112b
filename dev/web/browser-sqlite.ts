import { openSqlite } from '../../app/adapters/sqlite';
import type { Storage } from '../../app/src/ports/storage';

const pollIntervalMs = 50;
const timeoutMs = 10_000;

async function isLocked(handle: FileSystemDirectoryHandle | FileSystemFileHandle): Promise<boolean> {
  if (handle.kind === 'directory') {
    const children = await Array.fromAsync(handle.values());
    return (await Promise.all(children.map(isLocked))).includes(true);
  }
  try {
    await (await handle.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/** After a reload, the previous page's SQLite worker can still hold its files, and op-sqlite does not retry. */
async function waitForStorageUnlock(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  const deadline = performance.now() + timeoutMs;
  while ((await isLocked(rootDirectory)) && performance.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
  }
}

/** In a private window each file operation is a message between processes, and a write-ahead log needs fewer. */
async function enableWriteAheadLog(storage: Storage): Promise<void> {
  await storage.execute('pragma locking_mode = exclusive');
  await storage.execute('pragma journal_mode = wal');
}

/** The phone's own adapter on op-sqlite's browser build. */
export async function openBrowserSqlite(): Promise<Storage> {
  await waitForStorageUnlock();
  const storage = openSqlite();
  // If the database cannot open, the app's own statements fail too, and it shows its crash screen.
  await enableWriteAheadLog(storage).catch(console.error);
  return storage;
}
