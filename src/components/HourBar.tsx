import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HourSlot } from '@/domain/rateForecast';
import type { Rating } from '@/domain/rating';
import type { Instant } from '@/domain/time';
import { getTone, usePalette } from '@/theme';

// Bars differ in height, so that a rating never depends on color alone.
const HEIGHT_FRACTIONS: Record<Rating, number> = { Ideal: 0.33, Caution: 0.66, Avoid: 1 };
const NO_FORECAST_HEIGHT = 2;
const NIGHT_OPACITY = 0.45;

interface HourBarProps {
  slots: readonly HourSlot[];
  isStale: boolean;
  height?: number;
  /** Hours before this one are drawn without their color. */
  currentHourStart?: Instant;
}

/** One segment an hour, each exactly `1 / slots.length` of the width. Its parent gives the spoken summary. */
export function HourBar({
  slots,
  isStale,
  height = 20,
  currentHourStart = -Infinity,
}: HourBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {slots.map(({ time, rated, isNight }) => {
        const isColored = rated !== null && time >= currentHourStart;
        return (
          <View
            key={time}
            style={[
              styles.segment,
              {
                height: rated ? height * HEIGHT_FRACTIONS[rated.rating] : NO_FORECAST_HEIGHT,
                backgroundColor: isColored
                  ? palette.tones[getTone(rated.rating, isStale)].fill
                  : palette.border,
                opacity: isColored && isNight ? NIGHT_OPACITY : 1,
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end' },
  segment: { flex: 1, marginHorizontal: 1, borderRadius: 3 },
});
