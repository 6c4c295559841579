import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildStation } from '@test/fakes/nws/stationBodies';
import { seedGpsLocation } from '@test/fakes/scenarios/locationScenarios';
import { configureShore } from '@test/faults/shoreEnvironment';
import {
  addLaunchAndWait,
  refreshAfter,
  restartStore,
  runToIdle,
  selectActive,
  takeRequestedEndpoints,
} from '@test/support/storeTools';
import { createTestEnvironment, createTestStore, skipTime } from '@test/support/testEnvironment';

import { selectRatedForecast } from '../selectors/forecast';
import { selectCache } from '../selectors/locations';

const ROUND_TRIP_MS = 1000;
const ROUTINE_ENDPOINTS = ['grid', 'hourly', 'landAlerts', 'observations'];

/** Makes every response take one round trip, and counts them from `start` until a new forecast is stored. */
async function countRoundTrips({ services, store }, start: () => Promise<unknown>) {
  services.nws.intercept = (_, response) => ({ ...response, delayMs: ROUND_TRIP_MS });
  const startedAt = Date.now();
  await runToIdle(start());
  return (selectActive(store, selectCache).forecast.fetchedAt - startedAt) / ROUND_TRIP_MS;
}

describe('sequential round trips before the first rating', () => {
  it('are 0 on reopen', async () => {
    const services = await createTestEnvironment({ configure: configureShore });
    skipTime(45 * MINUTE_MS);

    const store = await restartStore(services);

    expect(selectActive(store, selectRatedForecast).hasForecast).toBe(true);
    expect(services.nws.requests).toEqual([]);
  });

  it('are 1 on refresh', async () => {
    const environment = await createTestStore({ configure: configureShore });

    expect(await countRoundTrips(environment, environment.store.actions.refreshActiveLocation)).toBe(1);
  });

  it('are 1 on the refresh that also confirms the cell', async () => {
    const environment = await createTestStore({ configure: configureShore });
    skipTime(DAY_MS + 1);

    expect(await countRoundTrips(environment, environment.store.actions.handleForeground)).toBe(1);
  });

  it('are 2 for a new ZIP', async () => {
    const environment = await createTestStore({ configure: configureShore, seed: null });

    expect(
      await countRoundTrips(environment, () => environment.store.actions.addLaunch(PLACES.annapolis)),
    ).toBe(2);
  });

  it('are 2 for a new GPS position', async () => {
    const environment = await createTestStore({ configure: configureShore, seed: null });

    expect(await countRoundTrips(environment, environment.store.actions.activateCurrentPosition)).toBe(2);
  });
});

describe('a routine refresh', () => {
  it('makes 4 requests inland', async () => {
    const { services, store } = await createTestStore();

    await refreshAfter(store);

    expect(takeRequestedEndpoints(services.nws)).toEqual(ROUTINE_ENDPOINTS);
  });

  it('adds one request each for a marine zone, a marine cell and a second station', async () => {
    const { services, store } = await createTestStore({
      configure(fakes) {
        configureShore(fakes);
        fakes.nws.stations = [
          buildStation({ id: 'K1', distanceMi: 1, pressureMb: null }),
          buildStation({ id: 'K2', distanceMi: 2, pressureMb: null, windMph: 9 }),
          buildStation({ id: 'K3', distanceMi: 3 }),
        ];
      },
    });

    await refreshAfter(store);

    expect(takeRequestedEndpoints(services.nws)).toEqual(
      [...ROUTINE_ENDPOINTS, 'marineAlerts', 'marineGrid', 'observations'].sort(),
    );
  });

  it.each([
    [5, []],
    [6, ['landAlerts']],
    [30, ['landAlerts']],
    [31, ROUTINE_ENDPOINTS],
  ])('after %i minutes requests %j', async (ageMin, expectedEndpoints) => {
    const { services, store } = await createTestStore();

    await refreshAfter(store, ageMin * MINUTE_MS);

    expect(takeRequestedEndpoints(services.nws)).toEqual(expectedEndpoints);
  });

  it('bypasses the cache ages on a pull', async () => {
    const { services, store } = await createTestStore();

    await runToIdle(store.actions.refreshActiveLocation());

    expect(takeRequestedEndpoints(services.nws)).toEqual(ROUTINE_ENDPOINTS);
  });

  it('retries a source that failed, although its cache is fresh', async () => {
    const { services, store } = await createTestStore();
    services.nws.failWith('dropped', ['landAlerts']);
    await runToIdle(store.actions.refreshActiveLocation());
    services.nws.clearFailures();
    takeRequestedEndpoints(services.nws);

    await refreshAfter(store, MINUTE_MS);

    expect(takeRequestedEndpoints(services.nws)).toEqual(['landAlerts']);
  });

  it('requests the two feeds alone in an alert check, however old the rest is', async () => {
    const { services, store } = await createTestStore({ configure: configureShore });
    skipTime(100 * DAY_MS);

    await runToIdle(store.actions.refreshAllLocations('alerts'));

    expect(takeRequestedEndpoints(services.nws)).toEqual(['landAlerts', 'marineAlerts']);
  });

  it('does not wait more than 2 seconds for a station', async () => {
    const { services, store } = await createTestStore();
    services.nws.failWith('timeout', ['observations']);
    const onRefreshed = jest.fn();

    void store.actions.refreshActiveLocation().then(onRefreshed);
    await jest.advanceTimersByTimeAsync(2000);

    expect(onRefreshed).toHaveBeenCalled();
  });
});

describe('concurrent triggers', () => {
  it('share one refresh', async () => {
    const { services, store } = await createTestStore();
    const { handleForeground, handleTick, refreshActiveLocation, refreshAllLocations } = store.actions;
    skipTime(31 * MINUTE_MS);

    await runToIdle(
      Promise.all([handleTick(), handleForeground(), refreshActiveLocation(), refreshAllLocations('all')]),
    );

    expect(takeRequestedEndpoints(services.nws)).toEqual(ROUTINE_ENDPOINTS);
  });

  it('share one first load', async () => {
    const single = await createTestStore({ configure: configureShore, seed: null });
    await addLaunchAndWait(single.store);
    const { services, store } = await createTestStore({ configure: configureShore, seed: null });

    await runToIdle(
      Promise.all([store.actions.addLaunch(PLACES.annapolis), store.actions.refreshActiveLocation()]),
    );

    expect(takeRequestedEndpoints(services.nws)).toEqual(takeRequestedEndpoints(single.services.nws));
  });
});

it.each([
  ['a ZIP', undefined],
  ['an unmoved GPS position', seedGpsLocation],
])('looks up no ZIP on reopening at %s', async (_, seed) => {
  const services = await createTestEnvironment({ seed });
  const findByZip = jest.spyOn(services.zipResolver, 'findByZip');
  const findNearestZip = jest.spyOn(services.zipResolver, 'findNearestZip');

  await refreshAfter(await restartStore(services));

  expect(findByZip).not.toHaveBeenCalled();
  expect(findNearestZip).not.toHaveBeenCalled();
});
