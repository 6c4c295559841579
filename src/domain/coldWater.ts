import type { DayForecast } from './forecast';
import type { WaterTemperature } from './location';
import { computeMean } from './numbers';
import { DAY_MS, type Instant, isOlderThan } from './time';

const WATER_TEMPERATURE_MAX_AGE_MS = 14 * DAY_MS;
const COLD_WEEK_MEAN_F = 65;

/** An outdated value still counts; Now only asks for a new one. */
export function isWaterTemperatureOutdated(waterTemperature: WaterTemperature, now: Instant): boolean {
  return isOlderThan(waterTemperature.enteredAt, WATER_TEMPERATURE_MAX_AGE_MS, now);
}

/** Decides only whether to prompt. The water temperature is never estimated from the air. */
export function isColdWaterLikely(days: readonly DayForecast[]): boolean {
  const meanAirF = computeMean(days.flatMap((day) => day.hours.map((hour) => hour.tempF)));
  return meanAirF !== null && meanAirF < COLD_WEEK_MEAN_F;
}
