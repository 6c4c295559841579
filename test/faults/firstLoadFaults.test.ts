import { formatPoint } from '@/api/nwsClient';
import { selectAlertCheck, selectAlerts } from '@/store/selectors/alerts';
import { selectCurrentPressure, selectForecastStatus, selectRatedForecast } from '@/store/selectors/forecast';
import { selectCache } from '@/store/selectors/locations';

import { FAULTS, FAULTS_EXCEPT_404 } from './faultTable';
import { configureShore } from './shoreEnvironment';
import { PLACES } from '../fakes/FakeZipResolver';
import { buildProblemResponse } from '../fakes/nws/protocol';
import { addLaunchAndWait, refreshDue, selectActive } from '../support/storeTools';
import { createTestStore } from '../support/testEnvironment';

const OWN_POINT_PATH = `/points/${formatPoint(PLACES.annapolis)}`;

/** Adds a launch while `target`, an endpoint or `probes`, answers through `getResponse`. */
async function addLaunchWithFault(target, getResponse) {
  const { services, store } = await createTestStore({ configure: configureShore, seed: null });
  services.nws.intercept = ({ endpoint, url }, response) => {
    const isProbe = endpoint === 'points' && url.pathname !== OWN_POINT_PATH;
    return (isProbe ? 'probes' : endpoint) === target ? getResponse(response) : response;
  };
  await addLaunchAndWait(store);
  return { services, store };
}

describe.each(FAULTS_EXCEPT_404)('$fault on a new launch', ({ kind, getResponse }) => {
  it(`leaves no forecast and an ${kind} failure, for points`, async () => {
    const { store } = await addLaunchWithFault('points', getResponse);

    expect(selectActive(store, selectForecastStatus)).toMatchObject({ failure: kind, fetchedAt: null });
  });

  it('lists the land alerts and gives no all-clear, for points', async () => {
    const { store } = await addLaunchWithFault('points', getResponse);

    expect(selectActive(store, selectAlerts).map(({ event }) => event)).toEqual(['Flood Watch']);
    expect(selectActive(store, selectAlertCheck).status).toBe('failed');
  });

  it('is not cached as "no water", for the probes', async () => {
    const { store } = await addLaunchWithFault('probes', getResponse);

    expect(selectActive(store, selectCache).water).toBeUndefined();
  });

  it('leaves the water and the alerts unchecked, for the probes', async () => {
    const { store } = await addLaunchWithFault('probes', getResponse);

    expect(selectActive(store, selectForecastStatus).isWaterUnchecked).toBe(true);
    expect(selectActive(store, selectAlertCheck).status).toBe('failed');
  });

  it.each(['points', 'probes'])('recovers on the next success, for %s', async (target) => {
    const { services, store } = await addLaunchWithFault(target, getResponse);
    services.nws.clearFailures();

    await refreshDue(store);

    expect(selectActive(store, selectForecastStatus)).toMatchObject({
      failure: null,
      isWaterUnchecked: false,
    });
    expect(selectActive(store, selectAlerts)).toHaveLength(2);
  });
});

describe.each(FAULTS)('$fault on a new launch', ({ getResponse }) => {
  it('falls back to incomplete hours from the hourly text, for the grid', async () => {
    const { store } = await addLaunchWithFault('grid', getResponse);

    expect(selectActive(store, selectForecastStatus).isLimited).toBe(true);
    expect(selectActive(store, selectRatedForecast).upcomingSlots[0].rated.isIncomplete).toBe(true);
  });

  it('replaces those hours on the next success, for the grid', async () => {
    const { services, store } = await addLaunchWithFault('grid', getResponse);
    services.nws.clearFailures();

    await refreshDue(store);

    expect(selectActive(store, selectForecastStatus)).toMatchObject({ isLimited: false, failure: null });
  });

  it.each(['stations', 'observations'])('leaves a forecast with no pressure, for %s', async (endpoint) => {
    const { store } = await addLaunchWithFault(endpoint, getResponse);

    expect(selectActive(store, selectForecastStatus).failure).toBeNull();
    expect(selectActive(store, selectCurrentPressure)).toEqual({ pressureMb: null, changeMb: null });
  });

  it.each(['stations', 'observations'])('has the pressure on the next success, for %s', async (endpoint) => {
    const { services, store } = await addLaunchWithFault(endpoint, getResponse);
    services.nws.clearFailures();

    await refreshDue(store);

    expect(selectActive(store, selectCurrentPressure)).toEqual({ pressureMb: 1015, changeMb: -2 });
  });
});

describe('a 404 for the point of a new launch', () => {
  const getResponse = () => buildProblemResponse(404, 'InvalidPoint');

  it('reads as outside coverage', async () => {
    const { store } = await addLaunchWithFault('points', getResponse);

    expect(selectActive(store, selectForecastStatus).failure).toBe('outsideCoverage');
  });

  it('recovers on the next success', async () => {
    const { services, store } = await addLaunchWithFault('points', getResponse);
    services.nws.clearFailures();

    await refreshDue(store);

    expect(selectActive(store, selectRatedForecast).hasForecast).toBe(true);
  });
});
