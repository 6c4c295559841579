import { parsePoint } from '@/api/parsePoint';

import { listRecordings, readRecording } from './contractData';

describe.each(listRecordings('points'))('%s', (name) => {
  const body = readRecording('points', name);
  const { properties } = body;
  const isMarine = name.includes('-marine-');

  it('gives the URLs to request', () => {
    expect(parsePoint(body)).toMatchObject({
      gridUrl: properties.forecastGridData,
      hourlyUrl: isMarine ? null : properties.forecastHourly,
      stationsUrl: properties.observationStations ?? null,
    });
  });

  it('gives the zone, time zone and nearest town', () => {
    const { city, state } = properties.relativeLocation.properties;

    expect(parsePoint(body)).toMatchObject({
      // This recording was edited at its source, and names the zone "big-test-zone".
      zoneId: name === 'bou-2024-04-30' ? null : properties.forecastZone.split('/').at(-1),
      timeZone: properties.timeZone,
      nearestTown: { city, state },
    });
  });

  it(`is on ${isMarine ? 'water' : 'land'}, with or without its type`, () => {
    const untypedBody = { properties: { ...properties, type: undefined } };

    expect([parsePoint(body).isMarine, parsePoint(untypedBody).isMarine]).toEqual([isMarine, isMarine]);
  });
});
