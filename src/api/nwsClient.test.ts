import { createNwsClient } from './nwsClient';
import { NwsError } from './NwsError';

const POINT = { lat: 38.989812, lon: -76.55 };

function createFailingClient(status: number, message = 'Simulated problem') {
  return createNwsClient(() => Promise.reject(new NwsError('unavailable', message, status)));
}

it.each([
  ['fetchPoint', [POINT], '/points/38.9898,-76.55'],
  ['fetchPointAlerts', [POINT], '/alerts/active?point=38.9898,-76.55&status=actual'],
  ['fetchMarineAlerts', [['ANZ531', 'ANZ532']], '/alerts/active?zone=ANZ531,ANZ532&status=actual'],
  ['fetchStations', ['/gridpoints/LWX/1,2/stations'], '/gridpoints/LWX/1,2/stations?limit=5'],
  [
    'fetchObservations',
    ['KNAK', Date.parse('2027-05-28T09:11:00.250Z')],
    '/stations/KNAK/observations?start=2027-05-28T09:11:00Z',
  ],
])('%s with %j requests %s', async (method, parameters, expectedPath) => {
  const requestJson = jest.fn(async () => ({ features: [], properties: { forecastGridData: null } }));

  await createNwsClient(requestJson)[method](...parameters);

  expect(requestJson.mock.calls).toEqual([[expectedPath]]);
});

it('resolves null for a point that gets a 404', async () => {
  expect(await createFailingClient(404).fetchPoint(POINT)).toBeNull();
});

it.each([
  [404, 'Not Found', 'outsideCoverage'],
  [400, 'Parameter "point" is invalid: out of bounds', 'outsideCoverage'],
  [400, 'Query parameter "status" is not recognized', 'unavailable'],
])('rejects point alerts that get a %i "%s" as %s', async (status, message, kind) => {
  await expect(createFailingClient(status, message).fetchPointAlerts(POINT)).rejects.toMatchObject({ kind });
});

it('does not read a 404 from a forecast URL as outside coverage', async () => {
  await expect(createFailingClient(404).fetchGrid('/grid')).rejects.toMatchObject({ kind: 'unavailable' });
});
