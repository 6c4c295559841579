import {
  type Factor,
  OFFSHORE_CAUTION_MPH,
  VISIBILITY_AVOID_MI,
  VISIBILITY_CAUTION_MI,
  WATER_AVOID_F,
  WATER_CAUTION_F,
} from './factors';
import type { Limits } from './limits';
import type { Quantity } from './units';

/** A factor's value and the two limits that it was compared to. `avoid` is below `caution` when low is bad. */
export interface FactorScale {
  quantity: Quantity;
  value: number;
  caution: number;
  avoid: number;
  /** The limits are the paddler's own, not fixed by the app. */
  isPersonal: boolean;
}

function buildPersonalScale(quantity: Quantity, value: number, caution: number, avoid: number): FactorScale {
  return { quantity, value, caution, avoid, isPersonal: true };
}

function buildFixedScale(quantity: Quantity, value: number, caution: number, avoid: number): FactorScale {
  return { quantity, value, caution, avoid, isPersonal: false };
}

/** `null` when the factor's rating does not come from one number. */
export function getFactorScale(factor: Factor, limits: Limits): FactorScale | null {
  switch (factor.kind) {
    case 'wind':
      return buildPersonalScale('speed', factor.speedMph, limits.windCaution, limits.windAvoid);
    case 'gust':
      return buildPersonalScale('speed', factor.speedMph, limits.gustCaution, limits.gustAvoid);
    case 'storm':
      return buildPersonalScale('percent', factor.stormPct, limits.stormCaution, limits.stormAvoid);
    case 'feelsLike':
      return factor.isCold
        ? buildPersonalScale('temperature', factor.feelsLikeF, limits.coldCaution, limits.coldAvoid)
        : buildPersonalScale('temperature', factor.feelsLikeF, limits.heatCaution, limits.heatAvoid);
    case 'waves':
      return buildPersonalScale('height', factor.waveFt, limits.waveCaution, limits.waveAvoid);
    case 'visibility':
      if (factor.visibilityMi === null || (factor.hasFog && factor.visibilityMi >= VISIBILITY_CAUTION_MI))
        return null;
      return buildFixedScale('distance', factor.visibilityMi, VISIBILITY_CAUTION_MI, VISIBILITY_AVOID_MI);
    case 'waterTemperature':
      if (factor.isDressedForImmersion) return null;
      return buildFixedScale('temperature', factor.tempF, WATER_CAUTION_F, WATER_AVOID_F);
    case 'offshoreWind':
      if (!factor.isOffshore) return null;
      return buildFixedScale(
        'speed',
        factor.speedMph,
        Math.min(OFFSHORE_CAUTION_MPH, limits.windCaution),
        limits.windCaution,
      );
    case 'alert':
    case 'measuredWind':
      return null;
  }
}
