import { DEFAULT_LIMITS } from '@/domain/limits';
import { PLACES } from '@test/fakes/FakeZipResolver';
import { configureShore } from '@test/faults/shoreEnvironment';
import {
  addLaunchAndWait,
  refreshAfter,
  restartStore,
  runToIdle,
  selectActive,
} from '@test/support/storeTools';
import {
  createTestEnvironment,
  createTestStore,
  getActiveLocation,
  skipTime,
} from '@test/support/testEnvironment';

import { getCacheRecordKey } from './recordFormat';
import { selectRatedForecast } from '../selectors/forecast';
import { selectCache } from '../selectors/locations';

const NEW_LIMITS = { ...DEFAULT_LIMITS, windCaution: 7 };
const NEWER_RECORD = '{"version":99,"data":{"wind":[6,9]}}';

function listKeysOf({ items }, locationId: string) {
  return [...items.keys()].filter((key) => key.includes(locationId));
}

describe('saving', () => {
  it('restores every cache after a restart', async () => {
    const { services, store } = await createTestStore({ configure: configureShore, seed: null });
    await addLaunchAndWait(store);

    expect(selectActive(await restartStore(services), selectCache)).toEqual(selectActive(store, selectCache));
  });

  it('writes only the record that changed', async () => {
    const { services, store } = await createTestStore();
    const setItem = jest.spyOn(services.storage, 'setItem');

    await store.actions.setLimits(NEW_LIMITS);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['skeg/limits']);
  });

  it('writes nothing on a fresh install', async () => {
    const { services, store } = await createTestStore({ seed: null });

    await refreshAfter(store);

    expect(services.storage.items.size).toBe(0);
  });

  it('stores 10 open-water launches with a full week each in under 2 MB', async () => {
    const { services, store } = await createTestStore({ scenario: 'five-alerts', seed: null });
    for (let index = 0; index < 10; index++)
      await addLaunchAndWait(store, { ...PLACES.annapolis, lat: 38.95 + index / 100 });

    const entries = [...services.storage.items];

    expect(entries.filter(([key]) => key.endsWith('/marineForecast'))).toHaveLength(10);
    expect(Buffer.byteLength(entries.flat().join(''))).toBeLessThan(2_000_000);
  });
});

describe('a failed write', () => {
  async function failToSaveLimits() {
    const { services, store } = await createTestStore();
    services.storage.shouldFailWrite = (key) => key === 'skeg/limits';
    await store.actions.setLimits(NEW_LIMITS);
    return { services, store };
  }

  it('is reported, and the change stays in effect', async () => {
    const { store } = await failToSaveLimits();

    expect(store.getState()).toMatchObject({ hasWriteFailure: true, limits: NEW_LIMITS });
  });

  it('does not hold back other records', async () => {
    const { services, store } = await failToSaveLimits();

    await store.actions.updatePreferences({ units: 'metric' });

    expect((await restartStore(services)).getState().preferences.units).toBe('metric');
  });

  it('is made up by the next save', async () => {
    const { services, store } = await failToSaveLimits();
    services.storage.shouldFailWrite = () => false;

    await store.actions.saveChanges();

    expect(store.getState().hasWriteFailure).toBe(false);
    expect((await restartStore(services)).getState().limits).toEqual(NEW_LIMITS);
  });
});

