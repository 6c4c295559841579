import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ToneCard } from '@/components/Card';
import { layout } from '@/components/layout';
import { describeRating, RatingIcon } from '@/components/RatingPill';
import { summarizeCauses } from '@/domain/factorText';
import type { RatedHour } from '@/domain/rateHour';
import { getPreciseValue, MISSING_VALUE_TEXT } from '@/domain/units';
import { useUnits } from '@/hooks/usePreferences';
import { DENSE_SPACING, getTone, usePalette } from '@/theme';

interface HourSummaryCardProps {
  hour: RatedHour;
  isStale: boolean;
}

export function HourSummaryCard({ hour, isStale }: HourSummaryCardProps): ReactElement {
  const units = useUnits();
  const tone = getTone(hour.rating, isStale);
  const color = usePalette().tones[tone].onGradient;
  const { tempF, conditions } = hour.forecast;
  const temperature = tempF === null ? null : `${getPreciseValue(tempF, 'temperature', units)}°`;
  const causes = summarizeCauses(hour);

  return (
    <ToneCard
      tone={tone}
      summary={[describeRating(hour.rating, isStale), causes, temperature, conditions]
        .filter(Boolean)
        .join('. ')}
      style={styles.card}
    >
      <View style={layout.spreadRow}>
        <View style={layout.row}>
          <RatingIcon rating={hour.rating} color={color} size={30} />
          <AppText variant="screenTitle" color={color}>
            {hour.rating}
          </AppText>
        </View>
        <AppText variant="screenTitle" color={color}>
          {temperature ?? MISSING_VALUE_TEXT}
        </AppText>
      </View>
      <View style={layout.spreadRow}>
        <AppText variant="bodyStrong" color={color} style={layout.shrink}>
          {causes}
        </AppText>
        <AppText color={color} style={layout.shrink}>
          {conditions}
        </AppText>
      </View>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: DENSE_SPACING.xl, paddingVertical: DENSE_SPACING.lg },
});
