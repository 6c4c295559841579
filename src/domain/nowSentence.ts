import { getFactorScale } from './factorScale';
import { getFactorName, listCauses } from './factorText';
import type { Limits } from './limits';
import type { HourSlot } from './rateForecast';
import { listLimitingFactors, type RatedHour } from './rateHour';
import { isWorseRating } from './rating';
import { capitalize, joinPhrases } from './text';
import { formatTime } from './timeText';
import { formatPreciseQuantity, type UnitSystem } from './units';

// The rest are in the tiles and in Hour Detail.
const MAX_CAUSE_COUNT = 3;

export interface SentenceOptions {
  limits: Limits;
  units: UnitSystem;
  timeZone: string;
}

function formatCauses(hour: RatedHour, units: UnitSystem): string {
  return joinPhrases(listCauses(hour, units).slice(0, MAX_CAUSE_COUNT));
}

/** "Wind 11 mph is over your 10 mph limit" when one personal limit sets the rating, otherwise `null`. */
function describeSingleLimit(hour: RatedHour, { limits, units }: SentenceOptions): string | null {
  const [factor, ...otherFactors] = listLimitingFactors(hour);
  const scale = factor && getFactorScale(factor, limits);
  if (!factor || !scale?.isPersonal || otherFactors.length > 0 || hour.isIncomplete) return null;

  const limit = hour.rating === 'Avoid' ? scale.avoid : scale.caution;
  const verb = factor.kind === 'gust' || factor.kind === 'waves' ? 'are' : 'is';
  const direction = scale.value < limit ? 'under' : 'over';
  const valueText = formatPreciseQuantity(scale.value, scale.quantity, units);
  const limitText = formatPreciseQuantity(limit, scale.quantity, units);
  return `${getFactorName(factor)} ${valueText} ${verb} ${scale.value === limit ? 'at' : direction} your ${limitText} limit`;
}

/** "Gusts of 24 mph and fog." Only for an hour that is not Ideal. */
export function describeLimitingCauses(hour: RatedHour, options: SentenceOptions): string {
  return `${capitalize(describeSingleLimit(hour, options) ?? formatCauses(hour, options.units))}.`;
}

/** What limits `hour`, and when the rating next changes among `laterSlots`. */
export function buildNowSentence(
  hour: RatedHour,
  laterSlots: readonly HourSlot[],
  options: SentenceOptions,
): string {
  const change = laterSlots.find((slot) => slot.rated?.rating !== hour.rating);
  const changeTime = change ? formatTime(change.time, options.timeZone) : null;
  const span = `for the next ${laterSlots.length + 1} hours`;

  if (hour.rating === 'Ideal') {
    if (!change) return `Within your limits ${span}.`;
    if (!change.rated) return `Within your limits until ${changeTime}, when the forecast runs out.`;
    return `Within your limits until ${changeTime}, then ${change.rated.rating} for ${listCauses(change.rated, options.units)[0]}.`;
  }

  const causes = describeLimitingCauses(hour, options);
  if (!change) return `${causes} ${hour.rating} ${span}.`;
  // The forecast missed a measured wind, so it cannot promise when that ends.
  const isMeasured = listLimitingFactors(hour).some((factor) => factor.kind === 'measuredWind');
  const isImproving = change.rated !== null && isWorseRating(hour.rating, change.rated.rating);
  const condition = isMeasured && isImproving ? ' if the wind drops' : '';
  return `${causes} ${change.rated?.rating ?? 'No forecast'}\u00A0from\u00A0${changeTime}${condition}.`;
}
