import type { RatedAlert } from './alerts';
import type { FeelsKind } from './feelsLike';
import type { HourForecast } from './forecast';
import { getAngleBetweenDeg } from './geo';
import type { Limits } from './limits';
import type { MeasuredWind } from './observations';
import { getWorseRating, rateAgainstLowerLimits, rateAgainstUpperLimits, type Rating } from './rating';

export const VISIBILITY_CAUTION_MI = 1;
export const VISIBILITY_AVOID_MI = 0.25;
export const WATER_CAUTION_F = 70;
export const WATER_AVOID_F = 60;
export const OFFSHORE_CAUTION_MPH = 7;

const OFFSHORE_MAX_ANGLE_DEG = 60;

/** One reason for an hour's rating, with the values that it was rated on. */
export type Factor = { rating: Rating } & (
  | { kind: 'wind' | 'gust'; speedMph: number; isOnWater: boolean }
  | { kind: 'storm'; stormPct: number; wording: string | null }
  | { kind: 'feelsLike'; feelsLikeF: number; feelsKind: FeelsKind; isCold: boolean }
  | { kind: 'visibility'; visibilityMi: number | null; hasFog: boolean }
  | { kind: 'alert'; alert: RatedAlert }
  | { kind: 'waves'; waveFt: number }
  | { kind: 'waterTemperature'; tempF: number; isDressedForImmersion: boolean }
  | { kind: 'offshoreWind'; speedMph: number; isOffshore: boolean }
  | { kind: 'measuredWind'; measurement: MeasuredWind }
);

export type FactorKind = Factor['kind'];

export type FactorOfKind<Kind extends FactorKind> = Factor & { kind: Kind };

// Each function below returns `null` when its factor is unknown.

/** Rates the higher of the land and water cells. */
export function rateSpeed(
  kind: 'wind' | 'gust',
  landMph: number | null,
  waterMph: number | null,
  limits: Limits,
): FactorOfKind<'wind' | 'gust'> | null {
  const isOnWater = waterMph !== null && (landMph === null || waterMph > landMph);
  const speedMph = isOnWater ? waterMph : landMph;
  if (speedMph === null) return null;
  const rating =
    kind === 'wind'
      ? rateAgainstUpperLimits(speedMph, limits.windCaution, limits.windAvoid)
      : rateAgainstUpperLimits(speedMph, limits.gustCaution, limits.gustAvoid);
  return { kind, rating, speedMph, isOnWater };
}

export function rateStorm({ stormPct, stormWording }: HourForecast, limits: Limits): Factor | null {
  if (stormPct === null) return null;
  const rating = rateAgainstUpperLimits(stormPct, limits.stormCaution, limits.stormAvoid);
  return { kind: 'storm', rating, stormPct, wording: stormWording };
}

export function rateFeelsLike({ feelsLikeF, feelsKind }: HourForecast, limits: Limits): Factor | null {
  if (feelsLikeF === null || feelsKind === null) return null;
  // An Ideal value is shown against whichever pair of limits is nearer.
  const isCold = feelsLikeF < (limits.coldCaution + limits.heatCaution) / 2;
  const rating = isCold
    ? rateAgainstLowerLimits(feelsLikeF, limits.coldCaution, limits.coldAvoid)
    : rateAgainstUpperLimits(feelsLikeF, limits.heatCaution, limits.heatAvoid);
  return { kind: 'feelsLike', rating, feelsLikeF, feelsKind, isCold };
}

function rateVisibleDistance(visibilityMi: number): Rating {
  if (visibilityMi <= VISIBILITY_AVOID_MI) return 'Avoid';
  return visibilityMi < VISIBILITY_CAUTION_MI ? 'Caution' : 'Ideal';
}

export function rateVisibility({ visibilityMi, hasFog }: HourForecast): Factor | null {
  if (visibilityMi === null && !hasFog) return null;
  const distanceRating = visibilityMi === null ? 'Ideal' : rateVisibleDistance(visibilityMi);
  const rating = getWorseRating(distanceRating, hasFog ? 'Caution' : 'Ideal');
  return { kind: 'visibility', rating, visibilityMi, hasFog };
}

export function rateWaves(waveFt: number | null, limits: Limits): Factor | null {
  if (waveFt === null) return null;
  return {
    kind: 'waves',
    rating: rateAgainstUpperLimits(waveFt, limits.waveCaution, limits.waveAvoid),
    waveFt,
  };
}

export function rateWaterTemperature(tempF: number | null, isDressedForImmersion: boolean): Factor | null {
  if (tempF === null) return null;
  const rating = isDressedForImmersion
    ? 'Ideal'
    : rateAgainstLowerLimits(tempF, WATER_CAUTION_F, WATER_AVOID_F);
  return { kind: 'waterTemperature', rating, tempF, isDressedForImmersion };
}

export function rateOffshoreWind(
  speedMph: number | null,
  windDirDeg: number | null,
  facingDeg: number | null,
  limits: Limits,
): Factor | null {
  if (speedMph === null || windDirDeg === null || facingDeg === null) return null;
  const isOffshore = getAngleBetweenDeg(windDirDeg, facingDeg + 180) <= OFFSHORE_MAX_ANGLE_DEG;
  const rating = isOffshore
    ? rateAgainstUpperLimits(speedMph, OFFSHORE_CAUTION_MPH, limits.windCaution)
    : 'Ideal';
  return { kind: 'offshoreWind', rating, speedMph, isOffshore };
}

export function rateMeasuredWind(measurement: MeasuredWind | null, limits: Limits): Factor | null {
  if (measurement === null) return null;
  const rating = getWorseRating(
    rateSpeed('wind', measurement.windMph, null, limits)?.rating ?? 'Ideal',
    rateSpeed('gust', measurement.gustMph, null, limits)?.rating ?? 'Ideal',
  );
  return { kind: 'measuredWind', rating, measurement };
}
