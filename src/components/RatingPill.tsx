import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rating } from '@/domain/rating';
import { DENSE_SPACING, getTone, RADIUS, SIZES, SPACING, usePalette } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';

export const NO_FORECAST_TEXT = 'No forecast';

export const RATING_ICONS: Record<Rating, LucideIcon> = {
  Ideal: CircleCheck,
  Caution: TriangleAlert,
  Avoid: OctagonX,
};

/** The rating as a screen reader says it, since it cannot see the gray. */
export function describeRating(rating: Rating | null, isStale: boolean): string {
  if (rating === null) return NO_FORECAST_TEXT;
  return isStale ? `${rating}, stale` : rating;
}

interface RatingIconProps {
  /** `null` is "No forecast". */
  rating: Rating | null;
  color: string;
  size?: number;
}

export function RatingIcon({ rating, color, size = SIZES.iconSmall }: RatingIconProps): ReactElement {
  const Icon = rating === null ? CircleDashed : RATING_ICONS[rating];
  return <Icon size={size} color={color} strokeWidth={2.25} />;
}

interface RatingPillProps {
  rating: Rating | null;
  isStale: boolean;
  /** Replaces the rating's word. */
  text?: string;
}

export function RatingPill({ rating, isStale, text }: RatingPillProps): ReactElement {
  const tone = usePalette().tones[getTone(rating, isStale)];
  const [backgroundColor, color] = rating === null ? [tone.tint, tone.text] : [tone.fill, tone.onFill];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <RatingIcon rating={rating} color={color} />
      <AppText variant="detailStrong" color={color} style={layout.shrink}>
        {text ?? rating ?? NO_FORECAST_TEXT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: DENSE_SPACING.md,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
  },
});
