import { createNwsClient } from '@/api/nwsClient';
import { createNwsTransport } from '@/api/nwsTransport';

import { listRecordings, readRecording } from './contractData';
import { createAxiosAdapter } from '../fakes/nws/axiosAdapter';
import { buildJsonResponse } from '../fakes/nws/protocol';

const POINT = { lat: 48.85, lon: 2.35 };
const CELL_PATH = '/gridpoints/BOX/70,82';

const fetchPoint = (client) => client.fetchPoint(POINT);
const fetchAlerts = (client) => client.fetchPointAlerts(POINT);
const fetchGrid = (client) => client.fetchGrid(CELL_PATH);
const fetchHourly = (client) => client.fetchHourly(`${CELL_PATH}/forecast/hourly`);

// The recording, the call that gets it, the outcome, and the number of requests. The 301 was recorded without its Location.
const CASES = [
  ['301-adjust-point-precision', fetchPoint, 'unavailable', 1],
  ['400-alerts-point-out-of-bounds', fetchAlerts, 'outsideCoverage', 1],
  ['400-points-invalid-coordinate', fetchPoint, 'unavailable', 1],
  ['404-invalid-point-inside-us', fetchPoint, null, 1],
  ['404-marine-forecast-not-supported', fetchHourly, 'unavailable', 1],
  ['404-points-outside-us', fetchPoint, null, 1],
  ['500-unexpected-problem', fetchGrid, 'unavailable', 2],
  ['503-forecast-grid-expired', fetchHourly, 'unavailable', 2],
  ['503-forecast-missing-data', fetchHourly, 'unavailable', 2],
];

it('has a case for every recorded error', () => {
  expect(CASES.map(([name]) => name)).toEqual(listRecordings('errors'));
});

it.each(CASES)('handles %s', async (name, request, expectedOutcome, requestCount) => {
  const body = readRecording('errors', name);
  const handleRequest = jest.fn(() => buildJsonResponse(body, body.status));
  const adapter = createAxiosAdapter(handleRequest);
  const client = createNwsClient(createNwsTransport({ userAgent: null, adapter, retryDelayMs: 0 }));

  expect(await request(client).catch((error) => error.kind)).toBe(expectedOutcome);
  expect(handleRequest).toHaveBeenCalledTimes(requestCount);
});
