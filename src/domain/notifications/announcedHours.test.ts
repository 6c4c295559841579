import { IDEAL_RATINGS, recordAnnouncedHour } from './announcedHours';
import { HOUR_MS } from '../time';

it('keeps the records in time order when an earlier hour is updated', () => {
  const times = [HOUR_MS, 2 * HOUR_MS, HOUR_MS];

  const records = times
    .map((time) => ({ time, ratings: IDEAL_RATINGS, isWatched: true }))
    .reduce(recordAnnouncedHour, []);

  expect(records.map(({ time }) => time)).toEqual([HOUR_MS, 2 * HOUR_MS]);
});
