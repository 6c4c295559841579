export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 } as const;

export const RADIUS = { control: 12, card: 18, ratingCard: 24, full: 999 } as const;

export const SIZES = {
  /** The smallest target, for wet hands. */
  touchTarget: 48,
  mainAction: 56,
  iconSmall: 15,
  icon: 20,
  iconLarge: 24,
} as const;
