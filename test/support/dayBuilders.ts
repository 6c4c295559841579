import { buildDayForecast, type HourForecast } from '@/domain/forecast';
import { DEFAULT_LIMITS } from '@/domain/limits';
import { getLocalDayInterval } from '@/domain/localTime';
import { rateDay } from '@/domain/rateForecast';
import { EMPTY_RATING_CONTEXT } from '@/domain/rateHour';
import { listHourStarts } from '@/domain/time';

import { buildHourForecast } from './builders';
import { PLACES } from '../fakes/FakeZipResolver';

export const CAUTION_HOUR = { windMph: 12, gustMph: 17 };
export const AVOID_HOUR = { windMph: 18, gustMph: 26 };
export const INCOMPLETE_HOUR = { gustMph: null };

interface DayOptions {
  date?: string;
  place?: typeof PLACES.annapolis;
  /** The fields that differ from an Ideal hour, or `null` for no forecast. `hourIndex` counts from midnight. */
  getHour?: (hourIndex: number) => Partial<HourForecast> | null | undefined;
}

/** By default Friday in Annapolis, whose full daylight hours run from 6 AM to 8 PM. */
export function buildDay({ date = '2027-05-28', place = PLACES.annapolis, getHour }: DayOptions = {}) {
  const hours = listHourStarts(getLocalDayInterval(date, place.timeZone)).flatMap((time, hourIndex) => {
    const overrides = getHour?.(hourIndex);
    return overrides === null ? [] : [buildHourForecast({ time, ...overrides })];
  });
  return buildDayForecast(date, hours, place);
}

/** Rated against the default limits. By default `now` is before the day. */
export function buildRatedDay({ now = 0, ...options }: DayOptions & { now?: number } = {}) {
  return rateDay(buildDay(options), DEFAULT_LIMITS, EMPTY_RATING_CONTEXT, now);
}

/** A time such as "09:41" on the default day. */
export function getFridayTime(localTime: string) {
  return Date.parse(`2027-05-28T${localTime}:00-04:00`);
}
