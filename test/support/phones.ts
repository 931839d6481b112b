import { accounts } from '@expat/contract/accounts';
import { test as base, expect } from '@playwright/test';
import { createPhonePool } from './phone-pool.ts';
import { startWorld } from './world.ts';

export { expect };

async function buildLocalStorage(member, permissions) {
  // Foreground pushes appear as toasts, which would replace the toasts that a test asserts.
  const entries = Object.entries({ notifications: 'denied', ...permissions }).map(([name, value]) => [
    `permission.${name}`,
    value,
  ]);
  if (member) {
    const session = { token: member.token, account: await member.call(accounts.current, {}) };
    entries.push(['session', JSON.stringify(session)]);
  }
  return Object.fromEntries(entries);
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

  phonePool: [
    async ({ browser }, use) => {
      const pool = createPhonePool(browser);
      await use(pool);
      await pool.close();
    },
    { scope: 'worker' },
  ],

  openPhone: async ({ phonePool, world }, use) => {
    await use(async ({ member, language = 'en', path = '/', permissions, ...phoneOptions } = {}) => {
      const locale = language === 'zh' ? 'zh-CN' : 'en-GB';
      const phone = await phonePool.acquire(world.url, { locale, ...phoneOptions });
      const storedItems = await buildLocalStorage(member, permissions);
      await phone.evaluate((items) => void Object.assign(localStorage, items), storedItems);
      await phone.goto(path);
      return phone;
    });

    const pageErrors = await phonePool.releaseAll();
    expect(pageErrors).toEqual([]);
  },
});
