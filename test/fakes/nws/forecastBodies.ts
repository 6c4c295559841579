import { KM_PER_MILE } from '@/domain/geo';
import { formatIsoTime, type Instant } from '@/domain/time';
import { METERS_PER_FOOT } from '@/domain/units';

/** One hour in the app's units. `null` leaves the hour out of that layer. */
export interface FakeHour {
  tempF: number | null;
  humidity: number | null;
  windMph: number | null;
  gustMph: number | null;
  windDirDeg: number | null;
  stormPct: number | null;
  precipPct: number | null;
  skyCoverPct: number | null;
  visibilityMi: number | null;
  waveFt: number | null;
  pressureInHg: number | null;
  /** Empty is fair weather. */
  weather: { coverage: string; weather: string }[] | null;
  shortForecast: string;
}

export type TimedHour = FakeHour & { time: Instant };

/** Ideal under every default limit. */
export const CALM_HOUR: FakeHour = {
  tempF: 72,
  humidity: 50,
  windMph: 5,
  gustMph: 8,
  windDirDeg: 225,
  stormPct: 0,
  precipPct: 0,
  skyCoverPct: 10,
  visibilityMi: null,
  waveFt: null,
  pressureInHg: null,
  weather: [],
  shortForecast: 'Sunny',
};

export function formatWireTime(time: Instant) {
  return formatIsoTime(time).replace(/\.\d+Z$/, '+00:00');
}

export function convertMphToKmh(speedMph: number | null) {
  return speedMph === null ? null : speedMph * KM_PER_MILE;
}

function buildLayer(hours: TimedHour[], uom: string | undefined, getValue: (hour: FakeHour) => unknown) {
  const values = hours
    .map((hour) => ({ validTime: `${formatWireTime(hour.time)}/PT1H`, value: getValue(hour) }))
    .filter(({ value }) => value !== null);
  return { uom, values };
}

function buildWeatherValue({ weather }: FakeHour) {
  if (weather === null) return null;
  const entries = weather.length > 0 ? weather : [{ coverage: null, weather: null }];
  return entries.map((entry) => ({
    ...entry,
    intensity: null,
    visibility: { unitCode: 'wmoUnit:km', value: null },
    attributes: [],
  }));
}

export function buildGridBody(hours: TimedHour[], updateTime: Instant) {
  const buildPercentLayer = (getValue: (hour: FakeHour) => number | null) =>
    buildLayer(hours, 'wmoUnit:percent', getValue);
  return {
    type: 'Feature',
    properties: {
      updateTime: formatWireTime(updateTime),
      temperature: buildLayer(hours, 'wmoUnit:degC', ({ tempF }) =>
        tempF === null ? null : ((tempF - 32) * 5) / 9,
      ),
      relativeHumidity: buildPercentLayer((hour) => hour.humidity),
      skyCover: buildPercentLayer((hour) => hour.skyCoverPct),
      windDirection: buildLayer(hours, 'wmoUnit:degree_(angle)', (hour) => hour.windDirDeg),
      windSpeed: buildLayer(hours, 'wmoUnit:km_h-1', (hour) => convertMphToKmh(hour.windMph)),
      windGust: buildLayer(hours, 'wmoUnit:km_h-1', (hour) => convertMphToKmh(hour.gustMph)),
      weather: buildLayer(hours, undefined, buildWeatherValue),
      probabilityOfPrecipitation: buildPercentLayer((hour) => hour.precipPct),
      probabilityOfThunder: buildLayer(hours, undefined, (hour) => hour.stormPct),
      visibility: buildLayer(hours, 'wmoUnit:m', ({ visibilityMi }) =>
        visibilityMi === null ? null : visibilityMi * KM_PER_MILE * 1000,
      ),
      waveHeight: buildLayer(hours, 'wmoUnit:m', ({ waveFt }) =>
        waveFt === null ? null : waveFt * METERS_PER_FOOT,
      ),
      pressure: buildLayer(hours, undefined, (hour) => hour.pressureInHg),
    },
  };
}

export function buildHourlyBody(hours: TimedHour[], updateTime: Instant) {
  const periods = hours.map((hour) => ({
    startTime: formatWireTime(hour.time),
    temperature: hour.tempF === null ? null : Math.round(hour.tempF),
    temperatureUnit: 'F',
    probabilityOfPrecipitation: { unitCode: 'wmoUnit:percent', value: hour.precipPct },
    relativeHumidity: { unitCode: 'wmoUnit:percent', value: hour.humidity },
    windSpeed: hour.windMph === null ? null : `${Math.round(hour.windMph)} mph`,
    windDirection: 'SW',
    shortForecast: hour.shortForecast,
  }));
  return { type: 'Feature', properties: { updateTime: formatWireTime(updateTime), periods } };
}
