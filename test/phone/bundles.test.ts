import { readFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { accounts } from '@expat/contract/accounts';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { listScreenPaths } from '../../dev/screen-paths.ts';
import { demoAddress } from '../../dev/seed/cast.ts';
import { seedDemoOnce } from '../../dev/seed/index.ts';
import { startSession } from '../../server/src/features/accounts/index.ts';
import { useWorld } from '../support/use-world.ts';
import { launchBundle } from './support/launch-bundle.ts';

const world = useWorld();
let editorSession;

beforeAll(async () => {
  await seedDemoOnce(world);
  const [{ id }] =
    await world.sql`update users set role = 'editor' where address = ${demoAddress('emma')} returning id`;
  const token = await startSession(world.ctx, id);
  editorSession = { token, account: await world.caller(token).call(accounts.current, {}) };
});

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  function launchApp(options) {
    const app = launchBundle({ platform, serverUrl: world.url, language: 'en', ...options });
    onTestFinished(() => app.close());
    return app;
  }

  test('contains only the app, the contract and their dependencies', async () => {
    const { sections } = JSON.parse(await readFile(`build/phone/${platform}.js.map`, 'utf8'));

    const sourcePaths = sections.flatMap(({ map }) => map.sources).filter((source) => source.startsWith('/'));
    const topDirectories = new Set(sourcePaths.map((path) => relative('.', path).split('/')[0]));
    expect(topDirectories).toEqual(new Set(['app', 'contract', 'node_modules']));
  });

  test("starts on the Welcome screen, in the phone's language", async () => {
    const app = launchApp({ language: 'zh' });

    await expect.poll(app.getText).toContain('获取验证码');
    expect(app.errors).toEqual([]);
  });

  test('opens the link that launched it', async () => {
    const app = launchApp({ session: editorSession, initialUrl: 'expatsocial://settings' });

    await expect.poll(app.getText).toContain('Sign out');
    expect(app.errors).toEqual([]);
  });

  test('renders every deep link of the demo without an error', async () => {
    const app = launchApp({ session: editorSession });
    await expect.poll(app.getText).toContain('Trending');

    for (const { name, path } of (await listScreenPaths(world.sql)).filter(({ path }) => path !== '')) {
      const previousText = app.getText();
      await app.openLink(`expatsocial://${path}`);

      await expect.poll(app.getText, { message: name }).not.toBe(previousText);
      expect.soft(app.findUnwrappedText(), name).toEqual([]);
      expect(app.errors, name).toEqual([]);
    }
  });
});
