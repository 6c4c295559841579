import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Includes `start` and excludes `end`. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export function formatIsoTime(time: Instant): string {
  return new Date(time).toISOString();
}

/** An `Instant` in memory and an ISO 8601 UTC string in storage. */
export const instantSchema = z.codec(z.string(), z.number(), {
  decode: (text) => Date.parse(text),
  encode: formatIsoTime,
});

export const intervalSchema = z.object({ start: instantSchema, end: instantSchema });

/** Every US time zone is a whole number of hours from UTC, so this is also the local hour's start. */
export function floorToHour(time: Instant): Instant {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

export function getHourInterval(hourStart: Instant): Interval {
  return { start: hourStart, end: hourStart + HOUR_MS };
}

/** The start of each hour that `interval` overlaps. */
export function listHourStarts(interval: Interval): Instant[] {
  const hourStarts: Instant[] = [];
  for (let time = floorToHour(interval.start); time < interval.end; time += HOUR_MS) hourStarts.push(time);
  return hourStarts;
}

export function containsInstant(interval: Interval, time: Instant): boolean {
  return interval.start <= time && time < interval.end;
}

export function areOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

/** A `time` far after `now` means that the clock was set back: its age is unknown, so it counts as old. */
export function isOlderThan(time: Instant, maxAgeMs: number, now: Instant): boolean {
  return Math.abs(now - time) > maxAgeMs;
}
