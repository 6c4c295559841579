import { z } from 'zod';

import { type DayForecast, findHourForecast } from './forecast';
import { coordinatesSchema } from './geo';
import { roundTo } from './numbers';
import { floorToHour, HOUR_MS, type Instant, instantSchema, isOlderThan, MINUTE_MS } from './time';

const PRESSURE_MAX_AGE_MS = 90 * MINUTE_MS;
const TREND_SPAN_MS = 3 * HOUR_MS;
const TREND_SPAN_TOLERANCE_MS = 30 * MINUTE_MS;
const TREND_THRESHOLD_MB = 1;
const WIND_MAX_AGE_MS = 60 * MINUTE_MS;

export const WIND_MAX_DISTANCE_MI = 10;

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  coordinates: coordinatesSchema.nullable(),
});

export type Station = z.infer<typeof stationSchema>;

export interface StationReading {
  time: Instant;
  pressureMb: number | null;
  windMph: number | null;
  gustMph: number | null;
}

const measuredPressureSchema = z.object({
  observedAt: instantSchema,
  pressureMb: z.number(),
  /** Over three hours; `null` with no reading that far back. */
  changeMb: z.number().nullable(),
});

type MeasuredPressure = z.infer<typeof measuredPressureSchema>;

const measuredWindSchema = z.object({
  observedAt: instantSchema,
  windMph: z.number(),
  gustMph: z.number().nullable(),
  stationName: z.string(),
  distanceMi: z.number(),
});

export type MeasuredWind = z.infer<typeof measuredWindSchema>;

export const observationsCacheSchema = z.object({
  fetchedAt: instantSchema,
  pressure: measuredPressureSchema.nullable(),
  wind: measuredWindSchema.nullable(),
});

export type ObservationsCache = z.infer<typeof observationsCacheSchema>;

export type PressureTrend = 'rising' | 'steady' | 'falling';

export interface CurrentPressure {
  pressureMb: number | null;
  changeMb: number | null;
}

/** `readings` are newest first. */
export function summarizePressure(readings: readonly StationReading[]): MeasuredPressure | null {
  const [newest, ...older] = readings.flatMap(({ time, pressureMb }) =>
    pressureMb === null ? [] : [{ time, pressureMb }],
  );
  if (!newest) return null;
  const getSpanErrorMs = (time: Instant): number => Math.abs(newest.time - TREND_SPAN_MS - time);
  const [earlier] = older
    .filter(({ time }) => getSpanErrorMs(time) <= TREND_SPAN_TOLERANCE_MS)
    .sort((first, second) => getSpanErrorMs(first.time) - getSpanErrorMs(second.time));
  return {
    observedAt: newest.time,
    pressureMb: newest.pressureMb,
    changeMb: earlier ? roundTo(newest.pressureMb - earlier.pressureMb, 2) : null,
  };
}

/** `readings` are newest first. */
export function summarizeWind(
  readings: readonly StationReading[],
  stationName: string,
  distanceMi: number,
): MeasuredWind | null {
  for (const { time, windMph, gustMph } of readings) {
    if (windMph !== null) return { observedAt: time, windMph, gustMph, stationName, distanceMi };
  }
  return null;
}

export function isWindRecent(wind: MeasuredWind, now: Instant): boolean {
  return !isOlderThan(wind.observedAt, WIND_MAX_AGE_MS, now);
}

export function isPressureRecent(pressure: MeasuredPressure, now: Instant): boolean {
  return !isOlderThan(pressure.observedAt, PRESSURE_MAX_AGE_MS, now);
}

/** The grid's pressure change over the three hours up to `hourStart`. */
export function findForecastPressureChangeMb(
  days: readonly DayForecast[],
  hourStart: Instant,
): number | null {
  const laterMb = findHourForecast(days, hourStart)?.pressureMb ?? null;
  const earlierMb = findHourForecast(days, hourStart - TREND_SPAN_MS)?.pressureMb ?? null;
  return laterMb === null || earlierMb === null ? null : roundTo(laterMb - earlierMb, 2);
}

/** Prefers a recent station reading to the grid, which few offices fill. */
export function getCurrentPressure(
  measured: MeasuredPressure | null,
  days: readonly DayForecast[],
  now: Instant,
): CurrentPressure {
  const recent = measured && isPressureRecent(measured, now) ? measured : null;
  return {
    pressureMb: recent?.pressureMb ?? findHourForecast(days, floorToHour(now))?.pressureMb ?? null,
    changeMb: recent?.changeMb ?? findForecastPressureChangeMb(days, floorToHour(now)),
  };
}

export function getPressureTrend(changeMb: number): PressureTrend {
  if (changeMb >= TREND_THRESHOLD_MB) return 'rising';
  return changeMb <= -TREND_THRESHOLD_MB ? 'falling' : 'steady';
}
