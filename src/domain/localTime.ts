import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { z } from 'zod';

import { DAY_MS, floorToHour, formatIsoTime, HOUR_MS, type Instant, type Interval } from './time';

/** A calendar date in a location's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

const hourFormatters = new Map<string, Intl.DateTimeFormat>();
const utcOffsets = new Map<string, number>();

function getHourFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    hourFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', hourCycle: 'h23' });
  hourFormatters.set(timeZone, formatter);
  return formatter;
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    getHourFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().refine(isKnownTimeZone, 'Unknown IANA time zone');

// date-fns-tz's formatInTimeZone is an hour off when the wall time falls in the device's own DST gap.
function computeUtcOffsetMs(time: Instant, timeZone: string): number {
  const localHour = parseInt(getHourFormatter(timeZone).format(time), 10);
  const hoursAhead = (localHour - new Date(time).getUTCHours() + 24) % 24;
  // US zones run from UTC-11 (Pago Pago) to UTC+12 (Wake Island).
  return (hoursAhead > 12 ? hoursAhead - 24 : hoursAhead) * HOUR_MS;
}

/** Cached per hour, because each `Intl` call crosses into native code on a phone. */
export function getUtcOffsetMs(time: Instant, timeZone: string): number {
  const key = `${timeZone} ${floorToHour(time)}`;
  const offsetMs = utcOffsets.get(key) ?? computeUtcOffsetMs(time, timeZone);
  utcOffsets.set(key, offsetMs);
  return offsetMs;
}

/** A `Date` whose UTC fields read as the wall clock in `timeZone`. */
export function getWallClock(time: Instant, timeZone: string): Date {
  return new Date(time + getUtcOffsetMs(time, timeZone));
}

export function getLocalDate(time: Instant, timeZone: string): LocalDate {
  return getWallClock(time, timeZone).toISOString().slice(0, 10);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatIsoTime(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** `localTime` is `HH:mm`. */
function getZonedInstant(date: LocalDate, localTime: string, timeZone: string): Instant {
  return fromZonedTime(`${date}T${localTime}:00`, timeZone).getTime();
}

/** Midnight to midnight: 23, 24 or 25 hours. */
export function getLocalDayInterval(date: LocalDate, timeZone: string): Interval {
  return {
    start: getZonedInstant(date, '00:00', timeZone),
    end: getZonedInstant(addLocalDays(date, 1), '00:00', timeZone),
  };
}

/** `day` is a local day. One of 23 or 25 hours loses or gains its hour before noon. */
export function getLocalNoon(day: Interval): Instant {
  return day.end - 12 * HOUR_MS;
}
