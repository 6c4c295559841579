import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard, SectionCaption } from '@/components/Card';
import { layout } from '@/components/layout';
import { describeRating, RatingPill } from '@/components/RatingPill';
import { Touchable } from '@/components/Touchable';
import { summarizeCauses } from '@/domain/factorText';
import type { HourSlot } from '@/domain/rateForecast';
import type { RatedHour } from '@/domain/rateHour';
import { formatUnambiguousHour } from '@/domain/timeText';
import { formatDegrees, formatNumber, formatQuantity, type UnitSystem } from '@/domain/units';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useUnits } from '@/hooks/usePreferences';
import { SPACING } from '@/theme';

import type { DayProps } from './DayProps';

/** "83° · 11 mph, gusts 17", without the values that are missing. */
function describeReadings({ forecast, windMph, gustMph }: RatedHour, units: UnitSystem): string {
  const windText = [
    windMph !== null && formatQuantity(windMph, 'speed', units),
    gustMph !== null && `gusts ${formatNumber(gustMph, 'speed', units)}`,
  ]
    .filter(Boolean)
    .join(', ');
  return [forecast.tempF !== null && formatDegrees(forecast.tempF, units), windText]
    .filter(Boolean)
    .join(' · ');
}

interface HourRowProps {
  slot: HourSlot;
  timeZone: string;
  isCurrentHour: boolean;
  isStale: boolean;
}

function HourRow({ slot, timeZone, isCurrentHour, isStale }: HourRowProps): ReactElement {
  const { time, rated, isNight } = slot;
  const navigation = useNavigation();
  const units = useUnits();
  const isCompact = useIsCompact();
  const rating = rated?.rating ?? null;
  const timeText = formatUnambiguousHour(time, timeZone);
  const readings = rated && describeReadings(rated, units);
  const causes = rated && rating !== 'Ideal' ? summarizeCauses(rated) : null;
  const sentences = [
    `${timeText}${isCurrentHour ? ', now' : ''}: ${describeRating(rating, isStale)}`,
    causes,
    readings,
    isNight && 'Dark',
  ];

  const details = rated && (
    <>
      <AppText variant="detail" isSecondary>
        {readings}
      </AppText>
      {causes !== null && <AppText variant="caption">{causes}</AppText>}
    </>
  );

  return (
    <Touchable
      label={sentences.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('HourDetail', { time })}
      style={styles.row}
    >
      <View style={isCompact ? layout.spreadRow : layout.row}>
        <View style={!isCompact && styles.timeColumn}>
          <AppText variant="bodyStrong" isSecondary={isNight}>
            {timeText}
          </AppText>
          {isCurrentHour && <AppText variant="label">Now</AppText>}
        </View>
        {!isCompact && <View style={layout.fill}>{details}</View>}
        <RatingPill rating={rating} isStale={isStale} />
      </View>
      {isCompact && details}
    </Touchable>
  );
}

export function HourRows({ day, timeZone, currentHourStart, isStale }: DayProps): ReactElement {
  return (
    <>
      <SectionCaption>Hour by hour</SectionCaption>
      <ListCard>
        {day.slots.map((slot) => (
          <HourRow
            key={slot.time}
            slot={slot}
            timeZone={timeZone}
            isCurrentHour={slot.time === currentHourStart}
            isStale={isStale}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: SPACING.sm },
  timeColumn: { width: '17%' },
});
