// The theme follows the system's light or dark mode.

import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light, type Palette } from './colors';
import { size } from './spacing';

export type { ColorName, Tone } from './colors';
export { shadows } from './shadows';
export { radius, size, space } from './spacing';
export { fontFiles, fonts, typography, type TextVariant } from './typography';

export const usePalette = () => (useColorScheme() === 'dark' ? dark : light);

export const useIsWide = () => useWindowDimensions().width >= size.wideScreen;

/** From here, things that stand side by side are stacked, and text is no longer cut short. */
export const useIsLargeText = () => useWindowDimensions().fontScale >= 1.4;

/** A StyleSheet that depends on the palette, as a hook. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Palette) => Styles
) {
  const lightStyles = StyleSheet.create(define(light));
  const darkStyles = StyleSheet.create(define(dark));
  return function useStyles() {
    return usePalette() === dark ? darkStyles : lightStyles;
  };
}
