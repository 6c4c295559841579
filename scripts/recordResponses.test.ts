import { readdirSync } from 'node:fs';
import path from 'node:path';

import { loadGridCell } from '@/api/loadGridCell';
import { createNwsClient } from '@/api/nwsClient';
import { createNwsTransport } from '@/api/nwsTransport';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { createAxiosAdapter } from '@test/fakes/nws/axiosAdapter';
import { FakeNws } from '@test/fakes/nws/FakeNws';
import { type NwsServer, startNwsServer } from '@test/fakes/nws/httpServer';
import { buildProblemResponse } from '@test/fakes/nws/protocol';
import { createRecordingHandler } from '@test/fakes/nws/recordings';
import { runScript, setUpTemporaryDirectory } from '@test/support/runScript';

const getDirectory = setUpTemporaryDirectory();
let nws: FakeNws;
let server: NwsServer;

beforeEach(async () => {
  nws = new FakeNws();
  server = await startNwsServer(nws.handleRequest);
});

afterEach(() => server.stop());

function runRecord(...zips: string[]) {
  return runScript('record', [...zips, '--origin', server.origin, '--output', '.'], getDirectory());
}

it('saves every kind of response in a directory named after the ZIP and the date', async () => {
  const { exitCode, stdout } = await runRecord('80302');

  const [stem] = readdirSync(getDirectory());
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/^Recorded Boulder, CO in .*80302-\d{4}-\d\d-\d\d\n$/);
  expect(readdirSync(path.join(getDirectory(), stem))).toEqual([
    'alerts',
    'gridpoints',
    'hourly',
    'manifest.json',
    'observations',
    'points',
    'stations',
  ]);
});

it('saves URLs that a replay on another origin can follow', async () => {
  await runRecord('80302');
  const [stem] = readdirSync(getDirectory());
  const adapter = createAxiosAdapter(
    createRecordingHandler({ directory: path.join(getDirectory(), stem), stem }),
  );
  const client = createNwsClient(createNwsTransport({ userAgent: null, adapter }));

  const { gridUrl } = await loadGridCell(client, PLACES.boulder, Date.now());

  expect((await client.fetchGrid(gridUrl)).hours[0].windMph).toBe(5);
});

it('names the app and a contact in its User-Agent', async () => {
  await runRecord('80302');

  expect(server.requests[0].headers['user-agent']).toMatch(/^Skeg-recorder\/[\d.]+ \(.+@.+\)$/);
});

it.each([
  [['12ab'], '"12ab" is not a ZIP code'],
  [['00000'], 'ZIP not found: 00000'],
  [[], 'Usage: npm run record'],
])('fails before any request for the arguments %j', async (zips, message) => {
  expect(await runRecord(...zips)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
  expect(server.requests).toEqual([]);
});

it('asks for a network when there is no connection', async () => {
  nws.failWith('dropped');

  expect(await runRecord('80302')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Nothing was recorded. Check the network connection.'),
  });
});

it('writes nothing when a later request fails', async () => {
  nws.failWith(buildProblemResponse(400), ['landAlerts']);

  expect(await runRecord('80302')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Status 400'),
  });
  expect(readdirSync(getDirectory())).toEqual([]);
});
