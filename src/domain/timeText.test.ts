import { getLocalDayInterval } from './localTime';
import { DAY_MS, HOUR_MS, listHourStarts, MINUTE_MS } from './time';
import {
  formatAge,
  formatClockInterval,
  formatDayAndTime,
  formatDuration,
  formatInterval,
  formatLongDate,
  formatRelativeDay,
  formatShortClockTime,
  formatTime,
  formatUnambiguousHour,
} from './timeText';

const EASTERN = 'America/New_York';

function parseEastern(localTime: string) {
  return Date.parse(`2027-${localTime}:00-04:00`);
}

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

function listFirstHourLabels(date: string) {
  return listHourStarts(getLocalDayInterval(date, EASTERN))
    .slice(0, 4)
    .map((time) => normalizeSpaces(formatUnambiguousHour(time, EASTERN)));
}

describe('formatTime', () => {
  it.each([
    ['2027-05-28T04:00Z', EASTERN, '12 AM'],
    ['2027-05-28T16:00Z', EASTERN, '12 PM'],
    ['2027-05-28T18:05Z', EASTERN, '2:05 PM'],
    ['2027-05-28T18:00Z', 'Pacific/Guam', '4 AM'],
    ['2027-05-28T18:00Z', 'Pacific/Pago_Pago', '7 AM'],
  ])('formats %s in %s as %s', (isoTime, timeZone, expectedText) => {
    expect(normalizeSpaces(formatTime(Date.parse(isoTime), timeZone))).toBe(expectedText);
  });

  it('keeps the hour and its period on one line', () => {
    expect(formatTime(parseEastern('05-28T14:00'), EASTERN)).toBe('2\u00A0PM');
  });

  it("formats a wall time that falls in the device's own DST gap", () => {
    const deviceHour = new Date(2027, 2, 14, 2, 30).getHours();

    const text = formatTime(Date.parse('2027-03-14T02:30:00-10:00'), 'Pacific/Honolulu');

    expect(deviceHour).toBe(3);
    expect(normalizeSpaces(text)).toBe('2:30 AM');
  });
});

describe('formatUnambiguousHour', () => {
  it('names the zone of both repeated hours on a 25-hour day', () => {
    expect(listFirstHourLabels('2027-11-07')).toEqual(['12 AM', '1 AM EDT', '1 AM EST', '2 AM']);
  });

  it('has no 2 AM on a 23-hour day', () => {
    expect(listFirstHourLabels('2027-03-14')).toEqual(['12 AM', '1 AM', '3 AM', '4 AM']);
  });
});

it.each([
  ['05-28T10:00', '05-28T13:00', '10 AM – 1 PM'],
  ['05-28T22:00', '05-29T02:00', '10 PM – 2 AM'],
  ['05-28T10:00', '05-29T10:00', '10 AM – Sat 10 AM'],
  ['05-28T10:00', '06-04T00:00', '10 AM – Jun 4, 12 AM'],
])('formats the interval from %s to %s as %s', (start, end, expectedText) => {
  const text = formatInterval({ start: parseEastern(start), end: parseEastern(end) }, EASTERN);

  expect(normalizeSpaces(text)).toBe(expectedText);
});

it.each([
  ['05-28T06:10', '05-28T08:10', '6:10 – 8:10 AM'],
  ['05-28T11:30', '05-28T13:30', '11:30 AM – 1:30 PM'],
  ['05-28T23:24', '05-29T01:24', '11:24 PM – 1:24 AM'],
])('formats the clock interval from %s to %s as %s', (start, end, expectedText) => {
  const text = formatClockInterval({ start: parseEastern(start), end: parseEastern(end) }, EASTERN);

  expect(normalizeSpaces(text)).toBe(expectedText);
});

it.each([
  ['05-28T20:21', '8:21'],
  ['05-28T01:30', '1:30 AM'],
])('formats %s as %s where PM is implied', (time, expectedText) => {
  expect(normalizeSpaces(formatShortClockTime(parseEastern(time), EASTERN, 'PM'))).toBe(expectedText);
});

it.each([
  ['05-28T21:15', '9:15 PM'],
  ['05-27T21:15', 'Thu 9:15 PM'],
  ['05-20T21:15', 'May 20, 9:15 PM'],
])('formats %s as %s on Friday, May 28', (time, expectedText) => {
  const text = formatDayAndTime(parseEastern(time), EASTERN, parseEastern('05-28T09:41'));

  expect(normalizeSpaces(text)).toBe(expectedText);
});

it.each([
  ['2027-05-28', 'Today'],
  ['2027-05-29', 'Tomorrow'],
  ['2027-05-30', 'Sunday'],
])('names %s as %s on Friday, May 28', (date, expectedText) => {
  expect(formatRelativeDay(date, '2027-05-28')).toBe(expectedText);
});

it('formats a date without the time zone of the device', () => {
  expect(formatLongDate('2027-06-01')).toBe('Tuesday, Jun 1');
});

it.each([
  [-MINUTE_MS, '0 min'],
  [44.2 * MINUTE_MS, '45 min'],
  [66 * MINUTE_MS, '1 h 06 min'],
])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [20.9 * MINUTE_MS, '20 min'],
  [HOUR_MS, '1 hour'],
  [47 * HOUR_MS, '47 hours'],
  [3.5 * DAY_MS, '3 days'],
])('formats an age of %i ms as %s', (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
