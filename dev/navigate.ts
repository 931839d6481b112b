import type { Page } from '@playwright/test';

/** Opens `path` in the running preview without a page load, so the app keeps its state. */
export async function navigateInApp(page: Page, path: string): Promise<void> {
  await page.evaluate(
    `history.replaceState(null, '', ${JSON.stringify(path)}); dispatchEvent(new PopStateEvent('popstate'))`,
  );
}
