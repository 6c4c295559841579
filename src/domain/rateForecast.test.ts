import { PLACES } from '@test/fakes/FakeZipResolver';
import {
  AVOID_HOUR,
  buildRatedDay,
  CAUTION_HOUR,
  getFridayTime,
  INCOMPLETE_HOUR,
} from '@test/support/dayBuilders';

import { getOverallRating, rateInterval } from './rateForecast';

describe('the slots of a day', () => {
  it.each([
    ['2027-03-14', 23],
    ['2027-05-28', 24],
    ['2027-11-07', 25],
  ])('on %s are %i rated hours', (date, expectedCount) => {
    const { slots, summary } = buildRatedDay({ date });

    expect(slots).toHaveLength(expectedCount);
    expect(summary.idealHourCount).toBe(expectedCount);
  });

  it('include the unrated hours of a partial first day', () => {
    const { slots } = buildRatedDay({ getHour: (hourIndex) => (hourIndex < 3 ? null : {}) });

    expect(slots.slice(0, 4).map(({ rated }) => rated?.rating)).toEqual([
      undefined,
      undefined,
      undefined,
      'Ideal',
    ]);
  });

  it('count the hour of sunset as neither night nor full daylight when the sun sets late in it', () => {
    const { slots } = buildRatedDay({ date: '2027-06-21' });

    expect(slots.slice(19, 22)).toMatchObject([
      { isNight: false, isFullDaylight: true },
      { isNight: false, isFullDaylight: false },
      { isNight: true, isFullDaylight: false },
    ]);
  });

  it('are all daylight in polar day', () => {
    const { slots } = buildRatedDay({ date: '2027-06-21', place: PLACES.utqiagvik });

    expect(slots.filter((slot) => slot.isFullDaylight)).toHaveLength(24);
  });

  it('are all night, and still rated, in polar night', () => {
    const { slots } = buildRatedDay({ date: '2027-12-21', place: PLACES.utqiagvik });

    expect(slots.filter((slot) => slot.isNight && slot.rated?.rating === 'Ideal')).toHaveLength(24);
  });
});

describe('the summary of a day', () => {
  it('has the worst rating, the Ideal count and the highest gust', () => {
    const { summary } = buildRatedDay({
      getHour: (hourIndex) => ({ 14: CAUTION_HOUR, 23: AVOID_HOUR })[hourIndex],
    });

    expect(summary).toMatchObject({ worstRating: 'Avoid', idealHourCount: 22, maxGustMph: 26 });
  });

  it('covers today from the current hour on', () => {
    const { summary } = buildRatedDay({
      now: getFridayTime('09:41'),
      getHour: (hourIndex) => ({ 8: AVOID_HOUR, 9: CAUTION_HOUR })[hourIndex],
    });

    expect(summary).toMatchObject({ worstRating: 'Caution', idealHourCount: 14, maxGustMph: 17 });
  });

  it("keeps today's earlier hours in the high and low", () => {
    const { summary } = buildRatedDay({
      now: getFridayTime('20:00'),
      getHour: (hourIndex) => ({ 5: { tempF: 58 }, 15: { tempF: 79 } })[hourIndex],
    });

    expect(summary).toMatchObject({ highF: 79, lowF: 58 });
  });

  it('is Ideal on a partial first day whose missing hours have passed', () => {
    const { summary } = buildRatedDay({
      now: getFridayTime('09:41'),
      getHour: (hourIndex) => (hourIndex < 3 ? null : {}),
    });

    expect(getOverallRating(summary)).toBe('Ideal');
  });

  it('is not Ideal on a partial last day', () => {
    const { summary } = buildRatedDay({ getHour: (hourIndex) => (hourIndex < 8 ? {} : null) });

    expect(summary).toMatchObject({ idealHourCount: 8, missingHourCount: 16 });
    expect(getOverallRating(summary)).toBeNull();
  });

  it('keeps a known Avoid on a partial last day', () => {
    const { summary } = buildRatedDay({ getHour: (hourIndex) => (hourIndex < 8 ? AVOID_HOUR : null) });

    expect(getOverallRating(summary)).toBe('Avoid');
  });

  it('is Caution with one incomplete hour', () => {
    const { summary } = buildRatedDay({ getHour: (hourIndex) => ({ 12: INCOMPLETE_HOUR })[hourIndex] });

    expect(summary).toMatchObject({ worstRating: 'Caution', incompleteHourCount: 1, missingHourCount: 0 });
  });

  it('has null values with no forecast', () => {
    const { summary } = buildRatedDay({ getHour: () => null });

    expect(summary).toMatchObject({ worstRating: null, maxGustMph: null, highF: null, lowF: null });
  });
});

describe('rateInterval', () => {
  const { slots } = buildRatedDay({ getHour: (hourIndex) => ({ 8: AVOID_HOUR })[hourIndex] });

  it('includes an hour that the interval only enters', () => {
    const interval = { start: getFridayTime('06:10'), end: getFridayTime('08:10') };

    expect(rateInterval(slots, interval)).toEqual({ worstRating: 'Avoid', missingHourCount: 0 });
  });

  it('excludes the hour that starts at its end', () => {
    const interval = { start: getFridayTime('06:00'), end: getFridayTime('08:00') };

    expect(rateInterval(slots, interval).worstRating).toBe('Ideal');
  });

  it('counts an hour beyond the slots as missing', () => {
    const interval = { start: getFridayTime('23:30'), end: Date.parse('2027-05-29T00:30:00-04:00') };

    expect(rateInterval(slots, interval)).toEqual({ worstRating: 'Ideal', missingHourCount: 1 });
  });
});
