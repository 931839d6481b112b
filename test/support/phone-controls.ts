import { expect } from '@playwright/test';

/**
 * Runs in the page. A touch on a phone stays with the control that it pressed. Without this, a browser drops
 * the click when the layout moves between press and release.
 */
function capturePresses() {
  document.addEventListener('pointerdown', ({ target, pointerId }) => {
    target
      .closest('button, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]')
      ?.setPointerCapture(pointerId);
  });
}

/** Runs in the page. A toast hides after a few seconds, which a locator can miss on a loaded machine. */
function observeToasts() {
  let previousText;
  new MutationObserver(() => {
    const text = document.querySelector('[data-testid=toast]')?.textContent;
    if (text && text !== previousText) void window.recordToast(text);
    previousText = text;
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** Adds a phone's controls to `page`, which must not have navigated yet. */
export async function addPhoneControls(page, previewUrl) {
  const openedLinks = [];
  const toastTexts = [];
  let firstSocketFrame = Promise.withResolvers();

  page.on('websocket', (socket) => socket.once('framereceived', firstSocketFrame.resolve));
  // Links to other sites are recorded, never followed.
  await page.exposeFunction('open', (url) => void openedLinks.push(url));
  await page.exposeFunction('recordToast', (text) => void toastTexts.push(text));
  await page.addInitScript(capturePresses);
  await page.addInitScript(observeToasts);

  return Object.assign(page, {
    openedLinks,
    toastTexts,

    clearRecordings() {
      openedLinks.length = 0;
      toastTexts.length = 0;
      firstSocketFrame = Promise.withResolvers();
    },

    /** The server sends its first frame once the socket is authenticated. */
    waitForSocket: () => firstSocketFrame.promise,

    async setOffline(isOffline) {
      await fetch(`${previewUrl}/dev/offline`, { method: isOffline ? 'PUT' : 'DELETE' });
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },

    /** Starts the app again at `path` once its pending writes are stored. SQLite runs statements in order. */
    async restartApp(path) {
      await page.waitForFunction(() => window.deviceStorage);
      await page.evaluate(() => window.deviceStorage.execute('select 1'));
      await (path ? page.goto(path) : page.reload());
    },

    /** Answers the open camera-or-library menu with these files. */
    async pickFiles(files) {
      const chooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: /Choose from library|从相册选择/ }).click();
      await (await chooser).setFiles(files);
    },

    /** Types into the search field, and waits until the server's results have replaced the previous rows. */
    async runSearch(text) {
      const request = page.waitForRequest((sent) =>
        [...new URL(sent.url()).searchParams.values()].includes(text),
      );
      await page.getByRole('searchbox').fill(text);
      await request;
      await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
    },
  });
}
