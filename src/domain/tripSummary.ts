import type { FactorKind } from './factors';
import { getFactorName, summarizeCauses } from './factorText';
import { findWorstSlotRating, type HourSlot } from './rateForecast';
import { findFactor, listLimitingFactors } from './rateHour';
import type { Rating } from './rating';
import { capitalize } from './text';
import { formatTime } from './timeText';

export interface TripSummary {
  /** The worst rating; `null` when the hours that would decide it have no forecast. */
  rating: Rating | null;
  title: string;
  detail: string;
}

// Start records these as announced, so the sheet names them even when something else sets the rating.
const ALWAYS_NAMED_KINDS: FactorKind[] = ['storm', 'wind', 'gust', 'measuredWind'];

/** "Storm chance: Avoid from 10 AM." for each of `kinds` that is not Ideal in some slot. */
function describeWorstFactors(
  slots: readonly HourSlot[],
  kinds: FactorKind[],
  formatStart: (slot: HourSlot) => string,
): string[] {
  return kinds.flatMap((kind) => {
    const ratedSlots = slots.map((slot) => ({ slot, factor: slot.rated && findFactor(slot.rated, kind) }));
    const worst =
      ratedSlots.find(({ factor }) => factor?.rating === 'Avoid') ??
      ratedSlots.find(({ factor }) => factor?.rating === 'Caution');
    return worst?.factor
      ? `${capitalize(getFactorName(worst.factor))}: ${worst.factor.rating} ${formatStart(worst.slot)}.`
      : [];
  });
}

/** Summarizes the hours of a paddle. `slots` start with the current hour. */
export function summarizeTrip(slots: readonly HourSlot[], timeZone: string): TripSummary {
  const rating = findWorstSlotRating(slots);
  const formatStart = (slot: HourSlot): string =>
    slot === slots[0] ? 'now' : `from ${formatTime(slot.time, timeZone)}`;
  const worstSlot = slots.find((slot) => slot.rated?.rating === rating);
  const missingSlot = slots.find((slot) => slot.rated === null);

  if (worstSlot?.rated && rating !== 'Ideal') {
    const namedKinds = listLimitingFactors(worstSlot.rated).map((factor) => factor.kind);
    const otherKinds = ALWAYS_NAMED_KINDS.filter((kind) => !namedKinds.includes(kind));
    const sentences = [
      `${summarizeCauses(worstSlot.rated)}.`,
      ...describeWorstFactors(slots, otherKinds, formatStart),
      ...(missingSlot ? [`No forecast ${formatStart(missingSlot)}.`] : []),
    ];
    return {
      rating,
      title: `${rating} ${formatStart(worstSlot)}`,
      detail: sentences.join(' '),
    };
  }
  if (missingSlot) {
    return {
      rating: null,
      title: `No forecast ${formatStart(missingSlot)}`,
      detail: "Skeg can't rate all of this paddle.",
    };
  }
  return { rating, title: 'Ideal the whole time', detail: 'The forecast stays within your limits.' };
}
