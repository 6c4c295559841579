import { getAlertInterval, type RatedAlert } from './alerts';
import {
  type Factor,
  type FactorKind,
  type FactorOfKind,
  OFFSHORE_CAUTION_MPH,
  rateFeelsLike,
  rateMeasuredWind,
  rateOffshoreWind,
  rateSpeed,
  rateStorm,
  rateVisibility,
  rateWaterTemperature,
  rateWaves,
} from './factors';
import { computeFeelsLike, HEAT_INDEX_MIN_TEMP_F } from './feelsLike';
import type { HourForecast, MarineHour } from './forecast';
import type { Limits } from './limits';
import type { MeasuredWind } from './observations';
import { getWorseRating, type Rating } from './rating';
import { areOverlapping, getHourInterval, type Instant } from './time';

/** What is known about a launch besides its own forecast. */
export interface RatingContext {
  alerts: readonly RatedAlert[];
  /** Empty at a sheltered launch. */
  marineHours: ReadonlyMap<Instant, MarineHour>;
  waterTempF: number | null;
  isDressedForImmersion: boolean;
  facingDeg: number | null;
  /** Applies only to the hour that starts at `currentHourStart`. */
  measuredWind: MeasuredWind | null;
  currentHourStart: Instant | null;
}

export const EMPTY_RATING_CONTEXT: RatingContext = {
  alerts: [],
  marineHours: new Map(),
  waterTempF: null,
  isDressedForImmersion: false,
  facingDeg: null,
  measuredWind: null,
  currentHourStart: null,
};

export type CriticalField = 'temperature' | 'wind' | 'gust' | 'storm chance' | 'humidity' | 'wind direction';

export interface RatedHour {
  forecast: HourForecast;
  rating: Rating;
  isIncomplete: boolean;
  missingFields: CriticalField[];
  /** An open launch's marine grid omits this hour's wind, so the rating is for land. */
  lacksWaterForecast: boolean;
  /** Every known factor, with alerts first. */
  factors: Factor[];
  /** The higher of the land and water cells; screens show these and not the forecast's. */
  windMph: number | null;
  gustMph: number | null;
}

function listMissingFields(hour: HourForecast): CriticalField[] {
  const fields: CriticalField[] = [];
  if (hour.tempF === null) fields.push('temperature');
  if (hour.windMph === null) fields.push('wind');
  if (hour.gustMph === null) fields.push('gust');
  if (hour.stormPct === null) fields.push('storm chance');
  if (hour.humidity === null && hour.tempF !== null && hour.tempF >= HEAT_INDEX_MIN_TEMP_F)
    fields.push('humidity');
  return fields;
}

function listAlertFactors(alerts: readonly RatedAlert[], hourStart: Instant): Factor[] {
  const factors: Factor[] = [];
  for (const alert of alerts) {
    if (alert.ratingEffect !== null && areOverlapping(getAlertInterval(alert), getHourInterval(hourStart))) {
      factors.push({ kind: 'alert', rating: alert.ratingEffect, alert });
    }
  }
  return factors;
}

/** The one rating function: an hour is its worst factor, and at least Caution when incomplete. */
export function rateHour(
  hour: HourForecast,
  limits: Limits,
  context: RatingContext = EMPTY_RATING_CONTEXT,
): RatedHour {
  const marineHour = context.marineHours.get(hour.time);
  const wind = rateSpeed('wind', hour.windMph, marineHour?.windMph ?? null, limits);
  const gust = rateSpeed('gust', hour.gustMph, marineHour?.gustMph ?? null, limits);
  const windMph = wind?.speedMph ?? null;
  // Wind chill follows the wind that is rated.
  const forecast = wind?.isOnWater
    ? { ...hour, ...computeFeelsLike(hour.tempF, hour.humidity, windMph) }
    : hour;

  const factors = [
    ...listAlertFactors(context.alerts, hour.time),
    wind,
    gust,
    rateStorm(hour, limits),
    rateFeelsLike(forecast, limits),
    rateMeasuredWind(hour.time === context.currentHourStart ? context.measuredWind : null, limits),
    rateOffshoreWind(windMph, hour.windDirDeg, context.facingDeg, limits),
    rateWaves(marineHour?.waveFt ?? null, limits),
    rateVisibility(hour),
    rateWaterTemperature(context.waterTempF, context.isDressedForImmersion),
  ].filter((factor) => factor !== null);

  const missingFields = listMissingFields(hour);
  const mayBeOffshore = context.facingDeg !== null && windMph !== null && windMph >= OFFSHORE_CAUTION_MPH;
  if (mayBeOffshore && hour.windDirDeg === null) missingFields.push('wind direction');
  const isIncomplete = missingFields.length > 0;
  let rating: Rating = isIncomplete ? 'Caution' : 'Ideal';
  for (const factor of factors) rating = getWorseRating(rating, factor.rating);

  return {
    forecast,
    rating,
    isIncomplete,
    missingFields,
    lacksWaterForecast: context.marineHours.size > 0 && (marineHour?.windMph ?? null) === null,
    factors,
    windMph,
    gustMph: gust?.speedMph ?? null,
  };
}

export function isFullyForecast(hour: RatedHour): boolean {
  return !hour.isIncomplete && !hour.lacksWaterForecast;
}

export function findFactor<Kind extends FactorKind>(hour: RatedHour, kind: Kind): FactorOfKind<Kind> | null {
  return hour.factors.find((factor): factor is FactorOfKind<Kind> => factor.kind === kind) ?? null;
}

/** The factors that set the hour's rating; empty when it is Ideal or only incomplete. */
export function listLimitingFactors(hour: RatedHour): Factor[] {
  return hour.rating === 'Ideal' ? [] : hour.factors.filter((factor) => factor.rating === hour.rating);
}
