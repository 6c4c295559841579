import { z } from 'zod';

import { computeFeelsLike } from '@/domain/feelsLike';
import type { HourForecast } from '@/domain/forecast';
import { capitalize } from '@/domain/text';
import { floorToHour } from '@/domain/time';

import type { ParsedGrid } from './parseGridpoint';
import { estimateStormFromText } from './weatherWording';
import {
  allowMissing,
  convertQuantity,
  quantitySchema,
  validateBody,
  type WireQuantity,
  wireTimeSchema,
} from './wire';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

// Temperature and wind are a number and a phrase by default, and quantities under the API's feature flags.
const periodSchema = z.object({
  startTime: wireTimeSchema,
  temperature: allowMissing(z.union([z.number(), quantitySchema])),
  temperatureUnit: allowMissing(z.string()),
  relativeHumidity: allowMissing(quantitySchema),
  probabilityOfPrecipitation: allowMissing(quantitySchema),
  windSpeed: allowMissing(z.union([z.string(), quantitySchema])),
  windDirection: allowMissing(z.string()),
  shortForecast: allowMissing(z.string().min(1)),
});

const hourlySchema = z.object({
  properties: z.object({ updateTime: allowMissing(wireTimeSchema), periods: z.array(periodSchema).min(1) }),
});

type Period = z.infer<typeof periodSchema>;

function readTemperature({ temperature, temperatureUnit }: Period): WireQuantity | null {
  return typeof temperature === 'number'
    ? { unitCode: `deg${temperatureUnit}`, value: temperature }
    : temperature;
}

/** Of a range such as "5 to 10 mph", this takes the upper end. */
function readWindSpeed({ windSpeed }: Period): WireQuantity | null {
  if (typeof windSpeed !== 'string') return windSpeed;
  const match = /\b(\d+) (mph|km\/h)$/.exec(windSpeed);
  return match && { unitCode: match[2] === 'mph' ? 'mi_h-1' : 'km_h-1', value: Number(match[1]) };
}

function buildHour(period: Period): HourForecast {
  const tempF = convertQuantity('tempF', readTemperature(period));
  const humidity = convertQuantity('percent', period.relativeHumidity);
  const windMph = convertQuantity('speedMph', readWindSpeed(period));
  const directionIndex = COMPASS_POINTS.indexOf(period.windDirection ?? '');
  const conditions = period.shortForecast && capitalize(period.shortForecast.toLowerCase());
  const storm = estimateStormFromText(conditions ?? '');
  return {
    time: floorToHour(period.startTime),
    tempF,
    humidity,
    windMph,
    gustMph: null,
    windDirDeg: directionIndex < 0 ? null : (directionIndex * 360) / COMPASS_POINTS.length,
    stormPct: storm?.stormPct ?? null,
    stormWording: storm?.wording ?? null,
    precipPct: convertQuantity('percent', period.probabilityOfPrecipitation),
    pressureMb: null,
    skyCoverPct: null,
    visibilityMi: null,
    hasFog: /\bfog\b/i.test(conditions ?? ''),
    conditions,
    ...computeFeelsLike(tempF, humidity, windMph),
  };
}

/** Parses a `forecastHourly` response. It has no gusts, so every hour is incomplete on its own. */
export function parseHourly(body: unknown): ParsedGrid<HourForecast> {
  const { properties } = validateBody(hourlySchema, body, 'hourly forecast');
  const hours = properties.periods.map(buildHour).sort((first, second) => first.time - second.time);
  return { updateTime: properties.updateTime, hours };
}

/** Replaces the text derived from the grid with NWS's own, where `textHours` has it. */
export function applyConditionsText(
  gridHours: readonly HourForecast[],
  textHours: readonly HourForecast[],
): HourForecast[] {
  const textByTime = new Map(textHours.map((hour) => [hour.time, hour.conditions]));
  return gridHours.map((hour) => ({ ...hour, conditions: textByTime.get(hour.time) ?? hour.conditions }));
}
