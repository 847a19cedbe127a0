import { configureFonts, type MD3Theme } from 'react-native-paper';

import { applyOpacity, darkPalette, lightPalette, type Palette } from './colors';
import { fontFamilies } from './tokens';

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperColors(palette: Palette): MD3Theme['colors'] {
  const { primary, onPrimary, surface, text, tones } = palette;
  return {
    primary,
    onPrimary,
    primaryContainer: tones.info.fill,
    onPrimaryContainer: tones.info.text,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: tones.info.fill,
    onSecondaryContainer: tones.info.text,
    tertiary: tones.success.text,
    onTertiary: onPrimary,
    tertiaryContainer: tones.success.fill,
    onTertiaryContainer: tones.success.text,
    error: tones.error.text,
    onError: onPrimary,
    errorContainer: tones.error.fill,
    onErrorContainer: tones.error.text,
    background: palette.background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: palette.divider,
    onSurfaceVariant: palette.secondaryText,
    surfaceDisabled: applyOpacity(text, 0.12),
    onSurfaceDisabled: applyOpacity(text, 0.38),
    outline: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: palette.banner,
    inverseOnSurface: palette.onBanner,
    inversePrimary: darkPalette.primary,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: applyOpacity('#000000', 0.5),
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

// Paper's base themes are not imported, because they bring its whole index into the bundle.
function createTheme(palette: Palette): AppTheme {
  return {
    version: 3,
    isV3: true,
    dark: palette === darkPalette,
    roundness: 4,
    animation: { scale: 1 },
    fonts,
    palette,
    colors: createPaperColors(palette),
  };
}

export const lightTheme = createTheme(lightPalette);
export const darkTheme = createTheme(darkPalette);
