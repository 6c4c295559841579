import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard, SectionCaption } from '@/components/Card';
import type { DayForecast } from '@/domain/forecast';
import { suggestLures } from '@/domain/lures';
import type { SkyBand } from '@/domain/lureTable';
import { DENSE_SPACING } from '@/theme';

const SKY_NAMES: Record<SkyBand, string> = {
  clear: 'clear',
  partlyCloudy: 'partly cloudy',
  overcast: 'overcast',
};

export function LureList({ day }: { day: DayForecast }): ReactElement {
  const { conditions, lures } = suggestLures(day);
  const conditionsText = conditions
    ? `${conditions.temperature}, ${SKY_NAMES[conditions.sky]}`
    : 'any weather';
  return (
    <>
      <SectionCaption>{`What to try · ${conditionsText}`}</SectionCaption>
      <ListCard>
        {lures.map(({ name, tip }) => (
          <View key={name} accessible aria-label={`${name}. ${tip}`} style={styles.row}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="detail" isSecondary>
              {tip}
            </AppText>
          </View>
        ))}
      </ListCard>
      <AppText variant="detail" isSecondary>
        Check local rules on bait, seasons and licenses.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: DENSE_SPACING.md },
});
