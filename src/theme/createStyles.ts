import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { usePalette } from './ThemeProvider';

/** Builds a style sheet for each palette once, and returns a hook that picks the current one. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (palette: Palette) => Styles): () => Styles {
  const stylesByColorScheme = {
    light: buildStyles(LIGHT_PALETTE),
    dark: buildStyles(DARK_PALETTE),
  };
  return function useStyles() {
    return stylesByColorScheme[usePalette().colorScheme];
  };
}
