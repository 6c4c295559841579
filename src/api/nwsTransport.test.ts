import { createAxiosAdapter } from '@test/fakes/nws/axiosAdapter';
import { type NwsServer, startNwsServer } from '@test/fakes/nws/httpServer';
import { buildJsonResponse, buildProblemResponse, type NwsResponse } from '@test/fakes/nws/protocol';

import { createNwsTransport, type NwsTransportOptions } from './nwsTransport';

const BODY = { features: [] };
const SUCCESS = buildJsonResponse(BODY);

describe('over HTTP', () => {
  let server: NwsServer;
  let replies: NwsResponse[];

  beforeEach(async () => {
    replies = [];
    server = await startNwsServer(() => replies.shift() ?? SUCCESS);
  });

  afterEach(() => server.stop());

  function sendRequest(pathOrUrl = '/alerts/active', options: Partial<NwsTransportOptions> = {}) {
    const defaults = { userAgent: 'Skeg/1.2.3 (help@skeg.example)', origin: server.origin, retryDelayMs: 0 };
    return createNwsTransport({ ...defaults, ...options })(pathOrUrl);
  }

  it('resolves with the parsed body', async () => {
    expect(await sendRequest()).toEqual(BODY);
  });

  it('sends the User-Agent', async () => {
    await sendRequest();

    expect(server.requests[0].headers['user-agent']).toBe('Skeg/1.2.3 (help@skeg.example)');
  });

  it('leaves the User-Agent to the platform when userAgent is null', async () => {
    await sendRequest('/alerts/active', { userAgent: null });

    expect(server.requests[0].headers['user-agent']).toMatch(/^axios\//);
  });

  it("bypasses the phone's HTTP cache", async () => {
    await sendRequest();

    expect(server.requests[0].headers['cache-control']).toBe('no-cache');
  });

  it('asks for GeoJSON', async () => {
    await sendRequest();

    expect(server.requests[0].headers.accept).toBe('application/geo+json');
  });

  it.each([403, 429, 500, 503])('succeeds on the retry after status %i', async (status) => {
    replies = [buildProblemResponse(status)];

    expect(await sendRequest()).toEqual(BODY);
  });

  it('succeeds on the retry after a dropped connection', async () => {
    replies = ['dropped'];

    expect(await sendRequest()).toEqual(BODY);
  });

  it('retries only once', async () => {
    replies = [buildProblemResponse(503), buildProblemResponse(500)];

    await expect(sendRequest()).rejects.toMatchObject({ kind: 'unavailable', status: 500 });
    expect(server.requests).toHaveLength(2);
  });

  it.each([400, 404])('does not retry status %i', async (status) => {
    replies = [buildProblemResponse(status)];

    await expect(sendRequest()).rejects.toMatchObject({ kind: 'unavailable', status });
    expect(server.requests).toHaveLength(1);
  });

  it('rejects as offline when the server never answers', async () => {
    replies = ['timeout', 'timeout'];

    await expect(sendRequest('/alerts/active', { timeoutMs: 50 })).rejects.toMatchObject({
      kind: 'offline',
      message: expect.stringContaining('timeout of 50ms'),
    });
  });

  it('follows a 301 with the same headers', async () => {
    replies = [{ ...buildProblemResponse(301), headers: { location: '/points/38.9898,-76.5501' } }];

    await sendRequest('/points/38.98981,-76.55011');

    expect(server.requests[1]).toEqual({ ...server.requests[0], path: '/points/38.9898,-76.5501' });
  });

  it('follows a full URL on its own origin', async () => {
    expect(await sendRequest(`${server.origin}/gridpoints/LWX/1,2`)).toEqual(BODY);
  });

  it('sends nothing to a URL on another origin', async () => {
    const otherServer = await startNwsServer(() => SUCCESS);

    const error = await sendRequest(`${otherServer.origin}/gridpoints/LWX/1,2`).catch((reason) => reason);
    await otherServer.stop();

    expect(error).toMatchObject({ kind: 'unreadable', message: expect.stringContaining('is not on') });
    expect(otherServer.requests).toEqual([]);
  });

  it('accepts a body of exactly 5 MB', async () => {
    replies = [{ status: 200, body: '{}'.padEnd(5_000_000) }];

    expect(await sendRequest()).toEqual({});
  });

  it('refuses a body over 5 MB, although it is valid JSON', async () => {
    replies = [{ status: 200, body: '{}'.padEnd(5_000_001) }];

    await expect(sendRequest()).rejects.toMatchObject({
      kind: 'unreadable',
      message: expect.stringContaining('over 5 MB'),
    });
  });

  it.each([
    ['HTML', '<html>Sign in to Marina Wi-Fi</html>'],
    ['truncated JSON', '{"features":['],
    ['an empty body', ''],
  ])('rejects %s as unreadable', async (_, body) => {
    replies = [{ status: 200, body }];

    await expect(sendRequest()).rejects.toMatchObject({ kind: 'unreadable' });
  });
});

describe('with default options, on fake timers and no socket', () => {
  beforeEach(() => void jest.useFakeTimers({ now: 0 }));
  afterEach(() => void jest.useRealTimers());

  async function runRequest(reply: NwsResponse, url = '/alerts/active') {
    const sentAtMs: number[] = [];
    const adapter = createAxiosAdapter(() => {
      sentAtMs.push(Date.now());
      return reply;
    });
    const result = createNwsTransport({ userAgent: 'Skeg/test', adapter })(url).catch(() => Date.now());
    await jest.runAllTimersAsync();
    return { sentAtMs, failedAtMs: await result };
  }

  it('waits a second before the retry', async () => {
    const { sentAtMs } = await runRequest(buildProblemResponse(403));

    expect(sentAtMs).toEqual([0, 1000]);
  });

  it('gives the request and its retry 10 seconds each', async () => {
    expect(await runRequest('timeout')).toEqual({ sentAtMs: [0, 11_000], failedAtMs: 21_000 });
  });

  it('refuses a host that only starts with the NWS host', async () => {
    const { sentAtMs } = await runRequest(SUCCESS, 'https://api.weather.gov.example/gridpoints/LWX/1,2');

    expect(sentAtMs).toEqual([]);
  });
});
