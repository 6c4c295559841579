import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { ToneCard } from '@/components/Card';
import { ALERT_CHECK_TITLES } from '@/components/forecast/alertCheckText';
import {
  describeStaleAge,
  FORECAST_STATUS_TITLES,
  STALE_ADVICE,
} from '@/components/forecast/forecastStatusText';
import { layout } from '@/components/layout';
import { NO_FORECAST_TEXT, RatingIcon } from '@/components/RatingPill';
import { Touchable } from '@/components/Touchable';
import type { SavedLocation } from '@/domain/location';
import { buildNowSentence, describeLimitingCauses, type SentenceOptions } from '@/domain/nowSentence';
import { formatDegrees } from '@/domain/units';
import { useAlertCheck } from '@/hooks/useAlerts';
import { useAppData } from '@/hooks/useAppStore';
import { useForecastStatus } from '@/hooks/useForecast';
import { useLimits, useUnits } from '@/hooks/usePreferences';
import { useSessionLocationId } from '@/hooks/useSession';
import type { RatedForecast } from '@/store/selectors/forecast';
import { DENSE_SPACING, getTone, RADIUS, SPACING, usePalette } from '@/theme';

import { RATING_WATER_HEIGHT, RatingWater } from './RatingWater';

function buildSentence(
  { upcomingSlots, isStale }: RatedForecast,
  isPaddlingHere: boolean,
  options: SentenceOptions,
): string {
  const hour = upcomingSlots[0]?.rated;
  if (!hour) return 'The weather service has no forecast for this hour.';
  if (hour.rating === 'Avoid' && isPaddlingHere)
    return `${describeLimitingCauses(hour, options)} Head for shore.`;
  if (!isStale) return buildNowSentence(hour, upcomingSlots.slice(1), options);
  return hour.rating === 'Ideal' ? STALE_ADVICE : `${describeLimitingCauses(hour, options)} ${STALE_ADVICE}`;
}

interface RatingCardProps {
  location: SavedLocation;
  forecast: RatedForecast;
  onPress: () => void;
}

export function RatingCard({ location, forecast, onPress }: RatingCardProps): ReactElement {
  const units = useUnits();
  const limits = useLimits();
  const isPaddlingHere = useSessionLocationId() === location.id;
  const isCheckingAlerts = useAlertCheck(location).status === 'checking';
  const { isWaterPending } = useForecastStatus(location);
  const pendingText =
    (isCheckingAlerts && ALERT_CHECK_TITLES.checking) ||
    (isWaterPending && FORECAST_STATUS_TITLES.waterPending);
  const { isStale, staleSince } = forecast;
  const caption = useAppData((state) =>
    staleSince === null ? 'Right now' : describeStaleAge(staleSince, state.now),
  );

  const hour = forecast.upcomingSlots[0]?.rated;
  const rating = hour?.rating ?? null;
  const tone = getTone(rating, isStale);
  const { onGradient: color, gradientEnd } = usePalette().tones[tone];
  const sentence = buildSentence(forecast, isPaddlingHere, { limits, units, timeZone: location.timeZone });
  const { tempF = null, conditions } = hour?.forecast ?? {};
  const weather = [tempF !== null && formatDegrees(tempF, units), conditions].filter(Boolean).join(' ');
  const summary = [`${caption}: ${rating ?? NO_FORECAST_TEXT}.`, sentence, weather, pendingText];

  return (
    <Touchable label={summary.filter(Boolean).join(' ')} onPress={onPress}>
      {/* The key replays the fade when the rating changes. */}
      <Animated.View key={`${tone} ${rating}`} entering={FadeIn}>
        <ToneCard tone={tone} style={styles.card}>
          {rating && <RatingWater rating={rating} color={color} />}
          <View style={layout.spreadRow}>
            <AppText variant="label" color={color}>
              {caption}
            </AppText>
            <AppText variant="label" color={color} style={layout.shrink}>
              {weather}
            </AppText>
          </View>
          <View style={[layout.row, styles.rating]}>
            <RatingIcon rating={rating} color={color} size={46} />
            <AppText variant={rating ? 'rating' : 'screenTitle'} color={color}>
              {rating ?? NO_FORECAST_TEXT}
            </AppText>
          </View>
          <AppText variant="bodyStrong" color={color}>
            {sentence}
          </AppText>
          {pendingText && (
            <AppText
              variant="caption"
              color={color}
              style={[styles.status, { backgroundColor: gradientEnd }]}
            >
              {pendingText}…
            </AppText>
          )}
        </ToneCard>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 200,
    paddingHorizontal: DENSE_SPACING.xl,
    paddingBottom: RATING_WATER_HEIGHT + SPACING.lg,
  },
  rating: { marginTop: SPACING.xs },
  status: {
    position: 'absolute',
    left: SPACING.md,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
  },
});
