import { StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './colors';
import type { AppTheme } from './paperTheme';
import { boxShadows, radius, sizes } from './tokens';

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}

/** Builds a style sheet once per colour scheme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles(): Styles {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

export function getCardStyle(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.surface,
    borderRadius: radius.card,
    boxShadow: boxShadows.card,
  };
}

export function getInputStyle(palette: Palette): ViewStyle {
  return {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.input,
    backgroundColor: palette.surface,
  };
}

/** Doubles a one-point border without moving the content. */
export function getEmphasisBorder(color: string): ViewStyle {
  return { borderColor: color, boxShadow: `0 0 0 1px ${color}` };
}
