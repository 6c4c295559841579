import { parseHourly } from '@/api/parseHourly';

import { listRecordings, readRecording } from './contractData';

function getExpectedTempF({ temperature, temperatureUnit }) {
  return temperatureUnit === 'F' ? temperature : Math.round((temperature.value ?? temperature) * 1.8 + 32);
}

function getExpectedWindMph({ windSpeed }) {
  if (typeof windSpeed !== 'string') return Math.round(windSpeed.value / 1.609344);
  const [speed, unit] = windSpeed.split(' ').slice(-2);
  return Math.round(unit === 'mph' ? Number(speed) : speed / 1.609344);
}

describe.each(listRecordings('hourly'))('%s', (name) => {
  const body = readRecording('hourly', name);
  const { periods } = body.properties;

  it('gives the time, temperature, humidity, wind and text of every period', () => {
    const hours = parseHourly(body).hours.map((hour) => ({
      ...hour,
      conditions: hour.conditions?.toLowerCase(),
    }));

    expect(hours).toMatchObject(
      periods.map((period) => ({
        time: Date.parse(period.startTime),
        tempF: getExpectedTempF(period),
        humidity: period.relativeHumidity?.value ?? null,
        windMph: getExpectedWindMph(period),
        conditions: period.shortForecast.toLowerCase(),
      })),
    );
  });

  it('gives a wind direction wherever the period has one', () => {
    expect(parseHourly(body).hours.map(({ windDirDeg }) => windDirDeg !== null)).toEqual(
      periods.map(({ windDirection }) => Boolean(windDirection)),
    );
  });
});

it('gives each recorded thunderstorm wording its chance, and no other wording any', () => {
  const hours = listRecordings('hourly').flatMap((name) => parseHourly(readRecording('hourly', name)).hours);
  const stormHours = hours.filter(
    ({ conditions, stormPct }) => stormPct !== null || /storm/i.test(conditions),
  );

  expect(Object.fromEntries(stormHours.map(({ conditions, stormPct }) => [conditions, stormPct]))).toEqual({
    'Slight chance t-storms': 20,
    'Slight chance showers and thunderstorms': 20,
    'Chance showers and thunderstorms': 40,
    'Scattered showers and thunderstorms': 40,
    'Showers and thunderstorms likely': 70,
    'Occasional showers and thunderstorms': 90,
    'Showers and thunderstorms': 90,
  });
});
