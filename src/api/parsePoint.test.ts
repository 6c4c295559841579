import { parsePoint } from './parsePoint';

function parseProperties(properties: object) {
  return parsePoint({ properties: { forecastGridData: '/grid', forecastHourly: '/hourly', ...properties } });
}

it.each([
  ['land', 'MDZ014', false],
  ['marine', 'MDZ014', true],
  [undefined, 'ANZ532', true],
  [undefined, 'LMZ741', true],
  [undefined, 'LAZ040', false],
])('reads type %s in zone %s as isMarine %s', (type, zoneId, isMarine) => {
  const forecastZone = `https://api.weather.gov/zones/forecast/${zoneId}`;

  expect(parseProperties({ type, forecastZone })).toMatchObject({ zoneId, isMarine });
});

it('drops the hourly URL on water', () => {
  expect(parseProperties({ type: 'marine' }).hourlyUrl).toBeNull();
});

it('drops a time zone that the phone does not know', () => {
  expect(parseProperties({ timeZone: 'Mars/Olympus_Mons' }).timeZone).toBeNull();
});

it('accepts a null grid URL, as far offshore', () => {
  expect(parseProperties({ forecastGridData: null }).gridUrl).toBeNull();
});

it('refuses an absent grid URL', () => {
  expect(() => parsePoint({ properties: {} })).toThrow('properties.forecastGridData');
});
