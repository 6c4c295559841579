import { buildHourForecast, buildRatedAlert, TEST_HOUR_START } from '@test/support/builders';

import { DEFAULT_LIMITS } from './limits';
import { buildNowSentence } from './nowSentence';
import { EMPTY_RATING_CONTEXT, rateHour } from './rateHour';
import { HOUR_MS } from './time';

/** `hours` start at 9 AM; `null` has no forecast. */
function buildSentence(hours, { units = 'us', context = {} } = {}) {
  const [current, ...later] = hours.map((overrides, index) => {
    const time = TEST_HOUR_START + index * HOUR_MS;
    return {
      time,
      rated:
        overrides &&
        rateHour(buildHourForecast({ time, ...overrides }), DEFAULT_LIMITS, {
          ...EMPTY_RATING_CONTEXT,
          ...context,
        }),
    };
  });
  return buildNowSentence(current.rated, later, {
    limits: DEFAULT_LIMITS,
    units,
    timeZone: 'America/New_York',
  }).replace(/\s/g, ' ');
}

it.each([
  [[{}, {}, {}], 'Within your limits for the next 3 hours.'],
  [[{}, {}, { windMph: 11 }], 'Within your limits until 11 AM, then Caution for wind of 11 mph.'],
  [[{}, null, {}], 'Within your limits until 10 AM, when the forecast runs out.'],
  [[{ windMph: 11 }, { windMph: 16 }], 'Wind 11 mph is over your 10 mph limit. Avoid from 10 AM.'],
  [[{ gustMph: 22 }, {}], 'Gusts 22 mph are at your 22 mph limit. Ideal from 10 AM.'],
  [[{ tempF: 45 }, { tempF: 45 }], 'Wind chill 42°F is under your 50°F limit. Caution for the next 2 hours.'],
  [[{ windMph: 16, stormPct: 50 }, null], 'Wind of 16 mph and storm chance of 50%. No forecast from 10 AM.'],
  [[{ gustMph: null }, {}], 'Incomplete data (no gust forecast). Ideal from 10 AM.'],
])('describes %j', (hours, expected) => {
  expect(buildSentence(hours)).toBe(expected);
});

it('names an alert first', () => {
  expect(buildSentence([{ gustMph: 24 }, {}], { context: { alerts: [buildRatedAlert()] } })).toMatch(
    /^Small Craft Advisory and gusts of 24 mph\./,
  );
});

it('compares with the limit in the chosen units', () => {
  expect(buildSentence([{ windMph: 11 }, {}], { units: 'metric' })).toMatch(
    /^Wind 17\.7 km\/h is over your 16\.1 km\/h limit\./,
  );
});

it('does not promise when a measured wind ends', () => {
  const measuredWind = {
    observedAt: TEST_HOUR_START,
    windMph: 18,
    gustMph: null,
    stationName: 'Airport',
    distanceMi: 3,
  };

  expect(buildSentence([{}, {}], { context: { measuredWind, currentHourStart: TEST_HOUR_START } })).toBe(
    'Wind of 18 mph measured at Airport. Ideal from 10 AM if the wind drops.',
  );
});
