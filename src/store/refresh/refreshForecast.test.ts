import { findHourForecast } from '@/domain/forecast';
import { DAY_MS, floorToHour, HOUR_MS } from '@/domain/time';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { buildProblemResponse } from '@test/fakes/nws/protocol';
import {
  addLaunchAndWait,
  refreshAfter,
  refreshDue,
  selectActive,
  takeRequestedEndpoints,
} from '@test/support/storeTools';
import { createTestStore, TEST_NOW } from '@test/support/testEnvironment';

import { selectForecastStatus, selectRatedForecast } from '../selectors/forecast';
import { selectCache } from '../selectors/locations';

const START_HOUR = floorToHour(TEST_NOW);

function getCachedHour(store, time = floorToHour(Date.now())) {
  return findHourForecast(selectActive(store, selectCache).forecast?.days ?? [], time);
}

/** A cached calm forecast, and a fake that now forecasts 20 mph. */
async function createWindyEnvironment(options = {}) {
  const environment = await createTestStore(options);
  environment.services.nws.getWeather = () => ({ windMph: 20 });
  return { ...environment, nws: environment.services.nws };
}

describe('conditions text', () => {
  it('comes from the hourly forecast', async () => {
    const { store } = await createTestStore();

    expect(getCachedHour(store).conditions).toBe('Sunny');
  });

  it('holds back a loaded grid for 1.5 seconds at most', async () => {
    const { nws, store } = await createWindyEnvironment();
    nws.failWith('timeout', ['hourly']);

    void store.actions.refreshActiveLocation();
    await jest.advanceTimersByTimeAsync(1500);

    expect(getCachedHour(store).windMph).toBe(20);
  });
});

describe('updateTime', () => {
  it.each([
    ['discards a grid that is older', -HOUR_MS, 5],
    ['takes a grid that is as old', 0, 20],
    ['takes a grid that is newer', HOUR_MS, 20],
  ])('%s', async (_, offsetMs, expectedWindMph) => {
    const { nws, store } = await createWindyEnvironment();
    nws.updateTime = START_HOUR + offsetMs;

    await refreshAfter(store);

    expect(getCachedHour(store).windMph).toBe(expectedWindMph);
  });

  it('does not count a discarded grid as an update', async () => {
    const { nws, store } = await createWindyEnvironment();
    nws.updateTime = START_HOUR - HOUR_MS;

    await refreshAfter(store);

    expect(selectActive(store, selectForecastStatus).fetchedAt).toBe(TEST_NOW);
  });

  it('takes the next current grid after a discarded one', async () => {
    const { nws, store } = await createWindyEnvironment();
    nws.updateTime = START_HOUR - HOUR_MS;
    await refreshAfter(store);
    nws.updateTime = null;

    await refreshDue(store);

    expect(getCachedHour(store).windMph).toBe(20);
  });

  it('replaces a cached grid that is dated in the future', async () => {
    const { nws, store } = await createWindyEnvironment({
      configure: (services) => (services.nws.updateTime = START_HOUR + 365 * DAY_MS),
    });
    nws.updateTime = null;

    await refreshAfter(store);

    expect(getCachedHour(store).windMph).toBe(20);
  });

  it('marks a just-fetched grid stale when it was issued over 24 hours ago', async () => {
    const updateTime = START_HOUR - DAY_MS;
    const { store } = await createTestStore({ configure: ({ nws }) => (nws.updateTime = updateTime) });

    expect(selectActive(store, selectRatedForecast).staleSince).toBe(updateTime);
  });
});

