import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HourBar } from '@/components/HourBar';
import {
  describeIntervalRating,
  IntervalRatingPill,
  isPartlyForecast,
} from '@/components/IntervalRatingPill';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import type { DaySummary, RatedDay } from '@/domain/rateForecast';
import { describeSunEvents } from '@/domain/sunText';
import { formatCount } from '@/domain/text';
import { containsInstant, type Instant } from '@/domain/time';
import { formatWeekday } from '@/domain/timeText';
import { formatDegrees, formatQuantity, type UnitSystem } from '@/domain/units';
import { useUnits } from '@/hooks/usePreferences';
import { DENSE_SPACING, SIZES, TEXT_SPACING, usePalette } from '@/theme';

import { SunTimes } from './SunTimes';

function describeIdealHours({ ratedHourCount, idealHourCount }: DaySummary): string {
  if (ratedHourCount === 0) return 'Not rated yet';
  return idealHourCount === 0 ? 'No Ideal hours' : formatCount(idealHourCount, 'Ideal hour');
}

function describeGusts({ maxGustMph }: DaySummary, units: UnitSystem): string | null {
  return maxGustMph === null ? null : `Gusts ${formatQuantity(maxGustMph, 'speed', units)}`;
}

/** What the day's rating does not know; empty when it knows every hour. */
function describeGaps(summary: DaySummary): string {
  return [
    isPartlyForecast(summary) && `${formatCount(summary.missingHourCount, 'hour')} not forecast`,
    summary.incompleteHourCount > 0 && `${formatCount(summary.incompleteHourCount, 'hour')} incomplete`,
    summary.landOnlyHourCount > 0 &&
      `${formatCount(summary.landOnlyHourCount, 'hour')} with no water forecast`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface DayRowProps {
  day: RatedDay;
  timeZone: string;
  currentHourStart: Instant;
  isStale: boolean;
  onPress: () => void;
}

export function DayRow({ day, timeZone, currentHourStart, isStale, onPress }: DayRowProps): ReactElement {
  const { forecast, slots, summary } = day;
  const units = useUnits();
  const palette = usePalette();
  const name = containsInstant(forecast.interval, currentHourStart) ? 'Today' : formatWeekday(forecast.date);
  const hasTemperatures = summary.highF !== null;
  const high = formatDegrees(summary.highF, units);
  const low = formatDegrees(summary.lowF, units);
  const gustText = describeGusts(summary, units);
  const gapText = describeGaps(summary);
  const sentences = [
    `${name}: ${describeIntervalRating(summary, isStale)}`,
    summary.ratedHourCount > 0 && describeIdealHours(summary),
    gapText,
    hasTemperatures && `High ${high}, low ${low}`,
    gustText,
    describeSunEvents(forecast, timeZone),
  ];

  return (
    <Touchable label={sentences.filter(Boolean).join('. ')} onPress={onPress}>
      <Card style={styles.card}>
        <View style={layout.spreadRow}>
          <AppText variant="bodyStrong">{name}</AppText>
          <View style={[layout.spreadRow, layout.shrink]}>
            {hasTemperatures && (
              <AppText variant="bodyStrong">
                {high} <AppText isSecondary>{low}</AppText>
              </AppText>
            )}
            <IntervalRatingPill intervalRating={summary} isStale={isStale} />
          </View>
        </View>
        <HourBar slots={slots} isStale={isStale} currentHourStart={currentHourStart} />
        <View style={layout.spreadRow}>
          <AppText variant="detailStrong" style={layout.shrink}>
            {describeIdealHours(summary)}
            {gustText !== null && (
              <AppText variant="detail" isSecondary>
                {` · ${gustText}`}
              </AppText>
            )}
          </AppText>
          <SunTimes sunEvents={forecast} timeZone={timeZone} />
        </View>
        {gapText !== '' && (
          <View style={layout.tightRow}>
            <CircleDashed size={SIZES.iconSmall} color={palette.secondaryText} />
            <AppText variant="detail" isSecondary style={layout.shrink}>
              {gapText}
            </AppText>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: TEXT_SPACING.line, paddingHorizontal: DENSE_SPACING.lg },
});
