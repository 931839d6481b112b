import { createContext, useContext } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type Palette, palettes } from './tokens';

/** Provided by `App`, so that each themed component needs no appearance subscription of its own. */
export const SchemeContext = createContext<'light' | 'dark'>('light');

export function useScheme(): 'light' | 'dark' {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Makes a hook for styles that use colours. Styles without colours use `StyleSheet.create`. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
