import { PLACES } from '@test/fakes/FakeZipResolver';
import {
  AVOID_HOUR,
  buildRatedDay,
  CAUTION_HOUR,
  getFridayTime,
  INCOMPLETE_HOUR,
} from '@test/support/dayBuilders';

import { findNextIdealInterval, findRecommendedInterval } from './recommendedInterval';
import { explainMissingInterval } from './recommendedIntervalText';
import { DAY_MS, HOUR_MS } from './time';

const MIDNIGHT = getFridayTime('00:00');
const HOURS_BY_CODE = { I: {}, C: CAUTION_HOUR, A: AVOID_HOUR, '?': INCOMPLETE_HOUR, '-': null };

/** `codes` has one key of `HOURS_BY_CODE` for each hour from 6 AM. Every other hour is Avoid. */
function buildSlots(codes: string) {
  return buildRatedDay({ getHour: (hourIndex) => HOURS_BY_CODE[codes[hourIndex - 6] ?? 'A'] }).slots;
}

function buildInterval(start: string, end: string) {
  return { start: getFridayTime(start), end: getFridayTime(end) };
}

describe('findRecommendedInterval', () => {
  it.each([
    ['takes the earliest of equal runs', 'IIIAIIII', '06:00', '09:00'],
    ['prefers fewer Caution hours to an earlier start', 'ICIAIII', '10:00', '13:00'],
    ['skips a run that is too short', 'IIAIII', '09:00', '12:00'],
    ['skips a run with an incomplete hour', 'I?IACCC', '10:00', '13:00'],
    ['skips a run with an hour that has no forecast', 'I-IACCC', '10:00', '13:00'],
    ['extends the run across later Ideal hours', 'IIIIIC', '06:00', '11:00'],
    ['extends a run with a Caution hour across Ideal hours only', 'IICIIC', '06:00', '11:00'],
  ])('%s', (_, codes, start, end) => {
    expect(findRecommendedInterval(buildSlots(codes), 3, MIDNIGHT)).toMatchObject(buildInterval(start, end));
  });

  it('keeps to hours of full daylight', () => {
    const interval = findRecommendedInterval(buildRatedDay().slots, 3, MIDNIGHT);

    expect(interval).toMatchObject(buildInterval('06:00', '20:00'));
  });

  it('starts after the hour in progress', () => {
    const interval = findRecommendedInterval(buildRatedDay().slots, 3, getFridayTime('09:41'));

    expect(interval?.start).toBe(getFridayTime('10:00'));
  });

  it('reports the Caution hours and the highest gust', () => {
    const interval = findRecommendedInterval(buildSlots('ICI'), 3, MIDNIGHT);

    expect(interval).toMatchObject({ rating: 'Caution', cautionHourCount: 1, maxGustMph: 17 });
  });

  it('is null when every run has an Avoid hour', () => {
    expect(findRecommendedInterval(buildSlots('IIAIIAII'), 3, MIDNIGHT)).toBeNull();
  });

  it.each([
    [72 * HOUR_MS, false],
    [72 * HOUR_MS + 1, true],
  ])('at %i ms ahead has isTentative %s', (leadMs, expected) => {
    const interval = findRecommendedInterval(buildSlots('III'), 3, getFridayTime('06:00') - leadMs);

    expect(interval?.isTentative).toBe(expected);
  });

  it('crosses midnight in polar day', () => {
    const slots = ['2027-06-21', '2027-06-22'].flatMap(
      (date) => buildRatedDay({ date, place: PLACES.utqiagvik }).slots,
    );

    const { start, end } = findRecommendedInterval(slots, 3, MIDNIGHT);

    expect(end - start).toBe(2 * DAY_MS);
  });

  it('is null in polar night', () => {
    const { slots } = buildRatedDay({ date: '2027-12-21', place: PLACES.utqiagvik });

    expect(findRecommendedInterval(slots, 1, MIDNIGHT)).toBeNull();
  });
});

describe('findNextIdealInterval', () => {
  it('finds the earliest Ideal run, however short', () => {
    expect(findNextIdealInterval(buildSlots('CIAIII'), MIDNIGHT)).toMatchObject(
      buildInterval('07:00', '08:00'),
    );
  });

  it('is null when the best hour is Caution', () => {
    expect(findNextIdealInterval(buildSlots('CCC'), MIDNIGHT)).toBeNull();
  });
});

describe('explainMissingInterval', () => {
  it.each([
    ['II', 'Only a shorter trip fits.'],
    ['A', 'Every daylight hour is rated Avoid.'],
    ['?-', 'Every daylight hour is rated Avoid or is missing data.'],
    ['???????-------', 'The daylight hours have no complete forecast.'],
  ])('explains the hours %s', (codes, expectedText) => {
    expect(explainMissingInterval(buildSlots(codes), MIDNIGHT)).toBe(expectedText);
  });

  it('says that daylight is over in the evening', () => {
    const text = explainMissingInterval(buildRatedDay().slots, getFridayTime('19:00'));

    expect(text).toBe('There is no full hour of daylight ahead.');
  });
});
