import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { FACTOR_ICONS } from '@/components/factorIcons';
import { layout } from '@/components/layout';
import { describeRating, RatingPill } from '@/components/RatingPill';
import type { RatedHour } from '@/domain/rateHour';
import { useNow } from '@/hooks/useNow';
import { useLimits, useUnits } from '@/hooks/usePreferences';
import { SIZES, SPACING, TEXT_SPACING, usePalette } from '@/theme';

import { type FactorRow, listFactorRows } from './factorRows';
import { LimitTrack } from './LimitTrack';

function FactorItem({ row, isStale }: { row: FactorRow; isStale: boolean }): ReactElement {
  const Icon = FACTOR_ICONS[row.kind];
  const heading = [row.title, row.value].filter(Boolean).join(' ');
  return (
    <View
      accessible
      aria-label={`${heading}: ${describeRating(row.rating, isStale)}. ${row.notes.join(' ')}`}
      style={styles.item}
    >
      <View style={layout.spreadRow}>
        <View style={[layout.row, layout.shrink]}>
          <Icon size={SIZES.icon} color={usePalette().secondaryText} />
          <AppText variant="bodyStrong" style={layout.shrink}>
            {row.title}
          </AppText>
        </View>
        <View style={[layout.spreadRow, styles.value]}>
          <AppText variant="heading">{row.value}</AppText>
          <RatingPill rating={row.rating} isStale={isStale} />
        </View>
      </View>
      {row.scale && <LimitTrack scale={row.scale} rating={row.rating} isStale={isStale} />}
      <AppText variant="detail" isSecondary>
        {row.notes.join('\n')}
      </AppText>
    </View>
  );
}

interface FactorListProps {
  hour: RatedHour;
  timeZone: string;
  isStale: boolean;
}

export function FactorList({ hour, timeZone, isStale }: FactorListProps): ReactElement {
  const rows = listFactorRows(hour, { limits: useLimits(), units: useUnits(), timeZone, now: useNow() });
  return (
    <ListCard>
      {rows.map((row, index) => (
        <FactorItem key={index} row={row} isStale={isStale} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  item: { gap: TEXT_SPACING.line, paddingVertical: SPACING.md },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
