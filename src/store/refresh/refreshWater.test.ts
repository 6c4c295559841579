import { DAY_MS, HOUR_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildAlertFeature } from '@test/fakes/nws/alertBodies';
import { buildProblemResponse } from '@test/fakes/nws/protocol';
import { isOnBay } from '@test/fakes/scenarios/scenario';
import { configureShore } from '@test/faults/shoreEnvironment';
import {
  addLaunchAndWait,
  refreshAfter,
  restartStore,
  runToIdle,
  selectActive,
  takeRequestedEndpoints,
} from '@test/support/storeTools';
import { createTestStore, getActiveLocation } from '@test/support/testEnvironment';

import { selectAlertCheck, selectAlerts } from '../selectors/alerts';
import { selectForecastStatus, selectRatedForecast } from '../selectors/forecast';
import { selectCache, selectWaterType } from '../selectors/locations';

const BAY_POINT = { ...PLACES.annapolis, lon: -76.49 };
const SMALL_CRAFT_ADVISORY = { event: 'Small Craft Advisory', severity: 'Minor', isMarine: true };

function countPointRequests(nws) {
  return takeRequestedEndpoints(nws).filter((endpoint) => endpoint === 'points').length;
}

function listAlertEvents(store) {
  return selectActive(store, selectAlerts).map(({ event }) => event);
}

describe('water detection', () => {
  it('starts only after the first rating', async () => {
    const { services, store } = await createTestStore({ configure: configureShore, seed: null });
    const hadRatingByPointRequest: boolean[] = [];
    services.nws.intercept = ({ endpoint }, response) => {
      if (endpoint === 'points')
        hadRatingByPointRequest.push(selectActive(store, selectRatedForecast).hasForecast);
      return { ...response, delayMs: endpoint === 'grid' ? 3000 : 0 };
    };

    await addLaunchAndWait(store);

    expect(hadRatingByPointRequest).toEqual([false, ...Array(16).fill(true)]);
  });

  it('keeps the alerts at "checking" while it runs', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.nws.intercept = (_, response) => ({ ...response, delayMs: 1000 });

    await store.actions.addLaunch(PLACES.annapolis);
    await jest.advanceTimersByTimeAsync(5000);

    expect(selectActive(store, selectCache).landAlerts).toBeDefined();
    expect(selectActive(store, selectAlertCheck).status).toBe('checking');
  });

  it.each([
    ['is not repeated within 90 days, when it found none', 89 * DAY_MS, 1],
    ['is repeated after 90 days', 90 * DAY_MS, 1 + 24],
  ])('%s', async (_, delayMs, expectedCount) => {
    const { services } = await createTestStore();

    await refreshAfter(await restartStore(services), delayMs);

    expect(countPointRequests(services.nws)).toBe(expectedCount);
  });

  it('keeps the expired result when the repeat fails', async () => {
    const { services, store } = await createTestStore({ configure: configureShore });
    services.nws.failWith(buildProblemResponse(503), ['points']);

    await refreshAfter(store, 90 * DAY_MS);

    expect(selectActive(store, selectWaterType)).toBe('open');
  });

  it('drops the alerts of a zone that is no longer near', async () => {
    const { services, store } = await createTestStore({
      configure({ nws }) {
        nws.isMarine = isOnBay;
        nws.marineAlerts = [
          buildAlertFeature({ ...SMALL_CRAFT_ADVISORY, endsAt: null, vtecKey: 'KLWX.SC.Y.0114' }),
        ];
      },
    });
    services.nws.isMarine = () => false;

    await refreshAfter(store, 90 * DAY_MS);

    expect(listAlertEvents(store)).toEqual([]);
  });

  it('does not leave the water unchecked when it fails at a launch that the paddler made sheltered', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.nws.intercept = ({ endpoint }, response) =>
      endpoint === 'points' && services.nws.requests.some((request) => request.endpoint === 'grid')
        ? 'dropped'
        : response;

    await runToIdle(store.actions.addLaunch(PLACES.annapolis, { waterType: 'sheltered' }));

    expect(selectActive(store, selectAlertCheck).status).toBe('failed');
    expect(selectActive(store, selectForecastStatus)).toMatchObject({
      failure: null,
      isWaterUnchecked: false,
    });
  });

  it('lets an inland launch check its alerts when the point request fails', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.nws.failWith(buildProblemResponse(503), ['points']);

    await addLaunchAndWait(store, PLACES.boulder);

    expect(selectActive(store, selectAlertCheck).status).toBe('checked');
  });
});

