import { computeMoonEvents, computeMoonPhase, computeSunEvents } from '@/domain/astronomy';
import { getLocalDayInterval } from '@/domain/localTime';
import { MINUTE_MS } from '@/domain/time';

import { readTable } from './contractData';

const ROWS = readTable('reference/astronomy.tsv');

const EVENT_COLUMNS = {
  sunrise: 'sunrise_utc',
  sunset: 'sunset_utc',
  rise: 'moonrise_utc',
  set: 'moonset_utc',
  transit: 'moon_upper_transit_utc',
  lowerTransit: 'moon_lower_transit_utc',
};

// On these days the reference has two events of a kind, and the app reports one.
const OMITTED_EVENTS = new Set([
  // suncalc returns only the first moonrise and moonset of a day.
  'Nome AK rise 2027-07-27T07:50:08Z',
  'Nome AK set 2027-08-02T07:57:23Z',
  'Utqiagvik AK rise 2027-06-29T07:32:22Z',
  'Utqiagvik AK set 2027-07-10T07:58:36Z',
  // A day's sunset is its last one.
  'Nome AK sunset 2027-08-04T08:01:14Z',
  'Utqiagvik AK sunset 2027-08-14T08:05:56Z',
]);

function listExpectedEvents(row) {
  return Object.entries(EVENT_COLUMNS)
    .flatMap(([kind, column]) =>
      row[column]
        .split(',')
        .filter((isoTime) => isoTime !== '' && !OMITTED_EVENTS.has(`${row.place} ${kind} ${isoTime}`))
        .map((isoTime) => ({ kind, time: Date.parse(isoTime) })),
    )
    .sort((first, second) => first.kind.localeCompare(second.kind));
}

function listComputedEvents(row) {
  const observer = { lat: Number(row.lat), lon: Number(row.lon), timeZone: row.zone };
  const day = getLocalDayInterval(row.local_date, row.zone);
  const { sunrise, sunset } = computeSunEvents(day, observer);
  return [
    { kind: 'sunrise', time: sunrise },
    { kind: 'sunset', time: sunset },
    ...computeMoonEvents(day, observer),
  ]
    .filter(({ time }) => time !== null)
    .sort((first, second) => first.kind.localeCompare(second.kind));
}

it.each(ROWS)('matches the sun and moon events of $place on $local_date within 60 s', (row) => {
  const expectedEvents = listExpectedEvents(row);

  const events = listComputedEvents(row);

  expect(events.map(({ kind }) => kind)).toEqual(expectedEvents.map(({ kind }) => kind));
  expect(events.filter(({ time }, index) => Math.abs(time - expectedEvents[index].time) > MINUTE_MS)).toEqual(
    [],
  );
});

it.each(ROWS)('matches the moon phase of $place on $local_date', (row) => {
  const phase = computeMoonPhase(getLocalDayInterval(row.local_date, row.zone));

  expect(phase).toBeCloseTo(Number(row.moon_phase_at_local_noon), 3);
});
