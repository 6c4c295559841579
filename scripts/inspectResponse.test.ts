import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildAlertFeature } from '@test/fakes/nws/alertBodies';
import { buildGridBody, CALM_HOUR } from '@test/fakes/nws/forecastBodies';
import { buildProblemResponse } from '@test/fakes/nws/protocol';
import { runScript, setUpTemporaryDirectory } from '@test/support/runScript';

const TIME = Date.parse('2027-05-28T13:00:00Z');
const GRID_TEXT = JSON.stringify(
  buildGridBody([{ ...CALM_HOUR, time: TIME, windMph: 16, gustMph: null }], TIME),
);
const ALERT = buildAlertFeature({ id: 'a1', event: 'Gale Warning', severity: 'Moderate', startsAt: TIME });

const getDirectory = setUpTemporaryDirectory();

function runInspect(kind: string, text: string, ...options: string[]) {
  writeFileSync(path.join(getDirectory(), 'response.json'), text);
  return runScript('inspect', [kind, 'response.json', ...options], getDirectory());
}

describe('forecast', () => {
  it.each([
    ['a saved response', GRID_TEXT],
    ['one with a byte order mark', `\uFEFF${GRID_TEXT}`],
  ])('prints every hour of %s with its rating', async (_, text) => {
    const { stdout } = await runInspect('forecast', text);

    expect(JSON.parse(stdout)).toEqual([
      {
        time: '2027-05-28T13:00:00.000Z',
        tempF: 72,
        humidity: 50,
        windMph: 16,
        gustMph: null,
        stormPct: 0,
        feelsLikeF: 72,
        feelsKind: 'air',
        rating: 'Avoid',
        isIncomplete: true,
      },
    ]);
  });

  it.each([
    ['truncated JSON', GRID_TEXT.slice(0, 100), 'response.json is not UTF-8 JSON'],
    ['an error response', buildProblemResponse(500).body, 'Invalid gridpoint response at "properties"'],
    ['another kind of response', '{"properties":{"periods":[]}}', 'has no forecast hours'],
  ])('fails clearly on %s', async (_, text, message) => {
    expect(await runInspect('forecast', text)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });

  it('names a file that does not exist', async () => {
    expect(await runScript('inspect', ['forecast', 'absent.json'], getDirectory())).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/no such file.*absent\.json/),
    });
  });
});

describe('alerts', () => {
  const inspectFeed = (features: unknown[], now = '2027-05-28T14:00Z') =>
    runInspect('alerts', JSON.stringify({ features }), '--now', now);

  it('prints the alerts that are active at --now', async () => {
    const { stdout } = await inspectFeed([ALERT]);

    expect(JSON.parse(stdout)).toMatchObject([
      { id: 'a1', endsAt: '2027-05-28T19:00:00.000Z', ratingEffect: 'Avoid' },
    ]);
  });

  it('warns of an unreadable message', async () => {
    expect(await inspectFeed([ALERT, {}])).toMatchObject({
      exitCode: 0,
      stderr: expect.stringContaining('may be incomplete'),
    });
  });

  it('refuses a --now with no offset', async () => {
    expect(await inspectFeed([ALERT], '2027-05-28T14:00')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('is not an ISO time with an offset'),
    });
  });
});

it('prints its usage for an unknown kind', async () => {
  expect(await runInspect('tides', GRID_TEXT)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
