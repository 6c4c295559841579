import { z } from 'zod';

import { computeMoonPhase, computeSunEvents, type Observer } from './astronomy';
import { FEELS_KINDS } from './feelsLike';
import { addLocalDays, getLocalDate, getLocalDayInterval, type LocalDate } from './localTime';
import {
  containsInstant,
  floorToHour,
  HOUR_MS,
  type Instant,
  instantSchema,
  intervalSchema,
  isOlderThan,
} from './time';

export const OUTLOOK_DAY_COUNT = 7;

const FETCH_STALE_AGE_MS = 6 * HOUR_MS;
const ISSUE_STALE_AGE_MS = 24 * HOUR_MS;
// The pressure trend compares the current hour with this far back.
const HISTORY_MS = 3 * HOUR_MS;

const measurementSchema = z.number().nullable();

const hourForecastSchema = z.object({
  time: instantSchema,
  tempF: measurementSchema,
  humidity: measurementSchema,
  windMph: measurementSchema,
  gustMph: measurementSchema,
  /** Where the wind comes from. */
  windDirDeg: measurementSchema,
  stormPct: measurementSchema,
  /** The forecast's wording, when it and not a number set `stormPct`. */
  stormWording: z.string().nullable(),
  precipPct: measurementSchema,
  pressureMb: measurementSchema,
  skyCoverPct: measurementSchema,
  visibilityMi: measurementSchema,
  hasFog: z.boolean(),
  conditions: z.string().nullable(),
  feelsLikeF: measurementSchema,
  feelsKind: z.enum(FEELS_KINDS).nullable(),
});

export type HourForecast = z.infer<typeof hourForecastSchema>;

const dayForecastSchema = z.object({
  date: z.iso.date(),
  /** Local midnight to midnight. */
  interval: intervalSchema,
  sunrise: instantSchema.nullable(),
  sunset: instantSchema.nullable(),
  daylight: z.array(intervalSchema),
  moonPhase: z.number(),
  /** Only the hours that have a forecast. */
  hours: z.array(hourForecastSchema),
});

export type DayForecast = z.infer<typeof dayForecastSchema>;

const gridVersionSchema = z.object({
  fetchedAt: instantSchema,
  /** When NWS issued the grid. */
  updateTime: instantSchema.nullable(),
  gridUrl: z.string(),
});

export type GridVersion = z.infer<typeof gridVersionSchema>;

export const forecastCacheSchema = gridVersionSchema.extend({
  /** `hourly` is the fallback for a failed grid, and has no gusts or storm chance. */
  source: z.enum(['grid', 'hourly']),
  days: z.array(dayForecastSchema),
});

export type ForecastCache = z.infer<typeof forecastCacheSchema>;

const marineHourSchema = z.object({
  time: instantSchema,
  windMph: measurementSchema,
  gustMph: measurementSchema,
  waveFt: measurementSchema,
});

export type MarineHour = z.infer<typeof marineHourSchema>;

export const marineForecastCacheSchema = gridVersionSchema.extend({ hours: z.array(marineHourSchema) });

export type MarineForecastCache = z.infer<typeof marineForecastCacheSchema>;

/** The instant that a stale grid's age counts from, or `null` while the grid is fresh. */
export function findStaleSince(version: GridVersion, now: Instant): Instant | null {
  if (version.updateTime !== null && now - version.updateTime > ISSUE_STALE_AGE_MS) return version.updateTime;
  return isOlderThan(version.fetchedAt, FETCH_STALE_AGE_MS, now) ? version.fetchedAt : null;
}

/** NWS can answer with an older grid than it sent before. */
export function isOlderGrid(incoming: GridVersion, cached: GridVersion | null): boolean {
  if (cached?.gridUrl !== incoming.gridUrl || cached.updateTime === null || incoming.updateTime === null)
    return false;
  // A cached `updateTime` in the future is a fault, and would otherwise block every later grid.
  return incoming.updateTime < cached.updateTime && cached.updateTime <= incoming.fetchedAt;
}

export function buildDayForecast(
  date: LocalDate,
  hours: readonly HourForecast[],
  observer: Observer,
): DayForecast {
  const interval = getLocalDayInterval(date, observer.timeZone);
  return {
    date,
    interval,
    ...computeSunEvents(interval, observer),
    moonPhase: computeMoonPhase(interval),
    hours: hours.filter((hour) => containsInstant(interval, hour.time)),
  };
}

/** Groups `hours` into local days, keeping the past hours of `cachedDays` that the new series omits. */
export function buildForecastDays(
  hours: readonly HourForecast[],
  cachedDays: readonly DayForecast[],
  observer: Observer,
  now: Instant,
): DayForecast[] {
  const keepBefore = Math.min(hours[0]?.time ?? now, floorToHour(now));
  const earlierHours = cachedDays.flatMap((day) => day.hours).filter((hour) => hour.time < keepBefore);
  const allHours = [...earlierHours, ...hours];
  // One day past the outlook, so that it is still full tomorrow with no connection.
  const lastDate = addLocalDays(getLocalDate(now, observer.timeZone), OUTLOOK_DAY_COUNT);

  const days: DayForecast[] = [];
  for (
    let date = getLocalDate(now - HISTORY_MS, observer.timeZone);
    date <= lastDate;
    date = addLocalDays(date, 1)
  ) {
    days.push(buildDayForecast(date, allHours, observer));
  }
  return days;
}

/** The outlook's days from today. A day that is not cached has its sun and moon, and no hours. */
export function listOutlookDays(
  cachedDays: readonly DayForecast[],
  observer: Observer,
  now: Instant,
): DayForecast[] {
  const today =
    cachedDays.find((day) => containsInstant(day.interval, now))?.date ??
    getLocalDate(now, observer.timeZone);
  return Array.from({ length: OUTLOOK_DAY_COUNT }, (_, index) => {
    const date = addLocalDays(today, index);
    return cachedDays.find((day) => day.date === date) ?? buildDayForecast(date, [], observer);
  });
}

export function findHourForecast(days: readonly DayForecast[], hourStart: Instant): HourForecast | null {
  const day = days.find(({ interval }) => containsInstant(interval, hourStart));
  return day?.hours.find((hour) => hour.time === hourStart) ?? null;
}

export function isDaylight(days: readonly DayForecast[], time: Instant): boolean {
  return days.some((day) => day.daylight.some((interval) => containsInstant(interval, time)));
}
