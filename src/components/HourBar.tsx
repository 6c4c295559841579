import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HourSlot } from '@/domain/rateForecast';
import type { Rating } from '@/domain/rating';
import { getTone, usePalette } from '@/theme';

// Bars differ in height, so that a rating never depends on color alone.
const HEIGHT_FRACTIONS: Record<Rating, number> = { Ideal: 0.33, Caution: 0.66, Avoid: 1 };
const NO_FORECAST_HEIGHT = 2;
const NIGHT_OPACITY = 0.45;

interface HourBarProps {
  slots: readonly HourSlot[];
  isStale: boolean;
  height?: number;
}

/** One segment an hour, each exactly `1 / slots.length` of the width. Its parent gives the spoken summary. */
export function HourBar({ slots, isStale, height = 20 }: HourBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {slots.map(({ time, rated, isNight }) => (
        <View
          key={time}
          style={[
            styles.segment,
            {
              height: rated ? height * HEIGHT_FRACTIONS[rated.rating] : NO_FORECAST_HEIGHT,
              backgroundColor: rated ? palette.tones[getTone(rated.rating, isStale)].fill : palette.border,
              opacity: rated && isNight ? NIGHT_OPACITY : 1,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end' },
  segment: { flex: 1, marginHorizontal: 1, borderRadius: 3 },
});
