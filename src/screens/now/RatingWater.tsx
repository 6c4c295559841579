import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Kayak } from '@/components/artwork/Kayak';
import { Water } from '@/components/artwork/Water';
import type { Rating } from '@/domain/rating';
import { SPACING } from '@/theme';

export const RATING_WATER_HEIGHT = 40;

const DRIFT_DISTANCE = 36;
const DRIFT_DURATION_MS = 2400;

const SEA_STATES: Record<Rating, { amplitude: number; waveCount: number; kayakTilt: string | null }> = {
  Ideal: { amplitude: 1.2, waveCount: 2, kayakTilt: '0deg' },
  Caution: { amplitude: 3.5, waveCount: 4, kayakTilt: '-4deg' },
  Avoid: { amplitude: 8, waveCount: 7, kayakTilt: null },
};

interface RatingWaterProps {
  rating: Rating;
  color: string;
}

/** The water drifts once when it appears. Reanimated skips that under Reduce Motion. */
export function RatingWater({ rating, color }: RatingWaterProps): ReactElement {
  const { amplitude, waveCount, kayakTilt } = SEA_STATES[rating];
  const drift = useSharedValue(0);
  const driftStyle = useAnimatedStyle(() => ({ transform: [{ translateX: drift.get() }] }));

  useEffect(() => {
    drift.set(withTiming(-DRIFT_DISTANCE, { duration: DRIFT_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [drift]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.water, driftStyle]}>
        <Water height={RATING_WATER_HEIGHT} color={color} amplitude={amplitude} waveCount={waveCount} />
      </Animated.View>
      {kayakTilt !== null && (
        <View style={[styles.kayak, { transform: [{ rotate: kayakTilt }] }]}>
          <Kayak width={88} color={color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  water: { position: 'absolute', left: 0, right: -DRIFT_DISTANCE, bottom: 0 },
  kayak: { position: 'absolute', right: SPACING.xl, bottom: SPACING.lg },
});
