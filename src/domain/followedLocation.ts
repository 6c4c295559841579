import { WATER_CAUTION_F } from './factors';
import { getDistanceMi } from './geo';
import type { LaunchSettings, SavedLocation } from './location';

const SAME_WATER_MAX_DISTANCE_MI = 5;
const COLD_WATER_MAX_DISTANCE_MI = 100;

export function isSameWater(previous: SavedLocation, next: SavedLocation): boolean {
  return getDistanceMi(previous, next) <= SAME_WATER_MAX_DISTANCE_MI;
}

/**
 * What the location that follows the phone keeps when it moves. Cold water holds for the whole drive to the
 * ramp, because dropping it would improve the rating. Warm water holds only nearby, for the opposite reason.
 */
export function getCarriedSettings(previous: SavedLocation, next: SavedLocation): Partial<LaunchSettings> {
  const { waterTemperature, isDressedForImmersion, waterType } = previous;
  if (isSameWater(previous, next))
    return { waterTemperature, isDressedForImmersion, waterType: waterType === 'open' ? 'open' : null };
  const isCold = waterTemperature !== null && waterTemperature.tempF < WATER_CAUTION_F;
  return isCold && getDistanceMi(previous, next) <= COLD_WATER_MAX_DISTANCE_MI
    ? { waterTemperature, isDressedForImmersion }
    : {};
}
