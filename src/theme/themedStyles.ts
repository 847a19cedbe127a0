import type { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './colors';
import type { AppTheme } from './paperTheme';

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}

/** Builds a style sheet once per colour scheme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightPalette);
  const darkStyles = buildStyles(darkPalette);
  return function useStyles(): Styles {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
