import { HOUR_MS } from '@/domain/time';
import { buildHourForecast, TEST_HOUR_START } from '@test/support/builders';

import { applyConditionsText, parseHourly } from './parseHourly';

function parsePeriod(fields: object) {
  return parseHourly({ properties: { periods: [{ startTime: '2027-05-28T09:00:00-04:00', ...fields }] } })
    .hours[0];
}

it.each([
  [
    {},
    { time: TEST_HOUR_START, tempF: null, windMph: null, gustMph: null, stormPct: null, conditions: null },
  ],
  [{ temperature: 72, temperatureUnit: 'F' }, { tempF: 72 }],
  [{ temperature: 1, temperatureUnit: 'C' }, { tempF: 34 }],
  [{ temperature: 290, temperatureUnit: 'K' }, { tempF: null }],
  [{ temperature: { unitCode: 'wmoUnit:degC', value: 20 } }, { tempF: 68 }],
  [{ windSpeed: '5 to 10 mph' }, { windMph: 10 }],
  [{ windSpeed: '16 km/h' }, { windMph: 10 }],
  [{ windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 40.2336 } }, { windMph: 25 }],
  [{ windSpeed: 'Breezy' }, { windMph: null }],
  [{ windDirection: 'WNW' }, { windDirDeg: 292.5 }],
  [{ windDirection: '' }, { windDirDeg: null }],
  [{ shortForecast: 'Mostly Sunny' }, { conditions: 'Mostly sunny', stormPct: null, hasFog: false }],
  [{ shortForecast: 'Patchy Fog' }, { hasFog: true }],
  [{ shortForecast: 'Chance T-storms' }, { stormPct: 40, stormWording: 'Chance t-storms' }],
])('reads the period %j as %j', (fields, expected) => {
  expect(parsePeriod(fields)).toMatchObject(expected);
});

it('refuses a forecast with no periods', () => {
  expect(() => parseHourly({ properties: { periods: [] } })).toThrow('properties.periods');
});

it("replaces the grid's text only in hours that have their own", () => {
  const gridHours = [0, 1].map((offset) =>
    buildHourForecast({ time: TEST_HOUR_START + offset * HOUR_MS, conditions: 'Cloudy' }),
  );

  const hours = applyConditionsText(gridHours, [
    buildHourForecast({ conditions: 'Light rain', windMph: 30 }),
  ]);

  expect(hours).toEqual([{ ...gridHours[0], conditions: 'Light rain' }, gridHours[1]]);
});
