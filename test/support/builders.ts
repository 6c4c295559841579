import type { RatedAlert } from '@/domain/alerts';
import { computeFeelsLike } from '@/domain/feelsLike';
import type { HourForecast } from '@/domain/forecast';
import { HOUR_MS } from '@/domain/time';

/** Friday 9 AM in Annapolis. */
export const TEST_HOUR_START = Date.parse('2027-05-28T13:00:00Z');

/** Ideal under the default limits. Feels-like is derived unless it is given. */
export function buildHourForecast(overrides: Partial<HourForecast> = {}): HourForecast {
  const hour = {
    time: TEST_HOUR_START,
    tempF: 72,
    humidity: 50,
    windMph: 5,
    gustMph: 8,
    windDirDeg: 225,
    stormPct: 0,
    stormWording: null,
    precipPct: 0,
    pressureMb: null,
    skyCoverPct: 10,
    visibilityMi: null,
    hasFog: false,
    conditions: 'Sunny',
    ...overrides,
  };
  return { ...computeFeelsLike(hour.tempF, hour.humidity, hour.windMph), ...hour };
}

/** By default it covers exactly the hour that starts at `TEST_HOUR_START`. */
export function buildRatedAlert(overrides: Partial<RatedAlert> = {}): RatedAlert {
  return {
    id: 'alert-1',
    event: 'Small Craft Advisory',
    severity: 'Minor',
    headline: null,
    description: null,
    instruction: null,
    areaDesc: null,
    startsAt: TEST_HOUR_START,
    endsAt: TEST_HOUR_START + HOUR_MS,
    eventKeys: ['alert-1'],
    isMarine: true,
    hasGeometry: false,
    ratingEffect: 'Avoid',
    ...overrides,
  };
}
