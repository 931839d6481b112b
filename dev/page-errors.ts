import type { Page } from '@playwright/test';

// The browser logs each rejected or aborted request. The app handles those, so they are not defects.
const networkErrorPattern = /^Failed to load resource|^WebSocket connection to/;

/** Returns an array that receives the page's uncaught exceptions and console errors from now on. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !networkErrorPattern.test(message.text())) errors.push(message.text());
  });
  return errors;
}
