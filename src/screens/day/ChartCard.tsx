import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import type { HourSlot } from '@/domain/rateForecast';
import { useIsCompact } from '@/hooks/useIsCompact';
import { SPACING, usePalette } from '@/theme';

import { ChartCursor } from './ChartCursor';
import { ChartPlot, LINE_STYLES } from './ChartPlot';
import type { Chart, Series } from './charts';
import { CHART_HEIGHT } from './chartScale';
import { CursorArea } from './CursorArea';
import type { HourCursor } from './useHourCursor';

type SeriesRole = keyof typeof LINE_STYLES;

const LineSample = memo(function LineSample({ role, color }: { role: SeriesRole; color: string }) {
  return (
    <Svg width={17} height={4}>
      <Path {...LINE_STYLES[role]} d="M2,2H15" stroke={color} />
    </Svg>
  );
});

function describeReading({ name, values, texts }: Series, index: number): string {
  return `${name} ${values[index] === null ? 'not forecast' : texts[index]}`;
}

interface ChartCardProps {
  chart: Chart;
  slots: readonly HourSlot[];
  timeZone: string;
  cursor: HourCursor;
  /** The hour under the cursor. */
  timeText: string;
}

export function ChartCard({ chart, slots, timeZone, cursor, timeText }: ChartCardProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const { index } = cursor;

  const renderReading = (role: SeriesRole, color: string): ReactElement => (
    <View style={layout.tightRow}>
      <LineSample role={role} color={color} />
      <AppText variant="detailStrong" color={color} style={styles.reading}>
        {chart[role].name} {chart[role].texts[index]}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      {/* Stacked, not wrapped: a reading that wraps would move the chart under the finger. */}
      <View aria-hidden style={!isCompact && layout.spreadRow}>
        <AppText variant="label" isSecondary>
          {chart.title}, {chart.unitSymbol}
        </AppText>
        <View style={styles.readings}>
          {renderReading('primary', palette.accent)}
          {renderReading('secondary', palette.seriesSecondary)}
        </View>
      </View>
      <CursorArea
        testID={`${chart.id}-chart`}
        label={chart.summary}
        valueText={`${timeText}: ${describeReading(chart.primary, index)}, ${describeReading(chart.secondary, index)}`}
        cursor={cursor}
        style={styles.area}
      >
        {(width) => (
          <>
            <ChartPlot chart={chart} slots={slots} timeZone={timeZone} width={width} />
            <ChartCursor chart={chart} cursor={cursor} timeText={timeText} width={width} />
          </>
        )}
      </CursorArea>
      <AppText variant="caption" isSecondary>
        {chart.note}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  reading: { fontVariant: ['tabular-nums'] },
  area: { height: CHART_HEIGHT },
});
