import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildDay } from '@test/support/dayBuilders';

import { suggestLures } from './lures';
import { ALL_WEATHER_LURES } from './lureTable';

function suggestForConstantWeather(tempF: number | null, skyCoverPct: number | null) {
  return suggestLures(buildDay({ getHour: () => ({ tempF, skyCoverPct }) }));
}

it.each([
  [44, 'cold'],
  [45, 'cool'],
  [59, 'cool'],
  [60, 'mild'],
  [71, 'mild'],
  [72, 'warm'],
  [84, 'warm'],
  [85, 'hot'],
])('classifies %i °F as %s', (tempF, expectedBand) => {
  expect(suggestForConstantWeather(tempF, 0).conditions?.temperature).toBe(expectedBand);
});

it.each([
  [29, 'clear'],
  [30, 'partlyCloudy'],
  [69, 'partlyCloudy'],
  [70, 'overcast'],
])('classifies a sky cover of %i percent as %s', (skyCoverPct, expectedBand) => {
  expect(suggestForConstantWeather(70, skyCoverPct).conditions?.sky).toBe(expectedBand);
});

it('has its own three suggestions for each of the 15 combinations', () => {
  const lureLists = [20, 50, 65, 80, 100].flatMap((tempF) =>
    [0, 50, 100].map((skyCoverPct) => suggestForConstantWeather(tempF, skyCoverPct).lures),
  );

  expect(lureLists.map((lures) => lures.length)).toEqual(Array(15).fill(3));
  expect(new Set(lureLists).size).toBe(15);
});

it('suggests a slow jig in natural colors when it is cold and clear', () => {
  expect(suggestForConstantWeather(35, 5).lures[0].name).toBe('Slow jig, natural colors');
});

it('leaves the night out of the means', () => {
  const day = buildDay({
    getHour: (hourIndex) =>
      hourIndex >= 6 && hourIndex < 20 ? { tempF: 75, skyCoverPct: 10 } : { tempF: 40, skyCoverPct: 100 },
  });

  expect(suggestLures(day).conditions).toEqual({ temperature: 'warm', sky: 'clear' });
});

it('uses every hour in polar night', () => {
  const day = buildDay({ date: '2027-12-21', place: PLACES.utqiagvik, getHour: () => ({ tempF: -10 }) });

  expect(suggestLures(day).conditions?.temperature).toBe('cold');
});

it.each([
  ['temperature', null, 10],
  ['sky cover', 70, null],
])('assumes no weather when the %s is missing', (_, tempF, skyCoverPct) => {
  expect(suggestForConstantWeather(tempF, skyCoverPct)).toEqual({
    conditions: null,
    lures: ALL_WEATHER_LURES,
  });
});
