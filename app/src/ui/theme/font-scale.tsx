import { createContext, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { maxFontScales } from './tokens';

const minLargeFontScale = 1.3;

const SystemFontScaleContext = createContext(1);
const MaxFontScaleContext = createContext<number>(maxFontScales.content);

/** Subscribes to the phone's text size setting once for the whole app. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactNode {
  return <SystemFontScaleContext value={useWindowDimensions().fontScale}>{children}</SystemFontScaleContext>;
}

interface FontScaleLimitProps {
  limit: keyof typeof maxFontScales;
  children: ReactNode;
}

/** Limits the scale of the text and icons inside it, replacing any outer limit. */
export function FontScaleLimit({ limit, children }: FontScaleLimitProps): ReactNode {
  return <MaxFontScaleContext value={maxFontScales[limit]}>{children}</MaxFontScaleContext>;
}

/** The nearest `FontScaleLimit`, or `limit` if that is lower. */
export function useMaxFontScale(limit: keyof typeof maxFontScales = 'content'): number {
  return Math.min(useContext(MaxFontScaleContext), maxFontScales[limit]);
}

/** The factor by which text is enlarged under the nearest limit. It is 1 when text is reduced. */
export function useFontScale(): number {
  return Math.max(1, Math.min(useContext(SystemFontScaleContext), useMaxFontScale()));
}

/** True when a row of text and controls should wrap or stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= minLargeFontScale;
}
