import { z } from 'zod';

import type { FactorKind } from '../factors';
import { type HourSlot, listRatedHours, listSlotsWithin } from '../rateForecast';
import type { RatedHour } from '../rateHour';
import {
  findWorstRating,
  getBetterRating,
  getWorseRating,
  isWorseRating,
  type Rating,
  ratingSchema,
} from '../rating';
import { type Instant, instantSchema } from '../time';

// Wind, gust and storm are tracked apart, so that they are announced when something else is already Avoid.
const TRACKED_KEYS = ['overall', 'wind', 'gust', 'storm'] as const;

export type TrackedKey = (typeof TRACKED_KEYS)[number];

export type TrackedRatings = Record<TrackedKey, Rating>;

export const TRACKED_FACTOR_KEYS: Partial<Record<FactorKind, TrackedKey>> = {
  wind: 'wind',
  measuredWind: 'wind',
  gust: 'gust',
  storm: 'storm',
};

export const IDEAL_RATINGS: TrackedRatings = {
  overall: 'Ideal',
  wind: 'Ideal',
  gust: 'Ideal',
  storm: 'Ideal',
};

export const announcedHourSchema = z.object({
  time: instantSchema,
  ratings: z.record(z.enum(TRACKED_KEYS), ratingSchema),
  /** `false` while only an alert notification has covered the hour, before it becomes "next". */
  isWatched: z.boolean(),
});

/** The worst ratings that the paddler has been told of for one hour. */
export type AnnouncedHour = z.infer<typeof announcedHourSchema>;

function buildRatings(getRating: (key: TrackedKey) => Rating): TrackedRatings {
  return {
    overall: getRating('overall'),
    wind: getRating('wind'),
    gust: getRating('gust'),
    storm: getRating('storm'),
  };
}

function getTrackedRatings(hour: RatedHour): TrackedRatings {
  return buildRatings((key) => {
    if (key === 'overall') return hour.rating;
    const factors = hour.factors.filter((factor) => TRACKED_FACTOR_KEYS[factor.kind] === key);
    return findWorstRating(factors.map((factor) => factor.rating)) ?? 'Ideal';
  });
}

export function buildAnnouncedHour(hour: RatedHour): AnnouncedHour {
  return { time: hour.forecast.time, ratings: getTrackedRatings(hour), isWatched: true };
}

export function listWorsenedKeys(ratings: TrackedRatings, baseline: TrackedRatings): TrackedKey[] {
  return TRACKED_KEYS.filter((key) => isWorseRating(ratings[key], baseline[key]));
}

/** Raises the record of `update.time`, and never lowers it. The result is in time order. */
export function recordAnnouncedHour(
  records: readonly AnnouncedHour[],
  update: AnnouncedHour,
): AnnouncedHour[] {
  const existing = records.find((record) => record.time === update.time) ?? update;
  const merged = {
    time: update.time,
    ratings: buildRatings((key) => getWorseRating(existing.ratings[key], update.ratings[key])),
    isWatched: existing.isWatched || update.isWatched,
  };
  return [...records.filter((record) => record !== existing), merged].sort(
    (first, second) => first.time - second.time,
  );
}

/** The ratings that the hour at `time` must exceed to be announced. */
export function getBaseline(
  records: readonly AnnouncedHour[],
  slots: readonly HourSlot[],
  time: Instant,
): TrackedRatings {
  const record = records.find((candidate) => candidate.time === time);
  if (record?.isWatched) return record.ratings;

  // An hour is compared with the hour before it. After a gap in checks that hour may itself be
  // unannounced, so the baseline is the best rating since the last record.
  const lastRecord = records.filter((earlier) => earlier.isWatched && earlier.time < time).at(-1);
  const earlierRatings = listRatedHours(
    listSlotsWithin(slots, { start: lastRecord?.time ?? time, end: time }),
  ).map(getTrackedRatings);
  return buildRatings((key) => {
    const bestRating = earlierRatings
      .map((ratings) => ratings[key])
      .reduce(getBetterRating, lastRecord?.ratings[key] ?? 'Ideal');
    return getWorseRating(bestRating, record?.ratings[key] ?? 'Ideal');
  });
}
