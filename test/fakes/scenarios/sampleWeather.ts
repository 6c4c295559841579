import { HOUR_MS } from '@/domain/time';

import type { FakeServices } from '../fakeServices';
import { PLACES } from '../FakeZipResolver';
import { isOnBay } from './scenario';
import type { WeatherModel, WeatherQuery } from '../nws/FakeNws';
import type { FakeHour } from '../nws/forecastBodies';
import { buildStation } from '../nws/stationBodies';

// A front that passes in the first 12 hours, so that all three ratings show at any time of day.
const FRONT_WIND_MPH = [5, 6, 7, 7, 8, 9, 11, 13, 16, 17, 15, 12, 9, 7, 6];
const FRONT_STORM_PCT = [0, 0, 5, 5, 5, 10, 10, 15, 45, 55, 40, 15, 5, 0, 0];
const FRONT_LEAD_HOURS = 2;

// The afternoon peak and the sky of each later day.
const DAILY_PEAK_WIND_MPH = [8, 7, 12, 18, 11, 6, 9];
const DAILY_SKY_COVER_PCT = [35, 10, 45, 85, 60, 15, 30];

/** A small whole number that differs between places, and is 0 around Annapolis. */
function getPlaceSeed({ lat, lon }: WeatherQuery) {
  return (
    Math.abs(
      Math.round((lat - PLACES.annapolis.lat) * 6) * 3 + Math.round((lon - PLACES.annapolis.lon) * 6) * 5,
    ) % 7
  );
}

function describeSampleSky(skyCoverPct: number, stormPct: number, isDaytime: boolean) {
  if (stormPct >= 40) return 'Thunderstorms';
  if (skyCoverPct > 70) return 'Mostly Cloudy';
  if (skyCoverPct > 30) return isDaytime ? 'Partly Sunny' : 'Partly Cloudy';
  return isDaytime ? 'Sunny' : 'Clear';
}

function buildLandHour(query: WeatherQuery): Partial<FakeHour> & { windMph: number } {
  const seed = getPlaceSeed(query);
  const solarHours = query.time / HOUR_MS + query.lon / 15;
  const dayIndex = Math.floor(solarHours / 24) - Math.floor((solarHours - query.hourOffset) / 24);
  const patternIndex = (dayIndex + seed + 7) % 7;
  // 1 at 3 PM solar time, and 0 at 3 AM.
  const warmth = (1 + Math.cos((((solarHours % 24) - 15) / 12) * Math.PI)) / 2;

  const frontIndex = query.hourOffset + FRONT_LEAD_HOURS + (seed % 3);
  const peakWindMph = DAILY_PEAK_WIND_MPH[patternIndex] ?? 8;
  const windMph = FRONT_WIND_MPH[frontIndex] ?? Math.round(4 + (peakWindMph - 4) * warmth ** 1.5);
  const stormPct = FRONT_STORM_PCT[frontIndex] ?? 0;
  const skyCoverPct =
    frontIndex in FRONT_STORM_PCT
      ? Math.min(100, 10 + stormPct * 3)
      : (DAILY_SKY_COVER_PCT[patternIndex] ?? 0);
  return {
    windMph,
    gustMph: Math.round(windMph * 1.5),
    windDirDeg: (225 + seed * 40 + dayIndex * 25 + 360) % 360,
    tempF: Math.round(63 + seed + 4 * Math.sin(solarHours / 31) + 17 * warmth),
    humidity: Math.round(82 - 30 * warmth),
    stormPct,
    precipPct: Math.round(Math.max(stormPct * 1.4, skyCoverPct / 4)),
    skyCoverPct,
    shortForecast: describeSampleSky(skyCoverPct, stormPct, solarHours % 24 >= 6 && solarHours % 24 < 19),
  };
}

/** Believable weather that differs by place. `hoursAhead` starts it that far into the front. */
export function createSampleWeather(hoursAhead = 0): WeatherModel {
  return (query) => {
    const hour = buildLandHour({ ...query, hourOffset: query.hourOffset + hoursAhead });
    return query.isMarine ? { ...hour, waveFt: Math.round(hour.windMph / 3) / 2 - 0.5 } : hour;
  };
}

export function configureSampleWeather({ nws }: FakeServices, hoursAhead = 0) {
  nws.getWeather = createSampleWeather(hoursAhead);
  nws.isMarine = isOnBay;
  nws.stations = [buildStation({ windMph: 6, pressureChangeMb: -1.4 })];
}
