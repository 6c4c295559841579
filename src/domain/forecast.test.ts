import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildHourForecast, TEST_HOUR_START } from '@test/support/builders';

import {
  buildForecastDays,
  findHourForecast,
  findStaleSince,
  isOlderGrid,
  listOutlookDays,
} from './forecast';
import { DAY_MS, HOUR_MS, listHourStarts } from './time';

const NOW = TEST_HOUR_START;

function buildDays(now: number) {
  const hours = listHourStarts({ start: now - DAY_MS, end: now + 9 * DAY_MS }).map((time) =>
    buildHourForecast({ time }),
  );
  return buildForecastDays(hours, [], PLACES.annapolis, now);
}

it.each([
  ['fetched 6 hours ago', NOW - 6 * HOUR_MS, null, null],
  ['fetched over 6 hours ago', NOW - 6 * HOUR_MS - 1, null, NOW - 6 * HOUR_MS - 1],
  ['issued 24 hours ago', NOW, NOW - DAY_MS, null],
  ['issued over 24 hours ago', NOW, NOW - DAY_MS - 1, NOW - DAY_MS - 1],
  ['fetched before the clock was set back a day', NOW + DAY_MS, null, NOW + DAY_MS],
])('finds since when a grid %s is stale', (_, fetchedAt, updateTime, expected) => {
  expect(findStaleSince({ fetchedAt, updateTime, gridUrl: '/grid' }, NOW)).toBe(expected);
});

it.each([
  [NOW - 1, NOW, true],
  [NOW, NOW, false],
  [null, NOW, false],
  [NOW - 1, null, false],
])(
  'compares an incoming updateTime of %s with a cached %s: older is %s',
  (incomingTime, cachedTime, expected) => {
    const version = { fetchedAt: NOW, gridUrl: '/grid' };

    expect(
      isOlderGrid({ ...version, updateTime: incomingTime }, { ...version, updateTime: cachedTime }),
    ).toBe(expected);
  },
);

describe('buildForecastDays', () => {
  it('covers today and the next seven days', () => {
    const dates = buildDays(NOW).map(({ date }) => date);

    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-05-28', '2027-06-04', 8]);
  });

  it('keeps the hour that the pressure trend needs just after midnight', () => {
    const now = Date.parse('2027-05-28T01:00-04:00');

    expect(findHourForecast(buildDays(now), now - 3 * HOUR_MS)).not.toBeNull();
  });

  it.each([
    ['2027-03-14', 23],
    ['2027-05-28', 24],
    ['2027-11-07', 25],
  ])('gives %s its %i hours', (date, hourCount) => {
    expect(buildDays(Date.parse(`${date}T17:00Z`))[0].hours).toHaveLength(hourCount);
  });

  it('prefers a new past hour to the cached one', () => {
    const hour = buildHourForecast({ time: NOW - HOUR_MS, windMph: 20 });

    const [today] = buildForecastDays([hour], buildDays(NOW), PLACES.annapolis, NOW);

    expect(today.hours.filter(({ time }) => time === hour.time)).toEqual([hour]);
  });
});

it('lists seven days from today, with no hours past the cache', () => {
  const days = listOutlookDays(buildDays(NOW), PLACES.annapolis, NOW + 3 * DAY_MS);

  expect(days.map(({ hours }) => hours.length)).toEqual([24, 24, 24, 24, 24, 0, 0]);
});
