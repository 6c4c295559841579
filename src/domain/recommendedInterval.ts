import { findMaximum } from './numbers';
import { type HourSlot, listRatedHours } from './rateForecast';
import { isFullyForecast } from './rateHour';
import { HOUR_MS, type Instant, type Interval } from './time';

const TENTATIVE_LEAD_MS = 72 * HOUR_MS;

export interface RecommendedInterval extends Interval {
  rating: 'Ideal' | 'Caution';
  cautionHourCount: number;
  maxGustMph: number | null;
  /** It starts over 72 hours from now. */
  isTentative: boolean;
}

function isCandidate(slot: HourSlot | undefined, now: Instant): boolean {
  if (!slot?.rated) return false;
  return (
    slot.time >= now && slot.isFullDaylight && isFullyForecast(slot.rated) && slot.rated.rating !== 'Avoid'
  );
}

function isIdealCandidate(slot: HourSlot | undefined, now: Instant): boolean {
  return isCandidate(slot, now) && slot?.rated?.rating === 'Ideal';
}

function countCautionHours(slots: readonly HourSlot[]): number {
  return slots.filter((slot) => slot.rated?.rating === 'Caution').length;
}

function findBestStartIndex(slots: readonly HourSlot[], tripHours: number, now: Instant): number | null {
  let best: { startIndex: number; cautionHourCount: number } | null = null;
  let runLength = 0;
  for (let index = 0; index < slots.length; index++) {
    runLength = isCandidate(slots[index], now) ? runLength + 1 : 0;
    if (runLength < tripHours) continue;
    const startIndex = index + 1 - tripHours;
    const cautionHourCount = countCautionHours(slots.slice(startIndex, index + 1));
    if (best === null || cautionHourCount < best.cautionHourCount) best = { startIndex, cautionHourCount };
  }
  return best?.startIndex ?? null;
}

/**
 * The best window: of the future daylight runs of `tripHours` with complete data and no Avoid, the one with
 * the fewest Caution hours, then the earliest, extended across adjacent Ideal hours. `slots` are consecutive.
 */
export function findRecommendedInterval(
  slots: readonly HourSlot[],
  tripHours: number,
  now: Instant,
): RecommendedInterval | null {
  let startIndex = findBestStartIndex(slots, tripHours, now);
  if (startIndex === null) return null;
  let endIndex = startIndex + tripHours;
  while (isIdealCandidate(slots[startIndex - 1], now)) startIndex--;
  while (isIdealCandidate(slots[endIndex], now)) endIndex++;

  const run = slots.slice(startIndex, endIndex);
  const start = Math.min(...run.map((slot) => slot.time));
  const cautionHourCount = countCautionHours(run);
  return {
    start,
    end: start + run.length * HOUR_MS,
    rating: cautionHourCount > 0 ? 'Caution' : 'Ideal',
    cautionHourCount,
    maxGustMph: findMaximum(listRatedHours(run).map((hour) => hour.gustMph)),
    isTentative: start - now > TENTATIVE_LEAD_MS,
  };
}

/** The earliest future run of Ideal daylight hours, of any length. */
export function findNextIdealInterval(slots: readonly HourSlot[], now: Instant): RecommendedInterval | null {
  const interval = findRecommendedInterval(slots, 1, now);
  return interval?.rating === 'Ideal' ? interval : null;
}
