import { accounts } from '@expat/contract/accounts';
import { test as base, expect } from '@playwright/test';
import { collectPageErrors } from '../../dev/page-errors.ts';
import { serveBuiltPreview } from '../../dev/preview.ts';
import { addPhoneControls } from './phone-controls.ts';
import { startWorld } from './world.ts';

export { expect };

/** Runs in each frame, and writes only on the first load. Playwright's `storageState` would open a second page. */
function seedLocalStorage(entries) {
  if (window !== window.top || localStorage.length > 0) return;
  for (const [name, value] of entries) localStorage.setItem(name, value);
}

/**
 * `world` is a server of the test's own. `openPhone` gives a Playwright page with the app in it, plus
 * the methods of `addPhoneControls`. Any console error on any phone fails the test.
 */
export const test = base.extend({
  worldOptions: [{}, { option: true }],

  world: async ({ worldOptions }, use) => {
    const world = await startWorld(worldOptions);
    await use(world);
    await world.close();
  },

  openPhone: async ({ browser, world }, use) => {
    const errorsByPage = [];
    const opened = [];

    await use(async (options = {}) => {
      const {
        member,
        language = 'en',
        path = '/',
        permissions = {},
        initScript,
        ...contextOptions
      } = options;
      // A preview each, so that one phone can go offline alone.
      const preview = await serveBuiltPreview(world.url);
      // Foreground pushes appear as toasts, which would replace the toasts that a test asserts.
      const storageEntries = Object.entries({ notifications: 'denied', ...permissions }).map(
        ([name, value]) => [`permission.${name}`, value],
      );
      if (member) {
        const session = { token: member.token, account: await member.call(accounts.current, {}) };
        storageEntries.push(['session', JSON.stringify(session)]);
      }
      const context = await browser.newContext({
        baseURL: preview.url,
        viewport: { width: 390, height: 844 },
        locale: language === 'zh' ? 'zh-CN' : 'en-GB',
        timezoneId: 'Asia/Shanghai',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      opened.push(context, preview);

      const phone = await addPhoneControls(await context.newPage(), preview.url);
      errorsByPage.push(collectPageErrors(phone));
      await phone.addInitScript(seedLocalStorage, storageEntries);
      if (initScript) await phone.addInitScript(initScript);
      await phone.goto(path);
      return phone;
    });

    for (const part of opened) await part.close();
    expect(errorsByPage.flat()).toEqual([]);
  },
});
