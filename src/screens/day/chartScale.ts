import { area, curveMonotoneX, line } from 'd3-shape';

/** The strip left of the plot that holds the value labels. */
export const AXIS_WIDTH = 26;
/** The strip above the plot holds the cursor's time, and the strip below it the hour labels. */
export const PLOT_TOP = 20;
export const PLOT_BOTTOM = PLOT_TOP + 124;
export const CHART_HEIGHT = PLOT_BOTTOM + 20;

const TICK_STEPS = [2, 5, 10, 20, 50];
const LARGEST_TICK_STEP = 100;
const MAX_STEP_COUNT = 5;

export interface ValueAxis {
  minimum: number;
  maximum: number;
  /** The distance between two labeled gridlines. */
  step: number;
}

export interface ChartScale {
  /** The middle of an hour's segment in the bar above. */
  getX: (slotIndex: number) => number;
  getY: (value: number) => number;
}

/** The finest round axis that holds `lowest` and has room above `highest`. */
export function buildValueAxis(lowest: number, highest: number): ValueAxis {
  const buildAxis = (step: number): ValueAxis => ({
    minimum: Math.floor(lowest / step) * step,
    maximum: (Math.floor(highest / step) + 1) * step,
    step,
  });
  return (
    TICK_STEPS.map(buildAxis).find(
      ({ minimum, maximum, step }) => maximum - minimum <= MAX_STEP_COUNT * step,
    ) ?? buildAxis(LARGEST_TICK_STEP)
  );
}

export function listTicks({ minimum, maximum }: ValueAxis, step: number): number[] {
  return Array.from({ length: (maximum - minimum) / step + 1 }, (_, index) => minimum + index * step);
}

export function createChartScale(
  { minimum, maximum }: ValueAxis,
  slotCount: number,
  width: number,
): ChartScale {
  return {
    getX: (slotIndex) => ((slotIndex + 0.5) / slotCount) * width,
    getY: (value) => PLOT_BOTTOM - ((value - minimum) / (maximum - minimum)) * (PLOT_BOTTOM - PLOT_TOP),
  };
}

type Point = [x: number, y: number];

function listPoints(values: readonly (number | null)[], { getX, getY }: ChartScale): Point[] {
  return values.map((value, index) => [getX(index), value === null ? NaN : getY(value)]);
}

function hasValue([, y]: Point): boolean {
  return !Number.isNaN(y);
}

/** A monotone curve never overshoots its points, so it crosses a limit only where the forecast does. */
export function buildLinePath(values: readonly (number | null)[], scale: ChartScale): string {
  return line().defined(hasValue).curve(curveMonotoneX)(listPoints(values, scale)) ?? '';
}

export function buildAreaPath(values: readonly (number | null)[], scale: ChartScale): string {
  return area().defined(hasValue).curve(curveMonotoneX).y0(PLOT_BOTTOM)(listPoints(values, scale)) ?? '';
}
