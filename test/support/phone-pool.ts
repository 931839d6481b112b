import { collectPageErrors } from '../../dev/page-errors.ts';
import { serveBuiltPreview } from '../../dev/preview.ts';
import { addPhoneControls } from './phone-controls.ts';

/** A page on the preview's origin that does not run the app. */
const idlePath = '/dev/offline';

/** Stops the app, and removes what it stored and what a test changed on the phone. */
async function resetPhone(phone) {
  const context = phone.context();
  await phone.goto(idlePath);
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setOffline(false);
  await context.clearPermissions();

  const devTools = await context.newCDPSession(phone);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: new URL(phone.url()).origin,
    storageTypes: 'file_systems,local_storage',
  });
  await devTools.detach();
  phone.clearRecordings();
}

/**
 * Reuses pages between tests. Every test still loads the app anew on empty storage, but a used page keeps
 * Chromium's renderer process and compiled scripts, which saves a third of the CPU time of that load.
 */
export function createPhonePool(browser) {
  const entries = [];

  async function createEntry(serverUrl, { initScript, ...contextOptions }) {
    // A preview each, so that one phone can go offline alone.
    const preview = await serveBuiltPreview(serverUrl);
    const context = await browser.newContext({
      baseURL: preview.url,
      viewport: { width: 390, height: 844 },
      timezoneId: 'Asia/Shanghai',
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    const phone = await addPhoneControls(await context.newPage(), preview.url);
    if (initScript) await phone.addInitScript(initScript);
    await phone.goto(idlePath);
    return { phone, preview, errors: collectPageErrors(phone) };
  }

  return {
    /** Returns a phone that is connected to `serverUrl` and has not started the app. */
    async acquire(serverUrl, options) {
      const optionsKey = JSON.stringify({ ...options, initScript: String(options.initScript) });
      let entry = entries.find((candidate) => candidate.optionsKey === optionsKey && !candidate.isInUse);
      if (!entry) {
        entry = { ...(await createEntry(serverUrl, options)), optionsKey };
        entries.push(entry);
      }
      entry.isInUse = true;
      entry.preview.setServerUrl(serverUrl);
      return entry.phone;
    },

    /** Resets every phone in use. Returns their uncaught exceptions and console errors. */
    async releaseAll() {
      const errors = [];
      for (const entry of entries.filter(({ isInUse }) => isInUse)) {
        await resetPhone(entry.phone);
        errors.push(...entry.errors.splice(0));
        entry.isInUse = false;
      }
      return errors;
    },

    async close() {
      for (const { phone, preview } of entries) {
        await phone.context().close();
        await preview.close();
      }
    },
  };
}
