import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

const { medium, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  rating: { fontFamily: extraBold, fontSize: 52, lineHeight: 64, letterSpacing: -1.5 },
  screenTitle: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  value: { fontFamily: extraBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  heading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Headers do not scroll, so they grow less, as the platforms' own navigation bars do. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** Text that is already large grows less with the system text size, so that one word still fits a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  rating: 1.1,
  screenTitle: 1.4,
  value: 1.6,
};
