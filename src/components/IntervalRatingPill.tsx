import type { ReactElement } from 'react';

import { getOverallRating, type IntervalRating } from '@/domain/rateForecast';

import { describeRating, RatingPill } from './RatingPill';

export const PARTLY_FORECAST_TEXT = 'Partly forecast';

export function isPartlyForecast({ worstRating, missingHourCount }: IntervalRating): boolean {
  return worstRating !== null && missingHourCount > 0;
}

/** As a screen reader says it: "Ideal", "Partly forecast" or "Avoid, partly forecast". */
export function describeIntervalRating(intervalRating: IntervalRating, isStale: boolean): string {
  const rating = getOverallRating(intervalRating);
  if (!isPartlyForecast(intervalRating)) return describeRating(rating, isStale);
  return rating === null ? PARTLY_FORECAST_TEXT : `${describeRating(rating, isStale)}, partly forecast`;
}

interface IntervalRatingPillProps {
  intervalRating: IntervalRating;
  isStale: boolean;
}

/** The worst rating of several hours. It never reads Ideal while one of them has no forecast. */
export function IntervalRatingPill({ intervalRating, isStale }: IntervalRatingPillProps): ReactElement {
  const rating = getOverallRating(intervalRating);
  const text = rating === null && isPartlyForecast(intervalRating) ? 'Partial' : undefined;
  return <RatingPill rating={rating} isStale={isStale} text={text} />;
}
