import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildDay, getFridayTime } from '@test/support/dayBuilders';

import { computeMoonEvents } from './astronomy';
import { buildBiteDay, findNoonPressureChangeMb } from './bite';

const CRESCENT_PHASE = 0.125;

function buildBite({ moonPhase = CRESCENT_PHASE, moonEvents = [], pressureChangeMb = null }) {
  const day = { ...buildDay(), moonPhase, sunrise: getFridayTime('06:00'), sunset: getFridayTime('20:00') };
  return buildBiteDay(day, moonEvents, pressureChangeMb);
}

function buildEvent(kind: string, localTime: string) {
  return { kind, time: getFridayTime(localTime) };
}

function computeBite(date: string, place = PLACES.annapolis) {
  const day = buildDay({ date, place });
  return buildBiteDay(day, computeMoonEvents(day.interval, place), null);
}

describe('solunar windows', () => {
  it.each([
    ['transit', 'major', '11:00', '13:00'],
    ['lowerTransit', 'major', '11:00', '13:00'],
    ['rise', 'minor', '11:30', '12:30'],
    ['set', 'minor', '11:30', '12:30'],
  ])('center on a %s at noon as a %s window from %s to %s', (event, kind, start, end) => {
    const { windows } = buildBite({ moonEvents: [buildEvent(event, '12:00')] });

    expect(windows).toEqual([{ kind, event, start: getFridayTime(start), end: getFridayTime(end) }]);
  });

  it('include one minor window on a day with no moonrise', () => {
    expect(computeBite('2027-01-28').windows.map(({ kind }) => kind)).toEqual(['major', 'minor', 'major']);
  });

  it('belong to the day of their center when they cross midnight', () => {
    const earlierDay = computeBite('2027-06-17');

    const { windows, forecast } = computeBite('2027-06-18');

    expect(windows[0].start).toBeLessThan(forecast.interval.start);
    expect(earlierDay.windows).not.toContainEqual(windows[0]);
  });
});

describe('points', () => {
  it.each([
    [0, [{ name: 'New moon', points: 2 }]],
    [0.95, [{ name: 'New moon', points: 2 }]],
    [0.5, [{ name: 'Full moon', points: 2 }]],
    [0.25, [{ name: 'Quarter moon', points: 1 }]],
    [0.75, [{ name: 'Quarter moon', points: 1 }]],
    [0.125, []],
    [0.625, []],
  ])('follow the name of phase %d', (moonPhase, expectedReasons) => {
    expect(buildBite({ moonPhase }).reasons).toEqual(expectedReasons);
  });

  it.each([
    ['04:30', []],
    ['04:31', ['Dawn window']],
    ['07:29', ['Dawn window']],
    ['07:30', []],
    ['18:31', ['Dusk window']],
    ['21:30', []],
  ])('for a moonrise at %s are %j', (localTime, expectedNames) => {
    const { reasons } = buildBite({ moonEvents: [buildEvent('rise', localTime)] });

    expect(reasons.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('count windows at both dawn and dusk once', () => {
    const { reasons } = buildBite({
      moonEvents: [buildEvent('transit', '06:00'), buildEvent('lowerTransit', '19:00')],
    });

    expect(reasons).toEqual([{ name: 'Dawn window', points: 1 }]);
  });

  it.each(['2027-06-18', '2027-12-14'])(
    'come from the moon alone in Utqiagvik on %s, with no dawn',
    (date) => {
      expect(computeBite(date, PLACES.utqiagvik).reasons).toEqual([{ name: 'Full moon', points: 2 }]);
    },
  );

  it.each([
    [-2, 0],
    [-1.99, 1],
    [0, 1],
    [0.99, 1],
    [1, 0],
    [null, 0],
  ])('for a pressure change of %s mb are %i', (pressureChangeMb, expectedCount) => {
    expect(buildBite({ pressureChangeMb }).reasons).toHaveLength(expectedCount);
  });
});

it.each([
  [0, 'Poor', {}],
  [1, 'Poor', { moonPhase: 0.25 }],
  [2, 'Fair', { moonPhase: 0.5 }],
  [3, 'Good', { moonPhase: 0.5, pressureChangeMb: 0 }],
  [4, 'Excellent', { moonPhase: 0.5, pressureChangeMb: 0, moonEvents: [buildEvent('set', '06:00')] }],
])('scores %i points as %s', (_, expectedScore, options) => {
  expect(buildBite(options).score).toBe(expectedScore);
});

describe('findNoonPressureChangeMb', () => {
  it('compares noon with 9 AM', () => {
    const day = buildDay({
      getHour: (hourIndex) => ({ pressureMb: { 9: 1015, 12: 1013.5 }[hourIndex] ?? 1000 }),
    });

    expect(findNoonPressureChangeMb(day)).toBe(-1.5);
  });

  it('is null when the forecast has no pressure', () => {
    expect(findNoonPressureChangeMb(buildDay())).toBeNull();
  });
});
