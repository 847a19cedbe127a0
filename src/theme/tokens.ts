import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { chip: 6, input: 8, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 48, control: 52, maxContentWidth: 720 } as const;

/** Below this height, artwork shrinks or is omitted. */
export const SHORT_SCREEN_HEIGHT = 760;

/** Text in bars and tiles of bounded width stops growing at this multiple of its size. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  value: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** One centred column, so that a tablet shows the phone's layout at a readable width. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} satisfies ViewStyle;

export const boxShadows = {
  card: '0 1px 3px rgba(20, 29, 38, 0.1)',
  floating: '0 3px 10px rgba(20, 29, 38, 0.25)',
} as const;
