import { getMoonIllumination, getMoonTimes, getPosition, getTimes } from 'suncalc';

import type { Coordinates } from './geo';
import { getLocalNoon, getUtcOffsetMs } from './localTime';
import { containsInstant, DAY_MS, type Instant, type Interval, MINUTE_MS } from './time';

export interface Observer extends Coordinates {
  timeZone: string;
}

export interface SunEvents {
  sunrise: Instant | null;
  sunset: Instant | null;
  /** The parts of the day with the sun up: none in polar night, two when it sets after midnight. */
  daylight: Interval[];
}

export type MoonEventKind = 'rise' | 'set' | 'transit' | 'lowerTransit';

export interface MoonEvent {
  kind: MoonEventKind;
  time: Instant;
}

const MOON_EVENT_KINDS: MoonEventKind[] = ['rise', 'set', 'transit', 'lowerTransit'];

// suncalc's day is always 24 hours at one offset, so a local day's events can be in its neighbors.
function computeForAdjacentDays<Result>(
  day: Interval,
  timeZone: string,
  compute: (date: Date, utcOffsetMin: number) => Result,
): Result[] {
  const noon = getLocalNoon(day);
  const utcOffsetMin = getUtcOffsetMs(noon, timeZone) / MINUTE_MS;
  return [noon - DAY_MS, noon, noon + DAY_MS].map((time) => compute(new Date(time), utcOffsetMin));
}

function listInstantsWithin(day: Interval, dates: (Date | null | undefined)[]): Instant[] {
  return dates.flatMap((date) => (date && containsInstant(day, date.getTime()) ? [date.getTime()] : []));
}

function listDaylight(
  day: Interval,
  sunrises: Instant[],
  sunsets: Instant[],
  observer: Observer,
): Interval[] {
  const events = [...sunrises, ...sunsets].sort((first, second) => first - second);
  if (events.length === 0) {
    const isSunUp = getPosition(new Date(getLocalNoon(day)), observer.lat, observer.lon).altitude > 0;
    return isSunUp ? [day] : [];
  }
  const boundaries = [day.start, ...events, day.end];
  return boundaries
    .slice(0, -1)
    .map((start, index) => ({ start, end: boundaries[index + 1] ?? day.end }))
    .filter(({ start, end }) => sunrises.includes(start) || sunsets.includes(end));
}

/** `day` is a local day, midnight to midnight. */
export function computeSunEvents(day: Interval, observer: Observer): SunEvents {
  const sunTimes = computeForAdjacentDays(day, observer.timeZone, (date, utcOffsetMin) =>
    getTimes(date, observer.lat, observer.lon, 0, utcOffsetMin),
  );
  const sunrises = listInstantsWithin(
    day,
    sunTimes.map((times) => times.sunrise),
  );
  const sunsets = listInstantsWithin(
    day,
    sunTimes.map((times) => times.sunset),
  );
  return {
    sunrise: sunrises[0] ?? null,
    sunset: sunsets.at(-1) ?? null,
    daylight: listDaylight(day, sunrises, sunsets, observer),
  };
}

/** In time order. It costs several milliseconds a day, so callers memoize it. */
export function computeMoonEvents(day: Interval, observer: Observer): MoonEvent[] {
  const moonTimes = computeForAdjacentDays(day, observer.timeZone, (date, utcOffsetMin) =>
    getMoonTimes(date, observer.lat, observer.lon, utcOffsetMin),
  );
  return MOON_EVENT_KINDS.flatMap((kind) =>
    listInstantsWithin(
      day,
      moonTimes.map((times) => times[kind]),
    ).map((time) => ({ kind, time })),
  ).sort((first, second) => first.time - second.time);
}

/** At local noon: 0 is new, 0.25 first quarter, 0.5 full, 0.75 last quarter. */
export function computeMoonPhase(day: Interval): number {
  return getMoonIllumination(new Date(getLocalNoon(day))).phase;
}