describe('a remapped cell', () => {
  it('is followed within the refresh that gets a 404', async () => {
    const { nws, store } = await createWindyEnvironment();
    nws.landOffice = 'AKQ';

    await refreshAfter(store);

    expect(selectActive(store, selectForecastStatus).failure).toBeNull();
    expect(getCachedHour(store).windMph).toBe(20);
  });

  it('is taken although its updateTime is older than the cached one', async () => {
    const { nws, store } = await createWindyEnvironment();
    Object.assign(nws, { landOffice: 'AKQ', updateTime: START_HOUR - HOUR_MS });

    await refreshAfter(store);

    expect(getCachedHour(store).windMph).toBe(20);
  });

  it('is found after 24 hours while the old URL still answers', async () => {
    const { nws, store } = await createWindyEnvironment();
    nws.intercept = (_, response) => ({ ...response, body: response.body.replaceAll('/LWX/', '/LWX/0') });

    await refreshAfter(store, DAY_MS + 1);

    expect(selectActive(store, selectCache).forecast.gridUrl).toContain('/LWX/0');
  });

  it('is not looked for by repeating a request that got a 404', async () => {
    const { nws, store } = await createWindyEnvironment();
    nws.failWith(buildProblemResponse(404), ['grid']);

    await refreshAfter(store);

    expect(takeRequestedEndpoints(nws)).toEqual(['grid', 'hourly', 'landAlerts', 'observations', 'points']);
  });

  it('does not put a known cell outside coverage when every URL answers 404', async () => {
    const { nws, store } = await createWindyEnvironment();
    nws.failWith(buildProblemResponse(404));

    await refreshAfter(store);

    expect(selectActive(store, selectForecastStatus).failure).toBe('unavailable');
  });
});

describe('when only the hourly text loads', () => {
  const failGrid = (nws) => nws.failWith(buildProblemResponse(500), ['grid']);

  it('keeps a stale grid', async () => {
    const { nws, store } = await createWindyEnvironment();
    failGrid(nws);

    await refreshAfter(store, 2 * DAY_MS);

    expect(getCachedHour(store).windMph).toBe(5);
  });

  it('replaces a grid whose hours have all passed', async () => {
    const { nws, store } = await createWindyEnvironment();
    failGrid(nws);

    await refreshAfter(store, 9 * DAY_MS);

    expect(getCachedHour(store)).toMatchObject({ windMph: 20, gustMph: null });
  });

  it('rates thunderstorm wording', async () => {
    const { services, store } = await createTestStore({ seed: null });
    services.nws.getWeather = () => ({ shortForecast: 'Chance Showers And Thunderstorms' });
    failGrid(services.nws);

    await addLaunchAndWait(store);

    expect(selectActive(store, selectRatedForecast).upcomingSlots[0].rated.rating).toBe('Avoid');
  });

  it('gives way to a grid with an older updateTime', async () => {
    const { services, store } = await createTestStore({ seed: null });
    failGrid(services.nws);
    await addLaunchAndWait(store);
    services.nws.clearFailures();
    services.nws.updateTime = START_HOUR - HOUR_MS;

    await refreshDue(store);

    expect(getCachedHour(store).gustMph).toBe(8);
  });
});

describe('hours that the new series omits', () => {
  it("are kept when they are today's earlier hours", async () => {
    const { store } = await createWindyEnvironment();

    await refreshAfter(store, 10 * HOUR_MS);

    expect(getCachedHour(store, START_HOUR).windMph).toBe(5);
  });

  it('are not passed off as fresh from the current hour on', async () => {
    const { nws, store } = await createWindyEnvironment();
    nws.getWeather = ({ hourOffset }) => (hourOffset < 4 ? null : {});

    await refreshAfter(store);

    expect(getCachedHour(store)).toBeNull();
  });
});

it('never stores a late response under the location that is now active', async () => {
  const { nws, store } = await createWindyEnvironment();
  nws.intercept = (_, response) => ({ ...response, delayMs: 5000 });
  void store.actions.refreshActiveLocation();
  await jest.advanceTimersByTimeAsync(0);
  nws.clearFailures();
  nws.getWeather = () => ({ windMph: 3 });

  await addLaunchAndWait(store, PLACES.boulder);

  expect(getCachedHour(store).windMph).toBe(3);
});
