import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildHourForecast, TEST_HOUR_START } from '@test/support/builders';

import { buildForecastDays } from './forecast';
import { getCurrentPressure, getPressureTrend, summarizePressure, summarizeWind } from './observations';
import { HOUR_MS, MINUTE_MS } from './time';

const NOW = TEST_HOUR_START;

function buildReading(ageMin: number, pressureMb: number | null, windMph: number | null = null) {
  return { time: NOW - ageMin * MINUTE_MS, pressureMb, windMph, gustMph: null };
}

describe('summarizePressure', () => {
  it('pairs the newest non-null reading with the one nearest 3 hours earlier', () => {
    const readings = [
      buildReading(0, null),
      buildReading(20, 1010),
      buildReading(180, 1011),
      buildReading(205, 1012.5),
    ];

    expect(summarizePressure(readings)).toEqual({
      observedAt: NOW - 20 * MINUTE_MS,
      pressureMb: 1010,
      changeMb: -2.5,
    });
  });

  it.each([
    [149, null],
    [150, 1],
    [210, 1],
    [211, null],
  ])('with an earlier reading %i minutes back gives a change of %s', (ageMin, changeMb) => {
    expect(summarizePressure([buildReading(0, 1010), buildReading(ageMin, 1009)]).changeMb).toBe(changeMb);
  });

  it('is null when no reading has pressure', () => {
    expect(summarizePressure([buildReading(0, null)])).toBeNull();
  });
});

it('takes the newest non-null wind, a calm included', () => {
  const readings = [buildReading(0, null), buildReading(5, null, 0), buildReading(10, null, 12)];

  expect(summarizeWind(readings, 'Airport', 3)).toMatchObject({
    observedAt: NOW - 5 * MINUTE_MS,
    windMph: 0,
  });
});

describe('getCurrentPressure', () => {
  const currentHour = buildHourForecast({ pressureMb: 1000 });
  const earlierHour = buildHourForecast({ time: NOW - 3 * HOUR_MS, pressureMb: 1004 });
  const days = buildForecastDays([earlierHour, currentHour], [], PLACES.annapolis, NOW);
  const measured = { observedAt: NOW - 90 * MINUTE_MS, pressureMb: 1015, changeMb: 1.5 };

  it('prefers a station reading of up to 90 minutes ago', () => {
    expect(getCurrentPressure(measured, days, NOW)).toEqual({ pressureMb: 1015, changeMb: 1.5 });
  });

  it('uses the grid once that reading is older', () => {
    expect(getCurrentPressure(measured, days, NOW + 1)).toEqual({ pressureMb: 1000, changeMb: -4 });
  });

  it("uses the grid's change when the station has no pair", () => {
    expect(getCurrentPressure({ ...measured, changeMb: null }, days, NOW).changeMb).toBe(-4);
  });

  it('has no change when the grid lacks the earlier hour', () => {
    const partialDays = buildForecastDays([currentHour], [], PLACES.annapolis, NOW);

    expect(getCurrentPressure(null, partialDays, NOW).changeMb).toBeNull();
  });
});

it.each([
  [1, 'rising'],
  [0.99, 'steady'],
  [-0.99, 'steady'],
  [-1, 'falling'],
])('reads a change of %d mb as %s', (changeMb, trend) => {
  expect(getPressureTrend(changeMb)).toBe(trend);
});
