import type { Limits } from '@/domain/limits';
import { findMaximum, findMinimum } from '@/domain/numbers';
import type { HourSlot } from '@/domain/rateForecast';
import {
  convertFromBase,
  formatDegrees,
  formatNumber,
  formatQuantity,
  getUnitSymbol,
  type Quantity,
  type UnitSystem,
} from '@/domain/units';

import { buildValueAxis, type ValueAxis } from './chartScale';

export interface Series {
  name: string;
  /** One for each slot, unrounded and in the paddler's units. `null` is a gap. */
  values: (number | null)[];
  /** `values` as they are shown. */
  texts: string[];
}

export interface LimitLine {
  rating: 'Caution' | 'Avoid';
  value: number;
  label: string;
}

export interface Chart {
  id: string;
  title: string;
  unitSymbol: string;
  /** What a screen reader says for the whole chart. */
  summary: string;
  axis: ValueAxis;
  /** Drawn solid and filled. */
  primary: Series;
  /** Drawn dotted. */
  secondary: Series;
  limitLines: LimitLine[];
  /** Says what the limit lines apply to. */
  note: string;
}

type BaseValues = readonly (number | null)[];

function buildSeries(name: string, baseValues: BaseValues, quantity: Quantity, units: UnitSystem): Series {
  return {
    name,
    values: baseValues.map((value) => (value === null ? null : convertFromBase(value, quantity, units))),
    texts: baseValues.map((value) =>
      quantity === 'temperature' ? formatDegrees(value, units) : formatNumber(value, quantity, units),
    ),
  };
}

function buildLimitLines(caution: number, avoid: number, quantity: Quantity, units: UnitSystem): LimitLine[] {
  const buildLine = (rating: LimitLine['rating'], limit: number): LimitLine => ({
    rating,
    value: convertFromBase(limit, quantity, units),
    label: `${rating} ${formatNumber(limit, quantity, units)}`,
  });
  return [buildLine('Caution', caution), buildLine('Avoid', avoid)];
}

function buildAxisAround(baseValues: BaseValues, quantity: Quantity, units: UnitSystem): ValueAxis {
  const values = baseValues
    .filter((value) => value !== null)
    .map((value) => convertFromBase(value, quantity, units));
  return buildValueAxis(Math.min(...values), Math.max(...values));
}

/** "Wind 4 to 17 mph" */
function describeRange(name: string, baseValues: BaseValues, quantity: Quantity, units: UnitSystem): string {
  const lowest = findMinimum(baseValues);
  const highest = findMaximum(baseValues);
  if (lowest === null || highest === null) return `${name} not forecast`;
  const start = lowest === highest ? '' : `${formatNumber(lowest, quantity, units)} to `;
  return `${name} ${start}${formatQuantity(highest, quantity, units)}`;
}

export function buildWindChart(slots: readonly HourSlot[], limits: Limits, units: UnitSystem): Chart {
  const windsMph = slots.map(({ rated }) => rated?.windMph ?? null);
  const gustsMph = slots.map(({ rated }) => rated?.gustMph ?? null);
  const gustLimits = [limits.gustCaution, limits.gustAvoid].map((limit) =>
    formatNumber(limit, 'speed', units),
  );
  return {
    id: 'wind',
    title: 'Wind',
    unitSymbol: getUnitSymbol('speed', units),
    summary: [
      'Wind chart',
      describeRange('Wind', windsMph, 'speed', units),
      describeRange('Gusts', gustsMph, 'speed', units),
    ].join('. '),
    axis: buildAxisAround([0, limits.windAvoid, ...windsMph, ...gustsMph], 'speed', units),
    primary: buildSeries('Wind', windsMph, 'speed', units),
    secondary: buildSeries('Gusts', gustsMph, 'speed', units),
    limitLines: buildLimitLines(limits.windCaution, limits.windAvoid, 'speed', units),
    note: `Dashed: wind limits. Gust limits: ${gustLimits.join(' and ')}.`,
  };
}

/** The axis reaches the nearer Caution limit, and shows the other limits only when they fall on it. */
export function buildTemperatureChart(slots: readonly HourSlot[], limits: Limits, units: UnitSystem): Chart {
  const airF = slots.map(({ rated }) => rated?.forecast.tempF ?? null);
  const feelsLikeF = slots.map(({ rated }) => rated?.forecast.feelsLikeF ?? null);
  const coldMarginF = (findMinimum(feelsLikeF) ?? Infinity) - limits.coldCaution;
  const heatMarginF = limits.heatCaution - (findMaximum(feelsLikeF) ?? -Infinity);
  const nearerLimitF = coldMarginF < heatMarginF ? limits.coldCaution : limits.heatCaution;
  const axis = buildAxisAround([nearerLimitF, ...airF, ...feelsLikeF], 'temperature', units);
  return {
    id: 'temperature',
    title: 'Temp',
    unitSymbol: getUnitSymbol('temperature', units),
    summary: [
      'Temperature chart',
      describeRange('Air', airF, 'temperature', units),
      describeRange('Feels like', feelsLikeF, 'temperature', units),
    ].join('. '),
    axis,
    primary: buildSeries('Air', airF, 'temperature', units),
    secondary: buildSeries('Feels like', feelsLikeF, 'temperature', units),
    limitLines: [
      ...buildLimitLines(limits.coldCaution, limits.coldAvoid, 'temperature', units),
      ...buildLimitLines(limits.heatCaution, limits.heatAvoid, 'temperature', units),
    ].filter(({ value }) => value >= axis.minimum && value <= axis.maximum),
    note: 'Dashed: feels-like limits.',
  };
}
