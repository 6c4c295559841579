import * as fc from 'fast-check';

import { addLocalDays, getLocalDate, getLocalDayInterval } from '@/domain/localTime';
import { containsInstant, HOUR_MS } from '@/domain/time';
import table from '@/zip/zipTable.json';

// Any hour of ten years, and the three days around each 2027 clock change.
const hourArbitrary = fc.oneof(
  ...[
    ['2024-01-01', 24 * 3650],
    ['2027-03-13', 72],
    ['2027-11-06', 72],
  ].map(([date, hourCount]) => fc.nat(hourCount).map((index) => Date.parse(date) + index * HOUR_MS)),
);

it.each(table.timeZones)('puts each hour in exactly one local day in %s', (timeZone) => {
  const formatter = new Intl.DateTimeFormat('en-CA', { timeZone });
  const property = fc.property(hourArbitrary, (time) => {
    const nearbyDates = [-1, 0, 1].map((dayCount) => addLocalDays(getLocalDate(time, timeZone), dayCount));

    expect(nearbyDates.filter((date) => containsInstant(getLocalDayInterval(date, timeZone), time))).toEqual([
      formatter.format(time),
    ]);
  });
  fc.assert(property, { seed: 20270528, numRuns: 120 });
});
