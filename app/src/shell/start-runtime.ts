import { focusManager } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { AppState } from 'react-native';
import { createConnection } from '../data/connection';
import { sweepAttachments } from '../data/outbox/draft-store';
import { persistPreferences, preferencesAtom } from '../data/preferences';
import type { Runtime } from '../data/services';
import { persistSession } from '../data/session';
import { migrateStorage } from '../data/storage-schema';
import { addErrorWording } from '../i18n/errors';
import { localeAtom } from '../i18n/locale';
import type { Device } from '../ports/device';
import { captureDeepLinks } from './deep-links';
import { features } from './features';

/** Reads what the phone has stored and starts watching the connection. It needs no network. */
export async function startRuntime(device: Device): Promise<Runtime> {
  const store = createStore();
  captureDeepLinks(store).catch((error) => device.errorReporter.report(error));
  await migrateStorage(device.storage);
  await Promise.all([
    persistPreferences(device, store),
    persistSession(device, store),
    sweepAttachments(device),
  ]);
  if (!store.get(preferencesAtom).locale) store.set(localeAtom, device.systemLocale);
  for (const { errors } of features) addErrorWording(errors ?? {});

  const connection = createConnection(device.serverUrl);
  device.network.onChange(() => connection.probe());
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') connection.probe();
  });

  return { device, store, connection, draftKinds: features.flatMap(({ draftKinds }) => draftKinds ?? []) };
}
