import type { HourSlot } from './rateForecast';
import { isFullyForecast } from './rateHour';
import type { RecommendedInterval } from './recommendedInterval';
import { formatCount } from './text';
import type { Instant } from './time';
import { formatQuantity, type UnitSystem } from './units';

/** "Ideal throughout, gusts to 14 mph", then a line for a tentative interval. */
export function describeRecommendedInterval(interval: RecommendedInterval, units: UnitSystem): string[] {
  const { cautionHourCount, maxGustMph, isTentative } = interval;
  const ratingText =
    cautionHourCount > 0 ? formatCount(cautionHourCount, 'Caution hour') : 'Ideal throughout';
  const gustText = maxGustMph === null ? '' : `, gusts to ${formatQuantity(maxGustMph, 'speed', units)}`;
  return [ratingText + gustText, ...(isTentative ? ['Tentative: over 3 days away'] : [])];
}

/** Why `findRecommendedInterval` found nothing in the hours of `slots` after the current one. */
export function explainMissingInterval(slots: readonly HourSlot[], currentHourStart: Instant): string {
  const daylightSlots = slots.filter((slot) => slot.time > currentHourStart && slot.isFullDaylight);
  if (daylightSlots.length === 0) return 'There is no full hour of daylight ahead.';

  const completeSlots = daylightSlots.filter(({ rated }) => rated !== null && isFullyForecast(rated));
  if (completeSlots.length === 0) return 'The daylight hours have no complete forecast.';

  if (completeSlots.some(({ rated }) => rated?.rating !== 'Avoid')) return 'Only a shorter trip fits.';
  return completeSlots.length === daylightSlots.length
    ? 'Every daylight hour is rated Avoid.'
    : 'Every daylight hour is rated Avoid or is missing data.';
}
