import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { buildProblemResponse } from '@test/fakes/nws/protocol';
import { buildStation, type FakeStation } from '@test/fakes/nws/stationBodies';
import { addLaunchAndWait, refreshAfter, selectActive } from '@test/support/storeTools';
import { createTestStore, skipTime } from '@test/support/testEnvironment';

import { selectCurrentPressure, selectRatedForecast } from '../selectors/forecast';
import { selectCache } from '../selectors/locations';

const NO_PRESSURE = { pressureMb: null };

/** Stations K1, K2, … at 1, 2, … miles. */
async function createStationEnvironment(stations: Partial<FakeStation>[], failingId?: string) {
  const { services, store } = await createTestStore({ seed: null });
  const { nws } = services;
  nws.stations = stations.map((station, index) =>
    buildStation({
      id: `K${index + 1}`,
      name: `Station ${index + 1}`,
      distanceMi: index + 1,
      ageMin: 5,
      ...station,
    }),
  );
  if (failingId) failStation(nws, failingId);
  await addLaunchAndWait(store);
  return { nws, store };
}

function failStation(nws, stationId: string) {
  nws.intercept = ({ url }, response) =>
    url.pathname.includes(`/${stationId}/`) ? buildProblemResponse(404) : response;
}

function takeRequestedStationIds(nws) {
  return nws.requests
    .splice(0)
    .filter(({ endpoint }) => endpoint === 'observations')
    .map(({ url }) => url.pathname.split('/')[2])
    .sort();
}

const getPressureMb = (store) => selectActive(store, selectCurrentPressure).pressureMb;
const getWind = (store) => selectActive(store, selectCache).observations?.wind;
const listRatings = (store) =>
  selectActive(store, selectRatedForecast).upcomingSlots.map(({ rated }) => rated.rating);

describe('pressure', () => {
  it('comes from the nearest station that reports it', async () => {
    const { store } = await createStationEnvironment([
      NO_PRESSURE,
      { pressureMb: 1002 },
      { pressureMb: 1003 },
    ]);

    expect(getPressureMb(store)).toBe(1002);
  });

  it('skips a station whose newest reading is over 90 minutes old', async () => {
    const { store } = await createStationEnvironment([{ ageMin: 91 }, { pressureMb: 1002 }]);

    expect(getPressureMb(store)).toBe(1002);
  });

  it('skips a station that fails', async () => {
    const { store } = await createStationEnvironment([{}, { pressureMb: 1002 }], 'K1');

    expect(getPressureMb(store)).toBe(1002);
  });

  it('is looked for at three stations at most', async () => {
    const { nws } = await createStationEnvironment([NO_PRESSURE, NO_PRESSURE, NO_PRESSURE, {}]);

    expect(takeRequestedStationIds(nws)).toEqual(['K1', 'K2', 'K3']);
  });

  it('is then read from the remembered station', async () => {
    const { nws, store } = await createStationEnvironment([{ ...NO_PRESSURE, windMph: 4 }, NO_PRESSURE, {}]);
    takeRequestedStationIds(nws);

    await refreshAfter(store);

    expect(takeRequestedStationIds(nws)).toEqual(['K1', 'K3']);
  });

  it.each([
    ['is not looked for again within a day of finding none', DAY_MS - MINUTE_MS, null],
    ['is looked for again a day after finding none', DAY_MS + MINUTE_MS, 1002],
  ])('%s', async (_, delayMs, expectedMb) => {
    const { nws, store } = await createStationEnvironment([{ ...NO_PRESSURE, windMph: 4 }, NO_PRESSURE]);
    nws.stations[1].pressureMb = 1002;

    await refreshAfter(store, delayMs);

    expect(getPressureMb(store)).toBe(expectedMb);
  });

  it('is looked for again after a search in which a station failed', async () => {
    const { nws, store } = await createStationEnvironment([NO_PRESSURE, { pressureMb: 1002 }], 'K2');
    nws.clearFailures();

    await refreshAfter(store);

    expect(getPressureMb(store)).toBe(1002);
  });

  it('moves to another station when the remembered one stops reporting', async () => {
    const { nws, store } = await createStationEnvironment([{}, { pressureMb: 1002 }]);
    nws.stations[0].pressureMb = null;

    await refreshAfter(store);
    await refreshAfter(store);

    expect(getPressureMb(store)).toBe(1002);
  });

  it('keeps its cached reading when only its station fails', async () => {
    const { nws, store } = await createStationEnvironment([
      { ...NO_PRESSURE, windMph: 4 },
      { pressureMb: 1002 },
    ]);
    failStation(nws, 'K2');

    await refreshAfter(store);

    expect(getPressureMb(store)).toBe(1002);
  });

  it('is not available once the cached reading is over 90 minutes old', async () => {
    const { nws, store } = await createStationEnvironment([{}]);
    failStation(nws, 'K1');

    await refreshAfter(store, 86 * MINUTE_MS);

    expect(getPressureMb(store)).toBeNull();
  });
});

describe('measured wind', () => {
  it('comes from the nearest station, whatever the order of the list', async () => {
    const { store } = await createStationEnvironment([
      { windMph: 4, distanceMi: 8 },
      { windMph: 9, gustMph: 14 },
    ]);

    expect(getWind(store)).toMatchObject({ stationName: 'Station 2', windMph: 9, gustMph: 14 });
  });

  it.each([
    ['reports no wind', {}],
    ['has no reading within 60 minutes', { windMph: 4, ageMin: 61 }],
  ])('comes from the second station when the nearest %s', async (_, nearest) => {
    const { store } = await createStationEnvironment([nearest, { windMph: 18 }]);

    expect(getWind(store)?.windMph).toBe(18);
  });

  it('is not looked for at a third station', async () => {
    const { nws } = await createStationEnvironment([{}, {}, { windMph: 18 }]);

    expect(takeRequestedStationIds(nws)).toEqual(['K1', 'K2']);
  });

  it('is not taken from a station over 10 miles away', async () => {
    const { store } = await createStationEnvironment([{ windMph: 18, distanceMi: 10.2 }]);

    expect(getWind(store)).toBeNull();
  });

  it('keeps its cached reading when only its station fails', async () => {
    const { nws, store } = await createStationEnvironment([{ ...NO_PRESSURE, windMph: 18 }, {}]);
    failStation(nws, 'K1');

    await refreshAfter(store);

    expect(getWind(store).windMph).toBe(18);
  });

  it('worsens the current hour alone', async () => {
    const { store } = await createStationEnvironment([{ windMph: 18 }]);

    expect(listRatings(store).slice(0, 2)).toEqual(['Avoid', 'Ideal']);
  });

  it('stops counting once it is over 60 minutes old', async () => {
    const { nws, store } = await createStationEnvironment([{ windMph: 18 }]);
    nws.failWith('timeout');

    skipTime(56 * MINUTE_MS);
    void store.actions.handleTick();

    expect(listRatings(store)[0]).toBe('Ideal');
  });
});