describe('a launch on the water', () => {
  it('lists the alerts of the water and of the nearest land', async () => {
    const { store } = await createTestStore({ configure: configureShore, seed: null });

    await addLaunchAndWait(store, BAY_POINT);

    expect(listAlertEvents(store)).toEqual(['Flood Watch', 'Small Craft Advisory']);
    expect(selectActive(store, selectAlertCheck).status).toBe('checked');
  });

  it('never requests the hourly text, which NWS does not have', async () => {
    const { services, store } = await createTestStore({ configure: configureShore, seed: null });

    await addLaunchAndWait(store, BAY_POINT);

    expect(takeRequestedEndpoints(services.nws)).not.toContain('hourly');
  });

  it('keeps the alerts of its own point when the zone request fails', async () => {
    const { services, store } = await createTestStore({ configure: configureShore, seed: null });
    services.nws.failWith('dropped', ['marineAlerts']);

    await addLaunchAndWait(store, BAY_POINT);

    expect(listAlertEvents(store)).toContain('Small Craft Advisory');
  });
});

describe('the marine cell', () => {
  const getCurrentWindMph = (store) =>
    selectActive(store, selectRatedForecast).upcomingSlots[0].rated.windMph;

  it('is not read for a launch that the paddler made sheltered', async () => {
    const { services, store } = await createTestStore({ configure: configureShore });
    await runToIdle(store.actions.updateLaunch(getActiveLocation(store).id, { waterType: 'sheltered' }));

    await refreshAfter(store);

    expect(takeRequestedEndpoints(services.nws)).not.toContain('marineGrid');
    expect(getCurrentWindMph(store)).toBe(5);
  });

  it('keeps its hours when a response has an older updateTime', async () => {
    const { services, store } = await createTestStore({ configure: configureShore });
    Object.assign(services.nws, { getWeather: () => ({}), updateTime: services.nws.startHour - HOUR_MS });

    await refreshAfter(store);

    expect(getCurrentWindMph(store)).toBe(12);
  });

  it('has no notice of its own while the land forecast is offline too', async () => {
    const { services, store } = await createTestStore({ configure: configureShore });
    services.nws.failWith('dropped');

    await refreshAfter(store);

    expect(selectActive(store, selectForecastStatus)).toMatchObject({
      failure: 'offline',
      isWaterUnchecked: false,
    });
  });

  it('counts as unchecked once older responses have left it stale', async () => {
    const { services, store } = await createTestStore({ configure: configureShore });
    services.nws.intercept = ({ endpoint }, response) =>
      endpoint === 'marineGrid'
        ? { ...response, body: response.body.replace('"updateTime":"2027', '"updateTime":"2026') }
        : response;

    await refreshAfter(store, 7 * HOUR_MS);

    expect(selectActive(store, selectForecastStatus).isWaterUnchecked).toBe(true);
  });

  it('is detected again within the refresh that gets a 404', async () => {
    const { services, store } = await createTestStore({ configure: configureShore });
    const oldUrl = selectActive(store, selectCache).marineForecast.gridUrl;
    services.nws.intercept = ({ url }, response) =>
      url.href === oldUrl
        ? buildProblemResponse(404, 'InvalidGridpoint')
        : { ...response, body: response.body.replaceAll('/MAR/', '/MAR/0') };

    await refreshAfter(store, 2 * HOUR_MS);

    expect(selectActive(store, selectCache).marineForecast.gridUrl).toContain('/MAR/0');
  });

  it('is detected again at most once an hour while it answers 404', async () => {
    const { services, store } = await createTestStore({ configure: configureShore });
    services.nws.failWith(buildProblemResponse(404), ['marineGrid']);

    for (const delayMs of [2 * HOUR_MS, HOUR_MS / 3, HOUR_MS / 3]) await refreshAfter(store, delayMs);

    expect(countPointRequests(services.nws)).toBe(16);
  });
});
