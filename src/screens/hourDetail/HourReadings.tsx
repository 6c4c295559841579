import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Compass } from '@/components/artwork/Compass';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import type { HourForecast } from '@/domain/forecast';
import { formatCompassPoint } from '@/domain/geo';
import type { SavedLocation } from '@/domain/location';
import { getPressureTrend } from '@/domain/observations';
import { useCurrentPressure } from '@/hooks/useForecast';
import { useIsCompact } from '@/hooks/useIsCompact';
import { SPACING } from '@/theme';

interface ReadingTileProps {
  title: string;
  value: string | null;
  missingText?: string;
  note?: string;
}

function ReadingTile({ title, value, missingText = 'Not forecast', note }: ReadingTileProps): ReactElement {
  return (
    <Card
      summary={[`${title}: ${value ?? missingText}`, note].filter(Boolean).join('. ')}
      style={styles.tile}
    >
      <AppText variant="label" isSecondary>
        {title}
      </AppText>
      <AppText variant={value === null ? 'heading' : 'value'} isSecondary={value === null}>
        {value ?? missingText}
      </AppText>
      {note !== undefined && (
        <AppText variant="detail" isSecondary>
          {note}
        </AppText>
      )}
    </Card>
  );
}

function formatPercent(value: number | null): string | null {
  return value === null ? null : `${value}%`;
}

interface HourReadingsProps {
  location: SavedLocation;
  hour: HourForecast;
  isCurrentHour: boolean;
}

/** What the hour holds besides its rated factors. */
export function HourReadings({ location, hour, isCurrentHour }: HourReadingsProps): ReactElement {
  const currentPressure = useCurrentPressure(location);
  const rowStyle = [styles.row, useIsCompact() && styles.stacked];
  const { pressureMb, changeMb } = isCurrentHour
    ? currentPressure
    : { pressureMb: hour.pressureMb, changeMb: null };
  const trendText = changeMb === null ? 'Trend not available' : `Trend ${getPressureTrend(changeMb)}`;
  const directionText =
    hour.windDirDeg === null
      ? 'Wind direction not forecast'
      : `Wind from ${formatCompassPoint(hour.windDirDeg)}`;

  return (
    <>
      <View style={rowStyle}>
        <Card summary={directionText} style={[styles.tile, styles.compass]}>
          <AppText variant="label" isSecondary style={layout.centerText}>
            {directionText}
          </AppText>
          {/* The arrow points where the wind blows to. */}
          <Compass bearingDeg={hour.windDirDeg === null ? null : hour.windDirDeg + 180} />
        </Card>
        <View style={styles.column}>
          <ReadingTile title="Rain chance" value={formatPercent(hour.precipPct)} />
          <ReadingTile title="Humidity" value={formatPercent(hour.humidity)} />
        </View>
      </View>
      <View style={styles.row}>
        <ReadingTile
          title="Pressure"
          value={pressureMb === null ? null : `${Math.round(pressureMb)} mb`}
          missingText={isCurrentHour ? 'Not available' : undefined}
          note={isCurrentHour && pressureMb !== null ? trendText : undefined}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  stacked: { flexDirection: 'column' },
  column: { flexGrow: 1, minWidth: '42%', gap: SPACING.md },
  tile: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  compass: { minWidth: '50%', alignItems: 'center', gap: SPACING.xs },
});
