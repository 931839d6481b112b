import { join } from 'node:path';
import { accounts } from '@expat/contract/accounts';
import type { Locale } from '@expat/contract/core/fields';
import type { Browser, Page } from '@playwright/test';
import { startSession } from '../../server/src/features/accounts/index.ts';
import { found } from '../../server/src/platform/refusal.ts';
import { createClient } from '../client.ts';
import type { Environment } from '../environment.ts';
import { navigateInApp } from '../navigate.ts';
import { collectPageErrors } from '../page-errors.ts';
import { serveBuiltPreview } from '../preview.ts';
import type { ScreenPath } from '../screen-paths.ts';
import { findAccessibilityDefects, findLayoutDefects } from './checks.ts';
import type { Appearance, Scenario } from './scenarios.ts';

interface CaptureOptions {
  browser: Browser;
  environment: Environment;
  scenario: Scenario;
  screens: ScreenPath[];
  locale: Locale;
  outputDirectory: string;
}

const relayoutDelayMs = 250;
const startTimeoutMs = 120_000;

async function createStoredSession(
  { server, url }: Environment,
  address: string,
): Promise<{ name: string; value: string }> {
  const { id } = found(
    await server.ctx.sql<{ id: string }[]>`select id from users where address = ${address}`,
  );
  const token = await startSession(server.ctx, id);
  const account = await createClient(url, token).call(accounts.current, {});
  return { name: 'session', value: JSON.stringify({ token, account }) };
}

async function applyAppearance(page: Page, { colorScheme, width, height }: Appearance): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(relayoutDelayMs);
}

async function waitForScreen(page: Page, { isLoading }: Scenario): Promise<void> {
  if (isLoading) return;
  await page.locator('[aria-busy=true]:visible').first().waitFor({ state: 'hidden' });
  await page.waitForFunction('[...document.images].every((image) => image.complete)');
}

/** Screenshots each screen of one scenario in one language, and returns the defects found. */
export async function captureScreens(options: CaptureOptions): Promise<string[]> {
  const { browser, environment, scenario, screens, locale, outputDirectory } = options;
  const preview = await serveBuiltPreview(environment.url);
  const localStorage = [
    { name: 'permission.notifications', value: 'denied' },
    { name: 'fontScale', value: String(scenario.fontScale ?? 1) },
  ];
  if (scenario.accountAddress)
    localStorage.push(await createStoredSession(environment, scenario.accountAddress));
  const context = await browser.newContext({
    baseURL: preview.url,
    locale,
    viewport: { width: 390, height: 844 },
    isMobile: scenario.fontScale !== undefined,
    timezoneId: 'Asia/Shanghai',
    reducedMotion: 'reduce',
    extraHTTPHeaders: scenario.ipAddress ? { 'x-forwarded-for': scenario.ipAddress } : {},
    storageState: { cookies: [], origins: [{ origin: preview.url, localStorage }] },
  });
  const page = await context.newPage();
  const pageErrors = collectPageErrors(page);
  if (scenario.handleRequest) await page.route(/\/api\/(?!health|config|geo\/city)/, scenario.handleRequest);

  await page.goto('/');
  await page.getByRole('button').first().waitFor({ timeout: startTimeoutMs });
  if (scenario.isOffline) {
    await waitForScreen(page, scenario);
    await fetch(`${preview.url}/dev/offline`, { method: 'PUT' });
  }

  const defects = new Set<string>();
  for (const screen of screens) {
    await navigateInApp(page, `/${screen.path}`);
    await page.waitForTimeout(relayoutDelayMs);
    await waitForScreen(page, scenario).catch(() => pageErrors.push('the screen did not finish loading'));

    for (const appearance of scenario.appearances) {
      await applyAppearance(page, appearance);
      const fileName = [screen.name, scenario.name, locale, appearance.colorScheme, appearance.width].join(
        '-',
      );
      await page.screenshot({ path: join(outputDirectory, `${fileName}.png`) });

      const screenDefects = [...pageErrors.splice(0), ...(await findLayoutDefects(page))];
      if (appearance.width === 390) screenDefects.push(...(await findAccessibilityDefects(page)));
      for (const defect of screenDefects) defects.add(`${screen.name} (${locale}): ${defect}`);
    }
  }

  await context.close();
  await preview.close();
  return [...defects];
}
