import { createStore } from 'jotai';
import { expect, test } from 'vitest';
import { persistSession, sessionAtom } from '../../app/src/data/session.ts';
import { createDevice } from '../support/app-device.ts';

test('an unreadable keychain entry is reported, and the app starts signed out', async () => {
  const error = new Error('Decryption failed.');
  const device = { ...(await createDevice()), secureStorage: { read: () => Promise.reject(error) } };
  const store = createStore();

  await persistSession(device, store);

  expect(store.get(sessionAtom)).toBeNull();
  expect(device.errorReporter.report).toHaveBeenCalledWith(error);
});
