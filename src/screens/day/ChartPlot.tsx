import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { getWallClock } from '@/domain/localTime';
import type { HourSlot } from '@/domain/rateForecast';
import { formatTime } from '@/domain/timeText';
import { SPACING, TYPOGRAPHY, usePalette } from '@/theme';

import type { Chart, LimitLine } from './charts';
import {
  AXIS_WIDTH,
  buildAreaPath,
  buildLinePath,
  CHART_HEIGHT,
  type ChartScale,
  createChartScale,
  listTicks,
  PLOT_BOTTOM,
  PLOT_TOP,
  type ValueAxis,
} from './chartScale';

const LABELED_HOUR_STEP = 6;
const LABEL_FONT = { fontFamily: TYPOGRAPHY.caption.fontFamily, fontSize: TYPOGRAPHY.caption.fontSize };
const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight;

export const LINE_STYLES = {
  primary: { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round' },
  secondary: { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round', strokeDasharray: [1, 5] },
} as const;

interface GridProps {
  axis: ValueAxis;
  slots: readonly HourSlot[];
  timeZone: string;
  scale: ChartScale;
  width: number;
}

/** Night shading, gridlines and the labels of both axes. */
function Grid({ axis, slots, timeZone, scale: { getX, getY }, width }: GridProps): ReactElement {
  const palette = usePalette();
  const hours = slots.map((slot, index) => ({ ...slot, x: getX(index) }));
  const labeledHours = hours.filter(
    ({ time }) => getWallClock(time, timeZone).getUTCHours() % LABELED_HOUR_STEP === 0,
  );
  const labeledTicks = listTicks(axis, axis.step);

  const buildColumnsPath = (columns: { x: number }[]): string =>
    columns.map(({ x }) => `M${x},${PLOT_TOP}V${PLOT_BOTTOM}`).join('');
  const buildRowsPath = (ticks: number[]): string =>
    ticks.map((tick) => `M0,${getY(tick)}H${width}`).join('');

  return (
    <>
      <Path
        d={buildColumnsPath(hours.filter(({ isNight }) => isNight))}
        stroke={palette.secondaryText}
        strokeOpacity={0.11}
        strokeWidth={width / slots.length}
      />
      <Path
        d={buildColumnsPath(hours) + buildRowsPath(listTicks(axis, axis.step / 2))}
        stroke={palette.border}
        strokeOpacity={0.6}
        strokeWidth={0.5}
      />
      <Path d={buildColumnsPath(labeledHours) + buildRowsPath(labeledTicks)} stroke={palette.border} />
      {labeledTicks.map((tick) => (
        <SvgText
          key={tick}
          {...LABEL_FONT}
          x={-6}
          y={getY(tick) + 4}
          textAnchor="end"
          fill={palette.secondaryText}
        >
          {String(tick)}
        </SvgText>
      ))}
      {labeledHours.map(({ time, x }) => (
        <SvgText
          key={time}
          {...LABEL_FONT}
          x={x}
          y={CHART_HEIGHT - 3}
          textAnchor="middle"
          fill={palette.secondaryText}
        >
          {formatTime(time, timeZone)}
        </SvgText>
      ))}
    </>
  );
}

/** Caution and Avoid are labeled at opposite ends, so that close limits do not overlap. */
function LimitLabel({ limit, y, width }: { limit: LimitLine; y: number; width: number }): ReactElement {
  const palette = usePalette();
  const hasRoomAbove = y - LABEL_HEIGHT >= PLOT_TOP;
  const textProps = {
    ...LABEL_FONT,
    x: limit.rating === 'Caution' ? SPACING.xs : width - SPACING.xs,
    y: hasRoomAbove ? y - 4 : y + LABEL_HEIGHT - 3,
    textAnchor: limit.rating === 'Caution' ? 'start' : 'end',
  } as const;
  return (
    <>
      {/* An outline in the card's color keeps the label readable where a curve crosses it. */}
      <SvgText
        {...textProps}
        fill={palette.surface}
        stroke={palette.surface}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {limit.label}
      </SvgText>
      <SvgText {...textProps} fill={palette.tones[limit.rating].text}>
        {limit.label}
      </SvgText>
    </>
  );
}

interface ChartPlotProps {
  chart: Chart;
  slots: readonly HourSlot[];
  timeZone: string;
  /** Of the plot alone: the value labels hang to its left. */
  width: number;
}

/** Everything that stays still during a drag. It is memoized so that moving the cursor does not redraw it. */
export const ChartPlot = memo(function ChartPlot({ chart, slots, timeZone, width }: ChartPlotProps) {
  const palette = usePalette();
  const { axis, primary, secondary, limitLines } = chart;
  const scale = createChartScale(axis, slots.length, width);

  return (
    <Svg width={AXIS_WIDTH + width} height={CHART_HEIGHT} style={styles.plot}>
      <G transform={`translate(${AXIS_WIDTH} 0)`}>
        <Grid axis={axis} slots={slots} timeZone={timeZone} scale={scale} width={width} />
        <Path d={buildAreaPath(primary.values, scale)} fill={palette.accent} fillOpacity={0.12} />
        {limitLines.map(({ rating, value }) => (
          <Line
            key={value}
            x2={width}
            y1={scale.getY(value)}
            y2={scale.getY(value)}
            stroke={palette.tones[rating].fill}
            strokeWidth={1.5}
            strokeDasharray={[5, 4]}
          />
        ))}
        <Path
          {...LINE_STYLES.secondary}
          d={buildLinePath(secondary.values, scale)}
          stroke={palette.seriesSecondary}
        />
        <Path {...LINE_STYLES.primary} d={buildLinePath(primary.values, scale)} stroke={palette.accent} />
        {limitLines.map((limit) => (
          <LimitLabel key={limit.value} limit={limit} y={scale.getY(limit.value)} width={width} />
        ))}
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute', left: -AXIS_WIDTH, pointerEvents: 'none' },
});
