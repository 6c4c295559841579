import { parseObservations, parseStations } from './parseObservations';

describe('parseStations', () => {
  const buildFeature = (name?: string) => ({
    geometry: { coordinates: [-76.4, 38.9] },
    properties: { stationIdentifier: 'KNAK', name },
  });

  it('reads longitude first, and falls back to the id for a name', () => {
    expect(parseStations({ features: [buildFeature()] })).toEqual([
      { id: 'KNAK', name: 'KNAK', coordinates: { lat: 38.9, lon: -76.4 } },
    ]);
  });

  it.each([
    ['Easton, Easton Municipal Airport', 'Easton Municipal Airport'],
    ['Annapolis, Naval Academy', 'Annapolis, Naval Academy'],
  ])('names "%s" as "%s"', (name, expected) => {
    expect(parseStations({ features: [buildFeature(name)] })[0].name).toBe(expected);
  });

  it('keeps the first five readable stations', () => {
    expect(parseStations({ features: [{}, ...Array(9).fill(buildFeature())] })).toHaveLength(5);
  });
});

describe('parseObservations', () => {
  const buildFeature = (fields = {}, time = '12:00') => ({
    properties: { timestamp: `2027-05-28T${time}:00+00:00`, ...fields },
  });

  it('converts pressure, wind and gust', () => {
    const feature = buildFeature({
      barometricPressure: { unitCode: 'wmoUnit:Pa', value: 101_325 },
      windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 24.1 },
      windGust: { unitCode: 'wmoUnit:km_h-1', value: null },
    });

    expect(parseObservations({ features: [feature] })).toEqual([
      { time: Date.parse('2027-05-28T12:00Z'), pressureMb: 1013.25, windMph: 15, gustMph: null },
    ]);
  });

  it('never reads sea-level pressure', () => {
    const feature = buildFeature({ seaLevelPressure: { unitCode: 'wmoUnit:Pa', value: 101_325 } });

    expect(parseObservations({ features: [feature] })[0].pressureMb).toBeNull();
  });

  it('sorts the readable rows newest first', () => {
    const readings = parseObservations({
      features: [buildFeature({}, '10:00'), null, buildFeature({}, '11:00')],
    });

    expect(readings.map(({ time }) => new Date(time).getUTCHours())).toEqual([11, 10]);
  });

  it('accepts a single observation', () => {
    expect(parseObservations(buildFeature())).toHaveLength(1);
  });
});
