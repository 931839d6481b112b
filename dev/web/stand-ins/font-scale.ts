import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> | null;
}

/** react-native-web drops both scaling props, so they are read from the components that rendered `element`. */
function getMaxFontScale(element: HTMLElement): number | undefined {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let fiber = (hostFiber as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return undefined;
}

function setTextScale(element: HTMLElement, scale: number): void {
  element.style.setProperty('text-size-adjust', `${scale * 100}%`);
}

/** Makes `useWindowDimensions` report `fontScale`, which react-native-web fixes at 1. */
function reportFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
}

/**
 * Multiplies font sizes and line heights by `fontScale`, as a phone's text size setting does.
 * Chromium applies `text-size-adjust` only under mobile emulation.
 */
export function simulateFontScale(fontScale: number): void {
  reportFontScale(fontScale);
  setTextScale(document.body, fontScale);
  new MutationObserver(() => {
    // react-native-web sets `dir` on each <Text> and <TextInput>.
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      setTextScale(element, Math.min(fontScale, getMaxFontScale(element) ?? fontScale));
    }
  }).observe(document.body, { childList: true, subtree: true });
}
