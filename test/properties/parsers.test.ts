import * as fc from 'fast-check';

import { loadGridCell } from '@/api/loadGridCell';
import { loadObservations } from '@/api/loadObservations';
import { createNwsClient } from '@/api/nwsClient';
import { NwsError } from '@/api/NwsError';
import { forecastCacheSchema } from '@/domain/forecast';
import { HOUR_MS } from '@/domain/time';
import { CACHE_RECORD_SCHEMAS } from '@/store/state';
import { deserializeRecord, serializeRecord } from '@/store/storage/recordFormat';

import { PLACES } from '../fakes/FakeZipResolver';
import { buildAlertFeature } from '../fakes/nws/alertBodies';
import { FakeNws } from '../fakes/nws/FakeNws';
import { buildGridBody, buildHourlyBody, CALM_HOUR } from '../fakes/nws/forecastBodies';
import { buildObservationsBody, buildStation, buildStationsBody } from '../fakes/nws/stationBodies';
import { TEST_HOUR_START as NOW } from '../support/builders';

const RUN_OPTIONS = { seed: 20270528, numRuns: 500 };

const PLACE = PLACES.annapolis;
const STATION = buildStation({ windMph: 9, gustMph: 14 });
const HOURS = [NOW, NOW + HOUR_MS].map((time) => ({
  ...CALM_HOUR,
  time,
  visibilityMi: 2,
  waveFt: 1,
  pressureInHg: 30,
  weather: [{ coverage: 'chance', weather: 'thunderstorms' }],
}));
const ALERT = buildAlertFeature({
  event: 'Gale Warning',
  severity: 'Moderate',
  startsAt: NOW,
  vtecKey: 'KLWX.GL.W.0007',
  referenceIds: ['earlier'],
  properties: { effective: '2027-05-28T08:00:00-04:00' },
});

const VERSION = { fetchedAt: NOW, gridUrl: '/grid' };
const gridSchema = forecastCacheSchema
  .pick({ updateTime: true })
  .extend({ hours: forecastCacheSchema.shape.days.element.shape.hours.min(1) });

/** Each `load` runs one parser through the client, and returns its result in the form that is stored. */
const PARSERS = [
  {
    name: 'points',
    validBody: JSON.parse(
      new FakeNws().handleRequest(new URL('https://api.weather.gov/points/38.9,-76.5')).body,
    ),
    schema: CACHE_RECORD_SCHEMAS.cell,
    fetchData: (client) => loadGridCell(client, PLACE, NOW),
  },
  {
    name: 'grid',
    validBody: buildGridBody(HOURS, NOW),
    schema: gridSchema,
    fetchData: (client) => client.fetchGrid(''),
  },
  {
    name: 'hourly',
    validBody: buildHourlyBody(HOURS, NOW),
    schema: gridSchema,
    fetchData: (client) => client.fetchHourly(''),
  },
  {
    name: 'marine grid',
    validBody: buildGridBody(HOURS, NOW),
    schema: CACHE_RECORD_SCHEMAS.marineForecast,
    fetchData: async (client) => ({ ...VERSION, ...(await client.fetchMarineGrid('')) }),
  },
  {
    name: 'alerts',
    validBody: { features: [ALERT] },
    schema: CACHE_RECORD_SCHEMAS.landAlerts,
    fetchData: async (client) => ({ fetchedAt: NOW, query: '', ...(await client.fetchPointAlerts(PLACE)) }),
  },
  {
    name: 'stations',
    validBody: buildStationsBody([STATION], PLACE),
    schema: CACHE_RECORD_SCHEMAS.stations,
    fetchData: async (client) => ({ stations: await client.fetchStations(''), pressureSearch: null }),
  },
  {
    name: 'observations',
    validBody: buildObservationsBody(STATION, NOW),
    schema: CACHE_RECORD_SCHEMAS.observations,
    async fetchData(client) {
      const stations = [{ id: STATION.id, name: STATION.name, coordinates: PLACE }];
      const { pressure, wind } = await loadObservations(
        client,
        PLACE,
        { stations, pressureSearch: null },
        NOW,
      );
      return { fetchedAt: NOW, pressure, wind };
    },
  },
];

// Random JSON almost never has a field's type and nearly its format, so these are tried too.
const BOUNDARY_VALUES = [
  ...[undefined, null, true, '', [], [null], {}],
  ...[0, -1, 1e308, -1e308, Infinity, 5e-324],
  ...['__proto__', 'constructor', 'wmoUnit:degF', '9'.repeat(400) + ' mph', '2027-02-31T00:00:00Z'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'].flatMap((time) => [time, `${time}/P31D`]),
  `2027-05-28T13:00:00Z/P${'9'.repeat(400)}D`,
];

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceField(body: unknown, path: string[], value: unknown) {
  const copy = JSON.parse(JSON.stringify(body));
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

describe.each(PARSERS)('the $name parser', ({ validBody, schema, fetchData }) => {
  const parseBody = (body: unknown) => fetchData(createNwsClient(async () => body));
  // The stored schemas refuse NaN and Infinity.
  const roundTripRecord = (data: unknown) => deserializeRecord(schema, serializeRecord(schema, data));

  async function expectStorableDataOrNwsError(body: unknown) {
    await parseBody(body).then(
      (data) => expect(roundTripRecord(data)).toBeDefined(),
      (error) => expect(error).toBeInstanceOf(NwsError),
    );
  }

  it('accepts the response that the mutations start from', async () => {
    expect(roundTripRecord(await parseBody(validBody))).toBeDefined();
  });

  it('yields storable data or an NwsError for any JSON', () =>
    fc.assert(fc.asyncProperty(fc.jsonValue(), expectStorableDataOrNwsError), RUN_OPTIONS));

  it('yields storable data or an NwsError with any JSON in any one field', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listPaths(validBody)),
        fc.jsonValue({ maxDepth: 2 }),
        (path, value) => expectStorableDataOrNwsError(replaceField(validBody, path, value)),
      ),
      RUN_OPTIONS,
    ));

  it('yields storable data or an NwsError with a boundary value in any one field', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listPaths(validBody)),
        fc.constantFrom(...BOUNDARY_VALUES),
        (path, value) => expectStorableDataOrNwsError(replaceField(validBody, path, value)),
      ),
      RUN_OPTIONS,
    ));
});
