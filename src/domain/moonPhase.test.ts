import { getLitFraction, getLitSide, getMoonPhaseName } from './moonPhase';

it.each([
  [0, 'New moon'],
  [0.06, 'New moon'],
  [0.07, 'Waxing crescent'],
  [0.25, 'First quarter'],
  [0.4, 'Waxing gibbous'],
  [0.5, 'Full moon'],
  [0.6, 'Waning gibbous'],
  [0.75, 'Last quarter'],
  [0.93, 'Waning crescent'],
  [0.94, 'New moon'],
])('names phase %d %s', (phase, expectedName) => {
  expect(getMoonPhaseName(phase)).toBe(expectedName);
});

it.each([
  [0, 0],
  [0.25, 0.5],
  [0.5, 1],
  [0.75, 0.5],
])('at phase %d lights %d of the disc', (phase, expectedFraction) => {
  expect(getLitFraction(phase)).toBeCloseTo(expectedFraction);
});

it.each([
  [0.2, 39, 'right'],
  [0.8, 39, 'left'],
  [0.2, -14, 'left'],
  [0.8, -14, 'right'],
])('at phase %d and latitude %i lights the %s side', (phase, lat, expectedSide) => {
  expect(getLitSide(phase, lat)).toBe(expectedSide);
});
