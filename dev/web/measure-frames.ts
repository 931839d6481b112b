// The benchmark serialises each of these functions into the page, so none can use anything outside itself.

/** Clicks `button`, and returns the milliseconds until `minCount` new elements matching `selector` are painted. */
export async function measureOpenMs(
  button: HTMLElement,
  { selector, minCount }: { selector: string; minCount: number },
): Promise<number> {
  const previousElements = new Set(document.querySelectorAll(selector));
  const isContentVisible = (): boolean =>
    [...document.querySelectorAll(selector)].filter(
      (element) => !previousElements.has(element) && element.checkVisibility(),
    ).length >= minCount;

  const startedAt = performance.now();
  button.click();
  do {
    if (performance.now() - startedAt > 30_000)
      throw new Error(`Fewer than ${minCount} new elements match ${selector}.`);
    await new Promise(requestAnimationFrame);
  } while (!isContentVisible());
  // A task queued from an animation frame runs after that frame's layout and paint.
  await scheduler.postTask(() => undefined, { priority: 'user-blocking' });
  return performance.now() - startedAt;
}

/** Scrolls at a constant speed. Returns each frame's interval in milliseconds, and whether a visible row was empty. */
export async function measureScrollFrames(
  scroller: HTMLElement,
  { durationMs, pointsPerSecond }: { durationMs: number; pointsPerSecond: number },
): Promise<{ intervalMs: number; hasBlankRow: boolean }[]> {
  const cells = scroller.querySelector('[data-testid=list-row]')?.parentElement?.parentElement?.children;
  if (!cells) throw new Error('The list has no rows.');
  const initialOffset = scroller.scrollTop;
  const viewport = scroller.getBoundingClientRect();
  const isInViewport = (cell: Element): boolean => {
    const { top, bottom } = cell.getBoundingClientRect();
    return top < viewport.bottom && bottom > viewport.top;
  };

  const frames = [];
  const startedAt = await new Promise<number>(requestAnimationFrame);
  let previousFrameAt = startedAt;
  while (previousFrameAt - startedAt < durationMs) {
    const frameAt = await new Promise<number>(requestAnimationFrame);
    frames.push({
      intervalMs: frameAt - previousFrameAt,
      hasBlankRow: [...cells].some((cell) => cell.childElementCount === 0 && isInViewport(cell)),
    });
    scroller.scrollTop = initialOffset + (pointsPerSecond * (frameAt - startedAt)) / 1000;
    previousFrameAt = frameAt;
  }
  return frames;
}

/** Jumps to the end of a paged list until it has grown by a page `pageCount` times. */
export async function loadPages(scroller: HTMLElement, pageCount: number): Promise<void> {
  for (let index = 0; index < pageCount; index++) {
    // Measuring the last rows also changes the height, but by much less than a page adds.
    const minHeight = scroller.scrollHeight + 4 * scroller.clientHeight;
    const deadline = performance.now() + 30_000;
    while (scroller.scrollHeight < minHeight) {
      if (performance.now() > deadline) throw new Error(`Page ${index + 1} of ${pageCount} did not load.`);
      scroller.scrollTop = scroller.scrollHeight;
      await new Promise(requestAnimationFrame);
    }
  }
}
