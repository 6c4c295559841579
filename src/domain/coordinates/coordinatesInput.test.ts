import { PLACES } from '@test/fakes/FakeZipResolver';

import { roundCoordinates } from '../geo';
import { formatCoordinates, parseCoordinatesInput } from './coordinatesInput';

function parseText(text: string) {
  const result = parseCoordinatesInput(text);
  return result.isValid ? result.value : result.message;
}

it.each([
  '38.978, -76.492',
  '38.978,-76.492',
  '38.978 -76.492',
  ' 38.978\t-76.492\n',
  '(38.9780123, -76.4919876)',
  '[38.978; -76.492]',
  '38.978, −76.492',
  '\u202A38.978, –76.492\u202C',
  '+38.978, -76.492.',
  '38.978°, -76.492°',
  '38.978° N 76.492° W',
  '38.978° N, 76.492° W',
  '38.978n 76.492w',
  '38.978N76.492W',
  'N 38.978 W 76.492',
  'N38.978°, W76.492°',
  '76.492 W, 38.978 N',
  '38.978, 76.492 W',
  '38.978 N, -76.492 W',
  '38.978 North, 76.492 West',
  'Lat: 38.978 Long: -76.492',
  `38°58'41"N 76°29'31"W`,
  `38° 58' 40.8" N, 76° 29' 31.2" W`,
  '38°58′41″N 76°29′31″W',
  '38º58’41”N 76º29’31”W',
  `38°58'41''N 76°29'31''W`,
  `38°58'41", -76°29'31"`,
  '38 58 41 N 76 29 31 W',
  `38°58.68'N 76°29.52'W`,
  'N 38° 58.680 W 076° 29.520',
  '38 58.68 -76 29.52',
  '38,978 -76,492',
  '38,978, -76,492',
  '38,978,-76,492',
  '38,978° N, 76,492° W',
  'geo:38.978,-76.492',
  'geo:38.978,-76.492,12;u=35',
  'geo:0,0?q=38.978,-76.492(Ramp)',
  'https://maps.example/maps/@38.978,-76.492,15z',
  'https://maps.example/maps/place/Ramp/@38.9,-76.6,12z/data=!3m1!8m2!3d38.978!4d-76.492!16s',
  'https://maps.example/maps/search/?api=1&query=38.978%2C-76.492',
  'https://maps.example/maps/search/38.978,+-76.492',
  'https://maps.example/?ll=38.978,-76.492&q=Dropped%20Pin',
  'https://maps.example/place?coordinate=38.978,-76.492&name=100%',
  'https://maps.example/?mlat=38.978&mlon=-76.492#map=12/38.9/-76.6',
  'https://maps.example/#map=15/38.978/-76.492',
  'https://maps.example/maps?cp=38.978%7E-76.492&lvl=11',
  'Dropped pin\nmaps.example/?q=38.978,-76.492',
])('reads %j', (text) => {
  expect(parseText(text)).toEqual({ lat: 38.978, lon: -76.492 });
});

it.each(Object.values(PLACES))('reads the formatted coordinates of $city back', (place) => {
  const coordinates = roundCoordinates(place);

  expect(parseText(formatCoordinates(coordinates))).toEqual(coordinates);
});

it.each([
  ['-76.492, 38.978', 'Latitude comes first. Did you mean 38.978, -76.492?'],
  ['-122.33, 47.611', 'Latitude comes first. Did you mean 47.611, -122.33?'],
  ['38.978, 76.492', 'The longitude needs a minus sign or a W. Did you mean 38.978, -76.492?'],
  ['98.978, -76.492', 'Latitude must be from -90 to 90.'],
  ['38.978, -276.492', 'Longitude must be from -180 to 180.'],
  [`38°68'41"N 76°29'31"W`, 'Minutes and seconds must be under 60.'],
  ['48.85, 2.35', 'This spot is outside the US. The weather service has no forecast for it.'],
  ['38 58 41', 'These numbers can be read more than one way. Write them like 38.978, -76.492.'],
])('names the problem with %j', (text, expected) => {
  expect(parseText(text)).toBe(expected);
});

it.each([
  '',
  'Annapolis',
  '38.978',
  '38.978, -76.492, 15',
  '38.978 N 76.492 N',
  '-38.978 N, 76.492 W',
  `38.5°30'N 76.492 W`,
  '1 '.repeat(5000),
])('shows the expected form for unreadable text %#', (text) => {
  expect(parseText(text)).toBe('Enter a latitude and a longitude, like 38.978, -76.492.');
});

it.each([
  'https://short.example/AbC123',
  'geo:0,0?q=Annapolis',
  'https://maps.example/maps/dir/Baltimore/Annapolis/@39.1,-76.6,10z',
])('refuses %s, which holds no single point', (link) => {
  expect(parseText(link)).toMatch(/^This link doesn't hold a spot's coordinates/);
});
