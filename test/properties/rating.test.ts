import * as fc from 'fast-check';

import { DEFAULT_LIMITS } from '@/domain/limits';
import { EMPTY_RATING_CONTEXT, rateHour } from '@/domain/rateHour';

import { buildHourForecast, buildRatedAlert } from '../support/builders';

const RUN_OPTIONS = { seed: 20270528, numRuns: 500 };

// The ranges straddle the default limits, so that most hours are not Ideal because of a single factor.
const weatherArbitrary = fc.record({
  tempF: fc.integer({ min: 35, max: 98 }),
  humidity: fc.integer({ min: 5, max: 100 }),
  windMph: fc.integer({ min: 0, max: 16 }),
  gustMph: fc.integer({ min: 0, max: 23 }),
  stormPct: fc.integer({ min: 0, max: 41 }),
  windDirDeg: fc.integer({ min: 0, max: 359 }),
});

const contextArbitrary = fc.record({
  waterTempF: fc.option(fc.integer({ min: 55, max: 85 }), { freq: 2 }),
  facingDeg: fc.option(fc.integer({ min: 0, max: 359 }), { freq: 2 }),
});

const stepArbitrary = fc.integer({ min: 1, max: 15 });

function getHourRating(weather, context, limits = DEFAULT_LIMITS) {
  return rateHour(buildHourForecast(weather), limits, { ...EMPTY_RATING_CONTEXT, ...context }).rating;
}

/** `rateChanged` gives the rating after a change, for hours that were Caution or Avoid before it. */
function assertNeverIdeal(changeArbitrary, rateChanged) {
  const property = fc.property(
    weatherArbitrary,
    contextArbitrary,
    changeArbitrary,
    (weather, context, change) => {
      fc.pre(getHourRating(weather, context) !== 'Ideal');
      expect(rateChanged(weather, context, change)).not.toBe('Ideal');
    },
  );
  fc.assert(property, RUN_OPTIONS);
}

it('never turns an hour Ideal with more wind, gust or storm chance', () => {
  assertNeverIdeal(
    fc.tuple(fc.constantFrom('windMph', 'gustMph', 'stormPct'), stepArbitrary),
    (weather, context, [field, step]) =>
      getHourRating({ ...weather, [field]: weather[field] + step }, context),
  );
});

it('never turns an hour Ideal with a more extreme temperature', () => {
  assertNeverIdeal(stepArbitrary, (weather, context, step) =>
    getHourRating({ ...weather, tempF: weather.tempF + (weather.tempF < 70 ? -step : step) }, context),
  );
});

it('never turns an hour Ideal with a stricter limit', () => {
  assertNeverIdeal(
    fc.tuple(fc.constantFrom(...Object.keys(DEFAULT_LIMITS)), stepArbitrary),
    (weather, context, [name, step]) =>
      getHourRating(weather, context, {
        ...DEFAULT_LIMITS,
        [name]: DEFAULT_LIMITS[name] + (name.startsWith('cold') ? step : -step),
      }),
  );
});

it('never turns an hour Ideal with an added alert', () => {
  assertNeverIdeal(fc.constantFrom('Caution', 'Avoid', null), (weather, context, ratingEffect) =>
    getHourRating(weather, { ...context, alerts: [buildRatedAlert({ ratingEffect })] }),
  );
});

it('never turns an hour Ideal with a newly missing critical field', () => {
  assertNeverIdeal(
    fc.constantFrom('tempF', 'humidity', 'windMph', 'gustMph', 'stormPct'),
    (weather, context, field) => getHourRating({ ...weather, [field]: null }, context),
  );
});
