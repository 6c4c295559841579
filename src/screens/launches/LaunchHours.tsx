import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HourBar } from '@/components/HourBar';
import { layout } from '@/components/layout';
import { NO_FORECAST_TEXT } from '@/components/RatingPill';
import type { HourSlot } from '@/domain/rateForecast';
import { formatTime, formatZoneAbbreviation } from '@/domain/timeText';
import { SPACING } from '@/theme';

/** The bar as a screen reader says it: "Caution from 1 PM, Avoid from 3 PM". */
export function describeRatingChanges(slots: readonly HourSlot[], timeZone: string): string {
  const changes = slots
    .filter((slot, index) => index > 0 && slot.rated?.rating !== slots[index - 1]?.rated?.rating)
    .map(({ rated, time }) => `${rated?.rating ?? NO_FORECAST_TEXT} from ${formatTime(time, timeZone)}`);
  return changes.length > 0 ? changes.join(', ') : `No change for ${slots.length} hours`;
}

interface LaunchHoursProps {
  slots: readonly HourSlot[];
  timeZone: string;
  isStale: boolean;
  showsZone: boolean;
}

export function LaunchHours({ slots, timeZone, isStale, showsZone }: LaunchHoursProps): ReactElement {
  const middleSlot = slots[slots.length / 2];
  const lastSlot = slots.at(-1);
  return (
    <View style={styles.hours}>
      <HourBar slots={slots} isStale={isStale} />
      <View style={styles.axis}>
        <AppText variant="caption" isSecondary style={layout.fill}>
          Now
        </AppText>
        <View style={[layout.fill, layout.spreadRow]}>
          <AppText variant="caption" isSecondary>
            {middleSlot && formatTime(middleSlot.time, timeZone)}
          </AppText>
          <AppText variant="caption" isSecondary>
            {lastSlot && formatTime(lastSlot.time, timeZone)}
            {lastSlot && showsZone && ` ${formatZoneAbbreviation(lastSlot.time, timeZone)}`}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hours: { gap: SPACING.xs },
  axis: { flexDirection: 'row' },
});
