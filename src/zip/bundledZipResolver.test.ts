import { getDistanceMi } from '@/domain/geo';

import { bundledZipResolver } from './bundledZipResolver';
import table from './zipTable.json';
import { readPlace, ROW_LENGTH } from './zipTableFormat';

const places = Array.from({ length: table.rows.length / ROW_LENGTH }, (_, index) => readPlace(table, index));

it('finds a ZIP with its place and time zone', () => {
  expect(bundledZipResolver.findByZip('21401')).toMatchObject({
    city: 'Annapolis',
    state: 'MD',
    timeZone: 'America/New_York',
  });
});

it.each(['00000', '09012', '2140', ''])('finds nothing for %j', (zip) => {
  expect(bundledZipResolver.findByZip(zip)).toBeNull();
});

it('covers the 50 states, DC and five territories', () => {
  expect(new Set(places.map((place) => place.state)).size).toBe(56);
});

it('lists each ZIP once', () => {
  expect(new Set(places.map((place) => place.zip)).size).toBe(places.length);
});

it.each([
  ['a city', { lat: 40.74, lon: -73.99 }],
  ['Lake Superior', { lat: 47.6, lon: -87.2 }],
  ['the Arctic', { lat: 70.6, lon: -154 }],
  ['Guam', { lat: 13.4, lon: 144.6 }],
  ['American Samoa', { lat: -14.2, lon: -170.5 }],
])('finds the same nearest distance as a full scan in %s', (_, position) => {
  const expectedMi = Math.min(...places.map((place) => getDistanceMi(position, place)));

  expect(bundledZipResolver.findNearestZip(position).distanceMi).toBeCloseTo(expectedMi, 6);
});

it.each([
  { lat: 48.85, lon: 2.35 },
  { lat: 90, lon: 0 },
])('finds no nearest ZIP for %o', (position) => {
  expect(bundledZipResolver.findNearestZip(position)).toBeNull();
});
