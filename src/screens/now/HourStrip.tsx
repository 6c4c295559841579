import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { describeRating, RatingIcon } from '@/components/RatingPill';
import { Touchable } from '@/components/Touchable';
import { WeatherIcon } from '@/components/WeatherIcon';
import type { HourSlot } from '@/domain/rateForecast';
import { formatTime } from '@/domain/timeText';
import { formatNumber, getUnitSymbol, type UnitSystem } from '@/domain/units';
import { useUnits } from '@/hooks/usePreferences';
import {
  DENSE_SPACING,
  getTone,
  RADIUS,
  SIZES,
  SPACING,
  TEXT_SPACING,
  usePalette,
  withOpacity,
} from '@/theme';

function describeHour({ rated, isNight }: HourSlot, isStale: boolean, units: UnitSystem): string {
  const speedUnit = getUnitSymbol('speed', units);
  return [
    describeRating(rated?.rating ?? null, isStale),
    rated?.isIncomplete && 'incomplete data',
    typeof rated?.windMph === 'number' && `wind ${formatNumber(rated.windMph, 'speed', units)} ${speedUnit}`,
    typeof rated?.gustMph === 'number' && `gusts ${formatNumber(rated.gustMph, 'speed', units)} ${speedUnit}`,
    isNight && 'dark',
  ]
    .filter(Boolean)
    .join(', ');
}

interface HourColumnProps {
  slot: HourSlot;
  timeLabel: string;
  isStale: boolean;
}

function HourColumn({ slot, timeLabel, isStale }: HourColumnProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const { rated, isNight, time } = slot;
  const tone = usePalette().tones[getTone(rated?.rating ?? null, isStale)];
  // Night hours are dimmed to an outline.
  const isDimmed = isNight || !rated;

  return (
    <Touchable
      label={`${timeLabel}: ${describeHour(slot, isStale, units)}`}
      onPress={() => navigation.navigate('HourDetail', { time })}
      style={styles.column}
    >
      <AppText variant="caption" isSecondary={timeLabel !== 'Now'}>
        {timeLabel}
      </AppText>
      <WeatherIcon conditions={rated?.forecast.conditions ?? null} isNight={isNight} />
      <View
        style={[
          styles.chip,
          { backgroundColor: isDimmed ? withOpacity(tone.fill, 0.22) : tone.fill, borderColor: tone.fill },
        ]}
      >
        <RatingIcon
          rating={rated?.rating ?? null}
          color={isDimmed ? tone.text : tone.onFill}
          size={SIZES.iconDense}
        />
      </View>
      <AppText variant="detailStrong">
        {formatNumber(rated?.windMph ?? null, 'speed', units)}
        <AppText variant="detail" isSecondary>
          /{formatNumber(rated?.gustMph ?? null, 'speed', units)}
        </AppText>
      </AppText>
    </Touchable>
  );
}

interface HourStripProps {
  slots: readonly HourSlot[];
  timeZone: string;
  isStale: boolean;
}

export function HourStrip({ slots, timeZone, isStale }: HourStripProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={[layout.spreadRow, styles.header]}>
        <AppText role="heading" variant="label" isSecondary>
          Next 12 hours
        </AppText>
        <AppText variant="caption" isSecondary aria-hidden>
          wind / gust, {getUnitSymbol('speed', useUnits())}
        </AppText>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.columns}>
        {slots.map((slot, index) => (
          <HourColumn
            key={slot.time}
            slot={slot}
            timeLabel={index === 0 ? 'Now' : formatTime(slot.time, timeZone)}
            isStale={isStale}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: 0, paddingBottom: DENSE_SPACING.md, overflow: 'hidden' },
  header: { paddingHorizontal: DENSE_SPACING.lg },
  columns: { paddingHorizontal: DENSE_SPACING.sm },
  column: { minWidth: 54, alignItems: 'center', gap: TEXT_SPACING.line, paddingHorizontal: SPACING.xs },
  chip: {
    alignSelf: 'stretch',
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - 2,
    borderWidth: 1,
  },
});
