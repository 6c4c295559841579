import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, usePalette } from '@/theme';

import type { Chart } from './charts';
import { createChartScale, PLOT_BOTTOM, PLOT_TOP } from './chartScale';
import type { HourCursor } from './useHourCursor';

const LINE_WIDTH = 1.5;
const DOT_SIZE = 12;
const LABEL_WIDTH = 120;
// The time has only the strip above the plot; the card above shows it at full size.
const LABEL_MAX_FONT_SCALE = 1.2;

interface ChartCursorProps {
  chart: Chart;
  cursor: HourCursor;
  timeText: string;
  width: number;
}

/** Plain views over the plot, because a change inside an SVG repaints all of it. */
export function ChartCursor({ chart, cursor, timeText, width }: ChartCursorProps): ReactElement {
  const palette = usePalette();
  const { getX, getY } = createChartScale(chart.axis, cursor.slotCount, width);

  const renderDot = (value: number | null | undefined, backgroundColor: string): ReactElement | null =>
    typeof value === 'number' ? (
      <View
        style={[
          styles.dot,
          { top: getY(value) - DOT_SIZE / 2, backgroundColor, borderColor: palette.surface },
        ]}
      />
    ) : null;

  return (
    <View style={[styles.cursor, { transform: [{ translateX: getX(cursor.index) }] }]}>
      <AppText variant="caption" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
        {timeText}
      </AppText>
      <View style={[styles.line, { backgroundColor: palette.primaryText }]} />
      {renderDot(chart.secondary.values[cursor.index], palette.seriesSecondary)}
      {renderDot(chart.primary.values[cursor.index], palette.accent)}
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    height: PLOT_BOTTOM,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { position: 'absolute', top: PLOT_TOP, bottom: 0, width: LINE_WIDTH },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full, borderWidth: 2 },
});
