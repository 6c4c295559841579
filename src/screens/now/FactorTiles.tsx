import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { describeRating, RatingIcon } from '@/components/RatingPill';
import type { FactorKind } from '@/domain/factors';
import { describeFactor } from '@/domain/factorText';
import type { FeelsKind } from '@/domain/feelsLike';
import { formatCompassPoint } from '@/domain/geo';
import { findFactor, type RatedHour } from '@/domain/rateHour';
import { capitalize } from '@/domain/text';
import {
  formatDegrees,
  formatNumber,
  getUnitSymbol,
  MISSING_VALUE_TEXT,
  type UnitSystem,
} from '@/domain/units';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useUnits } from '@/hooks/usePreferences';
import { DENSE_SPACING, getTone, RADIUS, SPACING, usePalette, withOpacity } from '@/theme';

const FEELS_KIND_CAPTIONS: Record<FeelsKind, string> = { windChill: 'chill', heatIndex: 'heat', air: 'air' };

interface Tile {
  kind: FactorKind;
  title: string;
  value: string;
  suffix?: string;
  caption: string;
}

function listTiles({ forecast, windMph, gustMph }: RatedHour, units: UnitSystem): Tile[] {
  const speedUnit = getUnitSymbol('speed', units);
  const direction =
    forecast.windDirDeg === null || !windMph ? undefined : formatCompassPoint(forecast.windDirDeg);
  return [
    {
      kind: 'wind',
      title: 'Wind',
      value: formatNumber(windMph, 'speed', units),
      suffix: direction,
      caption: speedUnit,
    },
    { kind: 'gust', title: 'Gusts', value: formatNumber(gustMph, 'speed', units), caption: speedUnit },
    {
      kind: 'storm',
      title: 'Storm',
      value: forecast.stormPct === null ? MISSING_VALUE_TEXT : `${forecast.stormPct}%`,
      caption: 'chance',
    },
    {
      kind: 'feelsLike',
      title: 'Feels',
      value: formatDegrees(forecast.feelsLikeF, units),
      caption: FEELS_KIND_CAPTIONS[forecast.feelsKind ?? 'air'],
    },
  ];
}

interface FactorTilesProps {
  hour: RatedHour;
  isStale: boolean;
}

function FactorTile({ tile, hour, isStale }: FactorTilesProps & { tile: Tile }): ReactElement {
  const units = useUnits();
  const isCompact = useIsCompact();
  const factor = findFactor(hour, tile.kind);
  const { tint, fill, text } = usePalette().tones[getTone(factor?.rating ?? null, isStale)];
  const direction = tile.suffix ? ` from the ${tile.suffix}` : '';
  const summary = factor
    ? `${capitalize(describeFactor(factor, units))}${direction}: ${describeRating(factor.rating, isStale)}`
    : `${tile.title}: no data`;

  return (
    <View
      accessible
      aria-label={summary}
      style={[
        styles.tile,
        isCompact && styles.halfWidth,
        { backgroundColor: tint, borderColor: withOpacity(fill, 0.45) },
      ]}
    >
      <AppText variant="label" color={text}>
        {tile.title}
      </AppText>
      <AppText variant="value">
        {tile.value}
        {tile.suffix && <AppText variant="caption"> {tile.suffix}</AppText>}
      </AppText>
      <View style={[layout.spreadRow, styles.footer]}>
        <AppText variant="caption" color={text}>
          {factor ? tile.caption : 'no data'}
        </AppText>
        {factor && <RatingIcon rating={factor.rating} color={text} />}
      </View>
    </View>
  );
}

/** Wind, gusts, storm chance and feels-like, each in its own rating's color. */
export function FactorTiles({ hour, isStale }: FactorTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {listTiles(hour, useUnits()).map((tile) => (
        <FactorTile key={tile.kind} tile={tile} hour={hour} isStale={isStale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    gap: 1,
    paddingLeft: DENSE_SPACING.md,
    paddingRight: SPACING.sm - 1,
    paddingVertical: DENSE_SPACING.md,
    borderRadius: RADIUS.card - 2,
    borderWidth: 1,
  },
  halfWidth: { flexBasis: '45%' },
  footer: { columnGap: 0 },
});
