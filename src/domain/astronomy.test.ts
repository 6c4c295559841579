import { PLACES } from '@test/fakes/FakeZipResolver';

import { computeMoonEvents, computeSunEvents } from './astronomy';
import { getLocalDayInterval, getWallClock } from './localTime';
import { describeSunEvents } from './sunText';

const NOME = { lat: 64.5, lon: -165.41, timeZone: 'America/Nome' };

function computeSun(date: string, observer) {
  return computeSunEvents(getLocalDayInterval(date, observer.timeZone), observer);
}

function computeMoon(date: string, observer) {
  return computeMoonEvents(getLocalDayInterval(date, observer.timeZone), observer);
}

/** "2027-05-28T05" */
function getLocalDateAndHour(time: number, { timeZone }) {
  return getWallClock(time, timeZone).toISOString().slice(0, 13);
}

describe('computeSunEvents', () => {
  it.each([
    ['Annapolis', '2027-05-28', PLACES.annapolis, '05', '20'],
    ['Annapolis on a 23-hour day', '2027-03-14', PLACES.annapolis, '07', '19'],
    ['Annapolis on a 25-hour day', '2027-11-07', PLACES.annapolis, '06', '16'],
    ['Guam', '2027-05-28', PLACES.hagatna, '05', '18'],
    ['Pago Pago', '2027-05-28', PLACES.pagoPago, '06', '18'],
  ])('finds the sunrise and sunset of the local day in %s', (_, date, place, sunriseHour, sunsetHour) => {
    const { sunrise, sunset } = computeSun(date, place);

    expect(getLocalDateAndHour(sunrise, place)).toBe(`${date}T${sunriseHour}`);
    expect(getLocalDateAndHour(sunset, place)).toBe(`${date}T${sunsetHour}`);
  });

  it('has daylight from midnight to midnight in polar day', () => {
    const day = getLocalDayInterval('2027-06-21', PLACES.utqiagvik.timeZone);

    expect(computeSunEvents(day, PLACES.utqiagvik)).toEqual({ sunrise: null, sunset: null, daylight: [day] });
  });

  it('has no daylight in polar night', () => {
    expect(computeSun('2027-12-21', PLACES.utqiagvik)).toEqual({ sunrise: null, sunset: null, daylight: [] });
  });

  it('has two parts of daylight when the sun sets after midnight', () => {
    const day = getLocalDayInterval('2027-06-21', NOME.timeZone);

    const { sunrise, sunset, daylight } = computeSunEvents(day, NOME);

    expect(daylight).toEqual([
      { start: day.start, end: sunset },
      { start: sunrise, end: day.end },
    ]);
  });
});

describe('describeSunEvents', () => {
  it.each([
    ['2027-05-28', PLACES.annapolis, /^Sunrise 5:44\sAM · Sunset 8:23\sPM$/],
    ['2027-05-11', NOME, /^Sunrise 5:\d\d\sAM · No sunset$/],
    ['2027-06-21', PLACES.utqiagvik, /^Sun up all day$/],
    ['2027-12-21', PLACES.utqiagvik, /^Sun down all day$/],
  ])('describes %s', (date, place, expectedPattern) => {
    expect(describeSunEvents(computeSun(date, place), place.timeZone)).toMatch(expectedPattern);
  });
});

describe('computeMoonEvents', () => {
  it('lists the four events in time order', () => {
    const events = computeMoon('2027-05-28', PLACES.annapolis);

    expect(events.map(({ kind }) => kind)).toEqual(['rise', 'transit', 'set', 'lowerTransit']);
  });

  it('lists three events on a day with no moonrise', () => {
    const events = computeMoon('2027-01-28', PLACES.annapolis);

    expect(events.map(({ kind }) => kind)).toEqual(['transit', 'set', 'lowerTransit']);
  });

  it('lists only the transits when the moon neither rises nor sets', () => {
    const events = computeMoon('2027-06-21', PLACES.utqiagvik);

    expect(events.map(({ kind }) => kind)).toEqual(['transit', 'lowerTransit']);
  });

  it.each([
    ['Guam', PLACES.hagatna, ['2027-05-26', '2027-05-27', '2027-05-28']],
    ['Pago Pago', PLACES.pagoPago, ['2027-05-26', '2027-05-27', '2027-05-28']],
    ['Annapolis around a 23-hour day', PLACES.annapolis, ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['Annapolis around a 25-hour day', PLACES.annapolis, ['2027-11-06', '2027-11-07', '2027-11-08']],
  ])('neither drops nor repeats an event across midnights in %s', (_, place, dates) => {
    const cycle = 'rise transit set lowerTransit '.repeat(4);

    const kinds = dates.flatMap((date) => computeMoon(date, place)).map(({ kind }) => kind);

    expect(kinds.length).toBeGreaterThanOrEqual(11);
    expect(cycle).toContain(kinds.join(' '));
  });
});
