import { HOUR_MS } from '@/domain/time';

import { parseGridpoint, parseMarineGridpoint } from './parseGridpoint';

const START = '2027-05-28T12:00:00+00:00';

function buildLayer(value: unknown, uom?: string, validTime = `${START}/PT1H`) {
  return { uom, values: [{ validTime, value }] };
}

const TEMPERATURE = buildLayer(20, 'wmoUnit:degC');

function parseFirstHour(layers: object) {
  return parseGridpoint({ properties: { temperature: TEMPERATURE, ...layers } }).hours[0];
}

function parseIntervals(...validTimes: string[]) {
  const values = validTimes.map((validTime) => ({ validTime, value: 20 }));
  const { hours } = parseGridpoint({ properties: { temperature: { uom: 'wmoUnit:degC', values } } });
  return hours.map(({ time }) => (time - Date.parse(START)) / HOUR_MS);
}

function buildWeatherLayer(...entries: [string | null, string | null][]) {
  return buildLayer(entries.map(([coverage, weather]) => ({ coverage, weather })));
}

describe('intervals', () => {
  it.each([
    ['PT3H', 3],
    ['P2D', 48],
    ['P1DT6H', 30],
    ['PT1H30M', 2],
    ['P31D', 744],
  ])('expands %s to %i hours', (duration, hourCount) => {
    expect(parseIntervals(`${START}/${duration}`)).toHaveLength(hourCount);
  });

  it('keys hours by UTC time', () => {
    expect(parseIntervals('2027-05-28T08:00:00-04:00/PT1H')).toEqual([0]);
  });

  it('sorts hours and leaves a gap empty', () => {
    expect(parseIntervals('2027-05-28T15:00:00Z/PT1H', `${START}/PT2H`)).toEqual([0, 1, 3]);
  });

  it.each(['P31DT1H', 'PT99999999999H', 'PT99999999S'])('refuses %s as over 31 days', (duration) => {
    expect(() => parseIntervals(`${START}/${duration}`)).toThrow('longer than 31 days');
  });

  it.each([START, `${START}/P1Y`, '2027-13-45T12:00:00Z/PT1H', '2027-05-28T12:00:00/PT1H'])(
    'refuses the validTime %s',
    (validTime) => {
      expect(() => parseIntervals(validTime)).toThrow(`Invalid validTime "${validTime}"`);
    },
  );

  it('refuses a layer of many long, overlapping intervals', () => {
    expect(() => parseIntervals(...Array(20).fill(`${START}/P31D`))).toThrow('more than 10000 hours');
  });

  it('refuses a grid with no hours', () => {
    expect(() => parseIntervals()).toThrow('no forecast hours');
  });
});

describe('values', () => {
  it.each([
    ['temperature', 21.3, 'wmoUnit:degC', { tempF: 70 }],
    ['temperature', -17.9, 'unit:degC', { tempF: 0 }],
    ['windSpeed', 24.076, 'wmoUnit:km_h-1', { windMph: 15 }],
    ['windGust', 10, 'unit:m_s-1', { gustMph: 22 }],
    ['windDirection', 270, 'wmoUnit:degree_(angle)', { windDirDeg: 270 }],
    ['visibility', 402.336, 'wmoUnit:m', { visibilityMi: 0.25 }],
    ['probabilityOfThunder', 19.5, undefined, { stormPct: 20 }],
    ['pressure', 29.92, undefined, { pressureMb: 1013.21 }],
  ])('converts a %s of %d %s to %j', (name, value, uom, expected) => {
    expect(parseFirstHour({ [name]: buildLayer(value, uom) })).toMatchObject(expected);
  });

  it.each([
    ['an unknown unit', buildLayer(10, 'wmoUnit:Beaufort')],
    ['the unit of another quantity', buildLayer(10, 'wmoUnit:degC')],
    ['a unit named like an object property', buildLayer(10, 'constructor')],
    ['no unit', buildLayer(10)],
    ['a sentinel value', buildLayer(-9999, 'wmoUnit:km_h-1')],
    ['a null value', buildLayer(null, 'wmoUnit:km_h-1')],
    ['no values', {}],
  ])('leaves wind with %s missing', (_, windSpeed) => {
    expect(parseFirstHour({ windSpeed }).windMph).toBeNull();
  });

  it('names the field of a value that is not a number', () => {
    expect(() => parseFirstHour({ windSpeed: buildLayer('calm') })).toThrow(
      'properties.windSpeed.values.0.value',
    );
  });

  it('derives feels-like from the rounded values', () => {
    const layers = {
      temperature: buildLayer(10.2, 'wmoUnit:degC'),
      windSpeed: buildLayer(16, 'wmoUnit:km_h-1'),
    };

    expect(parseFirstHour(layers)).toMatchObject({ tempF: 50, feelsLikeF: 46, feelsKind: 'windChill' });
  });

  it.each([
    [START, Date.parse(START)],
    [undefined, null],
    ['yesterday', null],
  ])('reads the updateTime %s as %s', (updateTime, expected) => {
    expect(parseGridpoint({ properties: { updateTime, temperature: TEMPERATURE } }).updateTime).toBe(
      expected,
    );
  });
});

describe('storm chance', () => {
  const weather = buildWeatherLayer(['likely', 'rain_showers'], ['chance', 'thunderstorms']);

  it('is the wording, quoted, when that is larger', () => {
    expect(parseFirstHour({ weather, probabilityOfThunder: buildLayer(39) })).toMatchObject({
      stormPct: 40,
      stormWording: 'Chance of thunderstorms',
    });
  });

  it('is the number, unquoted, when that is as large', () => {
    expect(parseFirstHour({ weather, probabilityOfThunder: buildLayer(40) })).toMatchObject({
      stormPct: 40,
      stormWording: null,
    });
  });

  it('is 0 in fair weather with no number', () => {
    expect(parseFirstHour({ weather: buildWeatherLayer([null, null]) }).stormPct).toBe(0);
  });

  it('is missing when neither layer covers the hour', () => {
    expect(parseFirstHour({}).stormPct).toBeNull();
  });
});

describe('conditions', () => {
  const skyCover = buildLayer(60, 'wmoUnit:percent');

  it('come from the weather', () => {
    expect(parseFirstHour({ skyCover, weather: buildWeatherLayer(['patchy', 'fog']) })).toMatchObject({
      conditions: 'Patchy fog',
      hasFog: true,
    });
  });

  it('come from the sky cover in fair weather', () => {
    expect(parseFirstHour({ skyCover, weather: buildWeatherLayer([null, null]) }).conditions).toBe(
      'Mostly cloudy',
    );
  });
});

it('reads wind, gust and waves from a marine cell', () => {
  const properties = {
    windSpeed: buildLayer(27.78, 'wmoUnit:km_h-1'),
    waveHeight: buildLayer(0.6096, 'wmoUnit:m'),
  };

  expect(parseMarineGridpoint({ properties }).hours).toEqual([
    { time: Date.parse(START), windMph: 17, gustMph: null, waveFt: 2 },
  ]);
});
