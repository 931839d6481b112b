import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// Imported by URL, so that its DOM types stay out of the server's type check.
const inspectorUrl = new URL('../web/inspect-visible-text.ts', import.meta.url);
const { inspectVisibleText } = (await import(inspectorUrl.href)) as { inspectVisibleText: () => string[] };

export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate(inspectVisibleText);
}

export async function findAccessibilityDefects(page: Page): Promise<string[]> {
  // Legacy mode analyses the page directly, without opening a second one for each run.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe rule ${id} fails at ${nodes[0]?.html.slice(0, 120)}`);
}
