import { addLocalDays, getLocalDate, getLocalDayInterval, getLocalNoon, getWallClock } from './localTime';

describe('getLocalDayInterval', () => {
  it.each([
    ['an ordinary day', '2027-05-28', 'America/New_York', '2027-05-28T04:00Z', '2027-05-29T04:00Z'],
    ['a 23-hour day', '2027-03-14', 'America/New_York', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
    ['a 25-hour day', '2027-11-07', 'America/New_York', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
    ['a 23-hour day in Adak', '2027-03-14', 'America/Adak', '2027-03-14T10:00Z', '2027-03-15T09:00Z'],
    ['Guam, ahead of UTC', '2027-05-28', 'Pacific/Guam', '2027-05-27T14:00Z', '2027-05-28T14:00Z'],
    ['Pago Pago, behind UTC', '2027-05-28', 'Pacific/Pago_Pago', '2027-05-28T11:00Z', '2027-05-29T11:00Z'],
    [
      "Phoenix on the device's DST day",
      '2027-03-14',
      'America/Phoenix',
      '2027-03-14T07:00Z',
      '2027-03-15T07:00Z',
    ],
  ])('runs from midnight to midnight for %s', (_, date, timeZone, start, end) => {
    expect(getLocalDayInterval(date, timeZone)).toEqual({ start: Date.parse(start), end: Date.parse(end) });
  });
});

it.each([
  ['Pacific/Guam', '2027-05-29'],
  ['America/New_York', '2027-05-29'],
  ['Pacific/Pago_Pago', '2027-05-28'],
])('dates 10:30 UTC on May 29 in %s as %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-05-29T10:30Z'), timeZone)).toBe(expectedDate);
});

it('dates the Guam morning a day after UTC', () => {
  expect(getLocalDate(Date.parse('2027-05-28T20:00Z'), 'Pacific/Guam')).toBe('2027-05-29');
});

it.each(['2027-03-14', '2027-05-28', '2027-11-07'])('finds noon on %s', (date) => {
  const noon = getLocalNoon(getLocalDayInterval(date, 'America/New_York'));

  expect(getWallClock(noon, 'America/New_York').toISOString()).toBe(`${date}T12:00:00.000Z`);
});

it.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('adds to %s a count of %i days', (date, dayCount, expectedDate) => {
  expect(addLocalDays(date, dayCount)).toBe(expectedDate);
});
