export { ARTWORK_COLORS, type ColorScheme, getTone, PALETTES, type Tone, withOpacity } from './colors';
export { RADIUS, SIZES, SPACING } from './spacing';
export { ColorSchemeContext, usePalette } from './ThemeContext';
export { MAX_FONT_SCALES, MAX_HEADER_FONT_SCALE, type TextVariant, TYPOGRAPHY } from './typography';
