import { atom, type createStore, type WritableAtom } from 'jotai';
import type { z } from 'zod';
import type { Device } from '../ports/device';

export type Store = ReturnType<typeof createStore>;

export const preferencesAtom = atom<Record<string, unknown>>({});

/** A choice that survives a restart, such as the city. A stored value that no longer fits reads as `initial`. */
export function preferenceAtom<Value>(
  name: string,
  schema: z.ZodType<Value>,
  initial: Value,
): WritableAtom<Value, [Value], void> {
  const storedAtom = atom((get) => get(preferencesAtom)[name]);
  return atom(
    (get) => schema.safeParse(get(storedAtom)).data ?? initial,
    (_get, set, value: Value) => set(preferencesAtom, (all) => ({ ...all, [name]: value })),
  );
}

export async function persistPreferences({ storage, errorReporter }: Device, store: Store): Promise<void> {
  const rows = await storage.execute<{ name: string; value: string }>('select name, value from preferences');
  let saved: Record<string, unknown> = Object.fromEntries(
    rows.map(({ name, value }) => [name, JSON.parse(value)]),
  );
  store.set(preferencesAtom, saved);

  store.sub(preferencesAtom, () => {
    const current = store.get(preferencesAtom);
    for (const name of Object.keys({ ...saved, ...current })) {
      if (current[name] === saved[name]) continue;
      storage
        .execute('replace into preferences values (?, ?)', [name, JSON.stringify(current[name] ?? null)])
        .catch((error) => errorReporter.report(error));
    }
    saved = current;
  });
}