describe('an unreadable user record', () => {
  async function openWithNewerLimits() {
    const services = await createTestEnvironment();
    services.storage.items.set('skeg/limits', NEWER_RECORD);
    return { services, storage: services.storage, store: await restartStore(services) };
  }

  it('stays untouched while the user leaves it alone', async () => {
    const { storage, store } = await openWithNewerLimits();

    await store.actions.updatePreferences({ units: 'metric' });
    await refreshAfter(store);

    expect(storage.items.get('skeg/limits')).toBe(NEWER_RECORD);
  });

  it('is replaced once the user changes it', async () => {
    const { services, store } = await openWithNewerLimits();

    await store.actions.setLimits(NEW_LIMITS);

    expect(store.getState().unreadableRecords).toEqual([]);
    expect((await restartStore(services)).getState().limits).toEqual(NEW_LIMITS);
  });

  it('keeps its raw text under a side key, through later changes too', async () => {
    const { storage, store } = await openWithNewerLimits();
    await store.actions.dismissUnreadableRecords();

    await store.actions.setLimits(NEW_LIMITS);
    await store.actions.setLimits(DEFAULT_LIMITS);

    expect(storage.items.get('skeg/limits/unreadable')).toBe(NEWER_RECORD);
  });

  it('is not replaced while the side key cannot be written', async () => {
    const { storage, store } = await openWithNewerLimits();
    storage.shouldFailWrite = (key) => key === 'skeg/limits/unreadable';

    await store.actions.setLimits(NEW_LIMITS);

    expect(storage.items.get('skeg/limits')).toBe(NEWER_RECORD);
    expect(store.getState().hasWriteFailure).toBe(true);
  });
});

it('still reports unreadable preferences after the disclaimer is accepted again', async () => {
  const services = await createTestEnvironment();
  services.storage.items.set('skeg/preferences', NEWER_RECORD);
  const store = await restartStore(services);

  await store.actions.updatePreferences({ disclaimerAccepted: true });

  expect(store.getState().unreadableRecords).toEqual(['preferences']);
});

describe('a removed launch', () => {
  it('leaves no keys', async () => {
    const { services, store } = await createTestStore({ scenario: 'launches' });
    const { id } = getActiveLocation(store);

    await runToIdle(store.actions.removeLaunch(id));

    expect(listKeysOf(services.storage, id)).toEqual([]);
  });

  it('leaves no key of a cache that was unreadable', async () => {
    const { services, store: earlierStore } = await createTestStore({ scenario: 'launches' });
    const { id } = getActiveLocation(earlierStore);
    services.storage.items.set(getCacheRecordKey(id, 'forecast'), '{');
    const store = await restartStore(services);

    await runToIdle(store.actions.removeLaunch(id));

    expect(listKeysOf(services.storage, id)).toEqual([]);
  });

  it('leaves no keys when the cache index is unreadable', async () => {
    const { services, store } = await createTestStore({ scenario: 'launches' });
    const { id } = getActiveLocation(store);
    services.storage.items.set('skeg/cacheIndex', '{');

    await runToIdle(store.actions.removeLaunch(id));

    expect(listKeysOf(services.storage, id)).toEqual([]);
  });

  it('leaves no keys when its responses arrive afterwards', async () => {
    const { services, store } = await createTestStore({ scenario: 'launches' });
    const { id } = getActiveLocation(store);
    services.nws.intercept = (_, response) => ({ ...response, delayMs: 1000 });
    void store.actions.refreshActiveLocation();

    await runToIdle(store.actions.removeLaunch(id));

    expect(listKeysOf(services.storage, id)).toEqual([]);
  });

  it('has its caches stored again after an undo', async () => {
    const { services, store } = await createTestStore({ scenario: 'launches' });
    await runToIdle(store.actions.removeLaunch(getActiveLocation(store).id));

    await runToIdle(store.actions.undoRemoveLaunch());

    expect(selectActive(await restartStore(services), selectRatedForecast).hasForecast).toBe(true);
  });
});

it('removes the caches of an unreadable locations record when that record is replaced', async () => {
  const { services, store: earlierStore } = await createTestStore({ scenario: 'launches' });
  const lostIds = earlierStore.getState().locations.saved.map(({ id }) => id);
  services.storage.items.set('skeg/locations', '{');
  skipTime(1000);

  await addLaunchAndWait(await restartStore(services));

  expect(lostIds.flatMap((id) => listKeysOf(services.storage, id))).toEqual([]);
});
