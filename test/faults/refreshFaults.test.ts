import { DAY_MS } from '@/domain/time';
import { selectAlertCheck, selectAlerts } from '@/store/selectors/alerts';
import { selectForecastStatus, selectRatedForecast } from '@/store/selectors/forecast';
import { selectCache, selectRequests } from '@/store/selectors/locations';

import { FAULTS, FAULTS_EXCEPT_404 } from './faultTable';
import { configureShore } from './shoreEnvironment';
import { buildProblemResponse } from '../fakes/nws/protocol';
import { refreshAfter, refreshDue, restartStore, selectActive } from '../support/storeTools';
import { createTestStore, TEST_NOW } from '../support/testEnvironment';

const SOURCES = [
  { endpoint: 'grid', name: 'forecast', faults: FAULTS },
  { endpoint: 'marineGrid', name: 'marineForecast', faults: FAULTS },
  { endpoint: 'landAlerts', name: 'landAlerts', faults: FAULTS_EXCEPT_404 },
  { endpoint: 'marineAlerts', name: 'marineAlerts', faults: FAULTS },
  { endpoint: 'observations', name: 'observations', faults: FAULTS },
];

/** Refreshes a cached launch while `target` answers through `getResponse`. */
async function refreshWithFault(target, getResponse, delayMs?: number) {
  const { services, store } = await createTestStore({ configure: configureShore });
  const cacheBefore = selectActive(store, selectCache);
  services.nws.intercept = ({ endpoint, url }, response) =>
    endpoint === target ? getResponse(response, url) : response;
  await refreshAfter(store, delayMs);
  return { services, store, cacheBefore };
}

function listFailures(store) {
  return Object.entries(selectActive(store, selectRequests)).flatMap(([name, { failure }]) =>
    failure ? [[name, failure]] : [],
  );
}

describe.each(SOURCES)('$endpoint', ({ endpoint, name, faults }) => {
  describe.each(faults)('with $fault', ({ kind, getResponse }) => {
    it(`fails alone, as ${kind}`, async () => {
      const { store } = await refreshWithFault(endpoint, getResponse);

      expect(listFailures(store)).toEqual([[name, kind]]);
    });

    it('keeps its cache', async () => {
      const { services, cacheBefore } = await refreshWithFault(endpoint, getResponse);

      expect(selectActive(await restartStore(services), selectCache)[name]).toEqual(cacheBefore[name]);
    });

    it('recovers on the next success', async () => {
      const { services, store } = await refreshWithFault(endpoint, getResponse);
      services.nws.clearFailures();

      await refreshDue(store);

      expect(listFailures(store)).toEqual([]);
      expect(selectActive(store, selectCache)[name].fetchedAt).toBe(Date.now());
    });
  });

  it('follows a 301 that has a Location', async () => {
    const redirectOnce = (response, url) =>
      url.hash ? response : { ...buildProblemResponse(301), headers: { location: `${url}#moved` } };

    const { store } = await refreshWithFault(endpoint, redirectOnce);

    expect(selectActive(store, selectCache)[name].fetchedAt).toBe(Date.now());
  });
});

describe.each(FAULTS)('what the screens are given after $fault', ({ fault, kind, getResponse }) => {
  it('is the old forecast with its own time, for the grid', async () => {
    const { store } = await refreshWithFault('grid', getResponse);

    expect(selectActive(store, selectForecastStatus)).toEqual({
      isLoading: false,
      isOffline: true,
      isWaterPending: false,
      fetchedAt: TEST_NOW,
      failure: kind,
      isRefreshing: false,
      isLimited: false,
      isWaterUnchecked: false,
    });
  });

  it('is unchecked water, for the marine cell', async () => {
    const { store } = await refreshWithFault('marineGrid', getResponse);

    expect(selectActive(store, selectForecastStatus).isWaterUnchecked).toBe(true);
  });

  it.each([
    ['landAlerts', fault === 'status 404' ? 'outsideUs' : 'failed'],
    ['marineAlerts', 'failed'],
  ])('is every cached alert, for %s, with the status %s', async (endpoint, status) => {
    const { store } = await refreshWithFault(endpoint, getResponse);

    expect(selectActive(store, selectAlerts)).toHaveLength(2);
    expect(selectActive(store, selectAlertCheck)).toMatchObject({
      status,
      checkedAt: TEST_NOW,
    });
  });

  it("is a fresh forecast with the grid's own text, for the hourly text", async () => {
    const { store } = await refreshWithFault('hourly', getResponse);

    const { rated } = selectActive(store, selectRatedForecast).upcomingSlots[0];
    expect(listFailures(store)).toEqual([]);
    expect(rated).toMatchObject({ isIncomplete: false, forecast: { conditions: 'Mostly clear' } });
  });

  it('is a fresh forecast from the known cell, for the daily points request', async () => {
    const { store, cacheBefore } = await refreshWithFault('points', getResponse, DAY_MS + 1);

    expect(listFailures(store)).toEqual([]);
    expect(selectActive(store, selectCache).cell).toEqual(cacheBefore.cell);
  });
});

it('recovers from a 404 for land alerts on the next success', async () => {
  const { services, store } = await refreshWithFault('landAlerts', () => buildProblemResponse(404));
  services.nws.clearFailures();

  await refreshDue(store);

  expect(selectActive(store, selectAlertCheck).status).toBe('checked');
});
