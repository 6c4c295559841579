import type { DayForecast } from './forecast';
import type { Limits } from './limits';
import { findMaximum, findMinimum } from './numbers';
import { type RatedHour, rateHour, type RatingContext } from './rateHour';
import { findWorstRating, type Rating } from './rating';
import {
  areOverlapping,
  containsInstant,
  floorToHour,
  getHourInterval,
  HOUR_MS,
  type Instant,
  type Interval,
  listHourStarts,
} from './time';

/** One clock hour, whether or not it has a forecast. */
export interface HourSlot {
  time: Instant;
  /** The sun is down in the middle of the hour. */
  isNight: boolean;
  /** The sun is up for the whole hour. */
  isFullDaylight: boolean;
  /** `null` is "No forecast", which is neither a rating nor incomplete data. */
  rated: RatedHour | null;
}

/** Several hours rated together. */
export interface IntervalRating {
  /** Of the hours that have a forecast; `null` when none has. */
  worstRating: Rating | null;
  /** The hours with no forecast. */
  missingHourCount: number;
}

/** All but the temperatures cover only the hours from the current one on. */
export interface DaySummary extends IntervalRating {
  idealHourCount: number;
  ratedHourCount: number;
  incompleteHourCount: number;
  landOnlyHourCount: number;
  maxGustMph: number | null;
  highF: number | null;
  lowF: number | null;
}

export interface RatedDay {
  forecast: DayForecast;
  /** 23, 24 or 25 slots. */
  slots: HourSlot[];
  summary: DaySummary;
}

export function listRatedHours(slots: readonly HourSlot[]): RatedHour[] {
  return slots.map((slot) => slot.rated).filter((rated) => rated !== null);
}

export function listSlotsWithin(slots: readonly HourSlot[], interval: Interval): HourSlot[] {
  return slots.filter((slot) => areOverlapping(getHourInterval(slot.time), interval));
}

/** `null` when no slot has a forecast. */
export function findWorstSlotRating(slots: readonly HourSlot[]): Rating | null {
  return findWorstRating(listRatedHours(slots).map((hour) => hour.rating));
}

/** An hour of `interval` that is outside `slots` counts as missing. */
export function rateInterval(slots: readonly HourSlot[], interval: Interval): IntervalRating {
  const slotsWithin = listSlotsWithin(slots, interval);
  return {
    worstRating: findWorstSlotRating(slotsWithin),
    missingHourCount: listHourStarts(interval).length - listRatedHours(slotsWithin).length,
  };
}

/** The rating to show for the whole interval: `null` in place of Ideal when an hour is missing. */
export function getOverallRating({ worstRating, missingHourCount }: IntervalRating): Rating | null {
  return worstRating === 'Ideal' && missingHourCount > 0 ? null : worstRating;
}

function summarizeDay(day: DayForecast, slots: readonly HourSlot[], now: Instant): DaySummary {
  const currentHourStart = floorToHour(now);
  const remainingSlots = slots.filter((slot) => slot.time >= currentHourStart);
  const hours = listRatedHours(remainingSlots);
  const temperaturesF = day.hours.map((hour) => hour.tempF);
  return {
    worstRating: findWorstRating(hours.map((hour) => hour.rating)),
    missingHourCount: remainingSlots.length - hours.length,
    idealHourCount: hours.filter((hour) => hour.rating === 'Ideal').length,
    ratedHourCount: hours.length,
    incompleteHourCount: hours.filter((hour) => hour.isIncomplete).length,
    landOnlyHourCount: hours.filter((hour) => hour.lacksWaterForecast).length,
    maxGustMph: findMaximum(hours.map((hour) => hour.gustMph)),
    highF: findMaximum(temperaturesF),
    lowF: findMinimum(temperaturesF),
  };
}

export function rateDay(day: DayForecast, limits: Limits, context: RatingContext, now: Instant): RatedDay {
  const hoursByTime = new Map(day.hours.map((hour) => [hour.time, hour]));
  const slots = listHourStarts(day.interval).map((time): HourSlot => {
    const hour = hoursByTime.get(time);
    const daylight = day.daylight.find((interval) => containsInstant(interval, time + HOUR_MS / 2));
    return {
      time,
      isNight: !daylight,
      isFullDaylight: daylight !== undefined && daylight.start <= time && time + HOUR_MS <= daylight.end,
      rated: hour ? rateHour(hour, limits, context) : null,
    };
  });
  return { forecast: day, slots, summary: summarizeDay(day, slots, now) };
}
