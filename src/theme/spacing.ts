export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 } as const;

/** Each step is 2 pt under the same step of `SPACING`, for cards, tiles and pills that hold a lot. */
export const DENSE_SPACING = { sm: 6, md: 10, lg: 14, xl: 18 } as const;

export const TEXT_SPACING = {
  /** Above or below one line of a dense row, column or chip. */
  line: 5,
  /** From the edge of a banner or chip to its text. */
  inset: 9,
} as const;

export const RADIUS = { control: 12, card: 18, ratingCard: 24, full: 999 } as const;

export const SIZES = {
  /** The smallest target, for wet hands. */
  touchTarget: 48,
  mainAction: 56,
  iconSmall: 15,
  /** In the hour strip and the cells of a dense card. */
  iconDense: 17,
  icon: 20,
  iconLarge: 24,
} as const;
