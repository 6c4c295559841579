import { z } from 'zod';

import { computeFeelsLike } from '@/domain/feelsLike';
import type { HourForecast, MarineHour } from '@/domain/forecast';
import { HOUR_MS, type Instant } from '@/domain/time';

import { createLayerExpander, type HourIndex, type LayerExpander } from './gridLayer';
import { NwsError } from './NwsError';
import { describeSky, summarizeWeather, type WeatherSummary } from './weatherWording';
import { allowMissing, createUnitConverter, type DimensionName, validateBody, wireTimeSchema } from './wire';

const numberLayerSchema = z
  .object({
    uom: z.string().nullish(),
    values: z.array(z.object({ validTime: z.string(), value: z.number().nullish() })).nullish(),
  })
  .nullish();

const weatherEntrySchema = z.object({ coverage: z.string().nullish(), weather: z.string().nullish() });

const weatherLayerSchema = z
  .object({
    values: z
      .array(z.object({ validTime: z.string(), value: z.array(weatherEntrySchema).nullish() }))
      .nullish(),
  })
  .nullish();

const marinePropertiesSchema = z.object({
  updateTime: allowMissing(wireTimeSchema),
  windSpeed: numberLayerSchema,
  windGust: numberLayerSchema,
  waveHeight: numberLayerSchema,
});

const marineGridpointSchema = z.object({ properties: marinePropertiesSchema });

const gridpointSchema = z.object({
  // `waveHeight` is all zeros on most land cells.
  properties: marinePropertiesSchema.omit({ waveHeight: true }).extend({
    temperature: numberLayerSchema,
    relativeHumidity: numberLayerSchema,
    windDirection: numberLayerSchema,
    probabilityOfThunder: numberLayerSchema,
    probabilityOfPrecipitation: numberLayerSchema,
    skyCover: numberLayerSchema,
    visibility: numberLayerSchema,
    pressure: numberLayerSchema,
    weather: weatherLayerSchema,
  }),
});

export interface ParsedGrid<Hour> {
  updateTime: Instant | null;
  /** In time order, and never empty. */
  hours: Hour[];
}

function expandNumberLayer(
  expandLayer: LayerExpander,
  layer: z.infer<typeof numberLayerSchema>,
  dimensionName: DimensionName,
  defaultUnit = '',
): Map<HourIndex, number> {
  return expandLayer(layer?.values ?? [], createUnitConverter(dimensionName, layer?.uom ?? defaultUnit));
}

// Layers start and end at different hours.
function listCoveredHours(layers: readonly Map<HourIndex, unknown>[]): HourIndex[] {
  const hourIndexes = [...new Set(layers.flatMap((layer) => [...layer.keys()]))];
  if (hourIndexes.length === 0)
    throw new NwsError('unreadable', 'The gridpoint response has no forecast hours');
  return hourIndexes.sort((first, second) => first - second);
}

// `probabilityOfThunder` is empty for whole offices, even with thunderstorms in `weather`.
function resolveStorm(
  thunderPct: number | null,
  weather: WeatherSummary | undefined,
): Pick<HourForecast, 'stormPct' | 'stormWording'> {
  if (weather?.storm && weather.storm.stormPct > (thunderPct ?? 0)) {
    return { stormPct: weather.storm.stormPct, stormWording: weather.storm.wording };
  }
  return { stormPct: thunderPct ?? (weather ? 0 : null), stormWording: null };
}

/** Validates a `forecastGridData` response and expands it to hours. */
export function parseGridpoint(body: unknown): ParsedGrid<HourForecast> {
  const { properties } = validateBody(gridpointSchema, body, 'gridpoint');
  const expandLayer = createLayerExpander();
  const temperature = expandNumberLayer(expandLayer, properties.temperature, 'tempF');
  const relativeHumidity = expandNumberLayer(expandLayer, properties.relativeHumidity, 'percent');
  const wind = expandNumberLayer(expandLayer, properties.windSpeed, 'speedMph');
  const gust = expandNumberLayer(expandLayer, properties.windGust, 'speedMph');
  const direction = expandNumberLayer(expandLayer, properties.windDirection, 'angleDeg');
  const precipitation = expandNumberLayer(expandLayer, properties.probabilityOfPrecipitation, 'percent');
  const skyCover = expandNumberLayer(expandLayer, properties.skyCover, 'percent');
  const visibility = expandNumberLayer(expandLayer, properties.visibility, 'distanceMi');
  // These two layers have no `uom`.
  const thunder = expandNumberLayer(expandLayer, properties.probabilityOfThunder, 'percent', 'percent');
  const pressure = expandNumberLayer(expandLayer, properties.pressure, 'pressureMb', 'inHg');
  const weatherByHour = expandLayer(properties.weather?.values ?? [], summarizeWeather);

  const hours = listCoveredHours([temperature, wind, gust]).map((index): HourForecast => {
    const tempF = temperature.get(index) ?? null;
    const humidity = relativeHumidity.get(index) ?? null;
    const windMph = wind.get(index) ?? null;
    const skyCoverPct = skyCover.get(index) ?? null;
    const weather = weatherByHour.get(index);
    const { stormPct, stormWording } = resolveStorm(thunder.get(index) ?? null, weather);
    const { feelsLikeF, feelsKind } = computeFeelsLike(tempF, humidity, windMph);
    return {
      time: index * HOUR_MS,
      tempF,
      humidity,
      windMph,
      gustMph: gust.get(index) ?? null,
      windDirDeg: direction.get(index) ?? null,
      stormPct,
      stormWording,
      precipPct: precipitation.get(index) ?? null,
      pressureMb: pressure.get(index) ?? null,
      skyCoverPct,
      visibilityMi: visibility.get(index) ?? null,
      hasFog: weather?.hasFog ?? false,
      conditions: weather?.conditions ?? describeSky(skyCoverPct),
      feelsLikeF,
      feelsKind,
    };
  });
  return { updateTime: properties.updateTime, hours };
}

/** Reads wind, gust and waves from the `forecastGridData` response of a cell on the water. */
export function parseMarineGridpoint(body: unknown): ParsedGrid<MarineHour> {
  const { properties } = validateBody(marineGridpointSchema, body, 'marine gridpoint');
  const expandLayer = createLayerExpander();
  const wind = expandNumberLayer(expandLayer, properties.windSpeed, 'speedMph');
  const gust = expandNumberLayer(expandLayer, properties.windGust, 'speedMph');
  const waves = expandNumberLayer(expandLayer, properties.waveHeight, 'heightFt');

  const hours = listCoveredHours([wind, gust, waves]).map((index) => ({
    time: index * HOUR_MS,
    windMph: wind.get(index) ?? null,
    gustMph: gust.get(index) ?? null,
    waveFt: waves.get(index) ?? null,
  }));
  return { updateTime: properties.updateTime, hours };
}
