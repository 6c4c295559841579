export { ARTWORK_COLORS, type ColorScheme, getTone, PALETTES, type Tone, withOpacity } from './colors';
export { DENSE_SPACING, RADIUS, SIZES, SPACING, TEXT_SPACING } from './spacing';
export { ColorSchemeContext, usePalette } from './ThemeContext';
export { MAX_FONT_SCALES, MAX_HEADER_FONT_SCALE, type TextVariant, TYPOGRAPHY } from './typography';
