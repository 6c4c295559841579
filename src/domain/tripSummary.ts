import { summarizeCauses } from './factorText';
import { findWorstSlotRating, type HourSlot } from './rateForecast';
import type { Rating } from './rating';
import { formatTime } from './timeText';

export interface TripSummary {
  /** The worst rating; `null` when the hours that would decide it have no forecast. */
  rating: Rating | null;
  title: string;
  detail: string;
}

/** Summarizes the hours of a paddle. `slots` start with the current hour. */
export function summarizeTrip(slots: readonly HourSlot[], timeZone: string): TripSummary {
  const rating = findWorstSlotRating(slots);
  const formatStart = (slot: HourSlot): string =>
    slot === slots[0] ? 'now' : `from ${formatTime(slot.time, timeZone)}`;
  const worstSlot = slots.find((slot) => slot.rated?.rating === rating);
  const missingSlot = slots.find((slot) => slot.rated === null);

  if (worstSlot?.rated && rating !== 'Ideal') {
    const gapText = missingSlot ? ` No forecast ${formatStart(missingSlot)}.` : '';
    return {
      rating,
      title: `${rating} ${formatStart(worstSlot)}`,
      detail: `${summarizeCauses(worstSlot.rated)}.${gapText}`,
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
