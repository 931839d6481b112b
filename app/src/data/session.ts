import type { Account } from '@expat/contract/accounts';
import { atom } from 'jotai';
import type { Device } from '../ports/device';
import { preferencesAtom, type Store } from './preferences';

export interface Session {
  token: string;
  account: Account;
}

export const sessionAtom = atom<Session | null>(null);

/** Keeps the session in the keychain. When it ends, all but the language and the drafts is forgotten. */
export async function persistSession(
  { secureStorage, storage, errorReporter }: Device,
  store: Store,
): Promise<void> {
  // Android can lose its keystore key. Starting signed out lets the next sign-in replace the unreadable entry.
  const stored = await secureStorage.read().catch((error) => {
    errorReporter.report(error);
    return null;
  });
  store.set(sessionAtom, stored ? (JSON.parse(stored) as Session) : null);

  async function save(session: Session | null): Promise<void> {
    if (session) return secureStorage.write(JSON.stringify(session));
    store.set(preferencesAtom, ({ locale }) => ({ locale }));
    await Promise.all([secureStorage.clear(), storage.execute('delete from cache')]);
  }

  store.sub(
    sessionAtom,
    () => void save(store.get(sessionAtom)).catch((error) => errorReporter.report(error)),
  );
}
