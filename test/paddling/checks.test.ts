import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { TICK_INTERVAL_MS } from '@/store/actions/lifecycleActions';

import type { FakeServices } from '../fakes/fakeServices';
import type { Endpoint } from '../fakes/nws/protocol';
import {
  AVOID_WIND,
  checkWithAlerts,
  listDeliveredTitles,
  parseClockTime,
  runTicks,
  setClock,
  setWeather,
  startPaddling,
} from '../support/paddling';
import { buildTornadoWarning } from '../support/sampleAlerts';
import { advanceUntilSettled, TEST_NOW } from '../support/testEnvironment';

function countRequests({ nws }: FakeServices, endpoint: Endpoint) {
  return nws.requests.filter((request) => request.endpoint === endpoint).length;
}

it.each([
  ['grid', 10],
  ['landAlerts', 2],
] as const)('requests %s every %i minutes in the foreground', async (endpoint, intervalMin) => {
  const { services, store } = await startPaddling({ isForeground: true });

  await runTicks(store, 2 * intervalMin * MINUTE_MS - SECOND_MS);
  expect(countRequests(services, endpoint)).toBe(1);

  await runTicks(store, TICK_INTERVAL_MS);
  expect(countRequests(services, endpoint)).toBe(2);
});

it('notifies a new alert within 2 minutes', async () => {
  const { services, store } = await startPaddling({ isForeground: true });
  services.nws.landAlerts = [buildTornadoWarning()];

  await runTicks(store, 2 * MINUTE_MS);

  expect(listDeliveredTitles(services)).toEqual(['Tornado Warning']);
});

it('does not count a request for alerts alone as a check', async () => {
  const { store } = await startPaddling({ isForeground: true });

  await runTicks(store, 4 * MINUTE_MS);

  expect(store.getState().session?.lastCheckAt).toBe(TEST_NOW);
});

it('retries a failed check after 2 minutes, and no sooner', async () => {
  const { services, store } = await startPaddling({ isForeground: true });
  services.nws.failWith('dropped', ['grid']);
  await runTicks(store, 11 * MINUTE_MS);
  services.nws.clearFailures();

  await runTicks(store, MINUTE_MS);

  expect(store.getState().session?.lastCheckAt).toBe(parseClockTime('09:53'));
});

it('checks at once on return to the foreground, although the cache is fresh', async () => {
  const { services, store } = await startPaddling();

  await advanceUntilSettled(store.actions.handleForeground());

  expect(countRequests(services, 'grid')).toBe(1);
});

it('checks at once after the clock is set back', async () => {
  const { services, store } = await startPaddling({ isForeground: true });
  setClock('09:10');

  await runTicks(store, TICK_INTERVAL_MS);

  expect(countRequests(services, 'grid')).toBe(1);
});

it('ends the session at the first tick after its time is up', async () => {
  const { store } = await startPaddling({ isForeground: true });
  setClock('12:40');

  await runTicks(store, MINUTE_MS);

  expect(store.getState().session?.state).toBe('ended');
});

it('plans after a pull', async () => {
  const { services, store } = await startPaddling();
  setWeather(services, { 10: AVOID_WIND });

  await advanceUntilSettled(store.actions.refreshActiveLocation());

  expect(listDeliveredTitles(services)).toEqual(['Avoid from 10 AM']);
});

it('notifies an alert when the forecast fails', async () => {
  const app = await startPaddling();
  app.services.nws.failWith('dropped', ['grid', 'hourly']);

  await checkWithAlerts(app, buildTornadoWarning());

  expect(listDeliveredTitles(app.services)).toEqual(['Tornado Warning']);
});

it('shares one request and one notification between a foreground and a background check', async () => {
  const { services, store } = await startPaddling();
  services.nws.intercept = (_, response) => ({ ...response, delayMs: 500 });
  setWeather(services, { 10: AVOID_WIND });

  await advanceUntilSettled(Promise.all([store.actions.handleForeground(), store.actions.checkConditions()]));

  expect(countRequests(services, 'grid')).toBe(1);
  expect(listDeliveredTitles(services)).toEqual(['Avoid from 10 AM']);
});
