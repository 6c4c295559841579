import { parseClockTime } from '@test/support/paddling';
import { buildWindAdvisory, parseAlertFeature } from '@test/support/sampleAlerts';

import { describeAlertTiming, formatAlertPeriod } from './alertText';
import { DAY_MS } from './time';

const NOW = parseClockTime('09:41');
const NINE_AM = parseClockTime('09:00');
const THREE_PM = parseClockTime('15:00');

function buildAlert(startsAt: number, endsAt: number | null) {
  return parseAlertFeature(buildWindAdvisory({ startsAt, endsAt }));
}

it.each([
  ['Wind Advisory from 3 PM', THREE_PM, null],
  ['Wind Advisory until 3 PM', NINE_AM, THREE_PM],
  ['Wind Advisory until Sat 3 PM', NINE_AM, THREE_PM + DAY_MS],
  ['Wind Advisory until further notice', NINE_AM, null],
])('describes the timing "%s"', (expected, startsAt, endsAt) => {
  const text = describeAlertTiming(buildAlert(startsAt, endsAt), 'America/New_York', NOW);

  expect(text.replace(/\s/g, ' ')).toBe(expected);
});

it.each([
  ['Fri 6 AM – 12 PM', THREE_PM],
  ['Fri 6 AM – Sat 12 PM', THREE_PM + DAY_MS],
  ['Fri 6 AM until further notice', null],
])('formats the period "%s" in the zone of the location', (expected, endsAt) => {
  const text = formatAlertPeriod(buildAlert(NINE_AM, endsAt), 'America/Los_Angeles', NOW);

  expect(text.replace(/\s/g, ' ')).toBe(expected);
});
