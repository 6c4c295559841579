import { DEFAULT_LIMITS } from '@/domain/limits';
import { configureShore } from '@test/faults/shoreEnvironment';
import { seedEveryRecord } from '@test/support/storedRecords';
import { refreshDue, restartStore, selectActive } from '@test/support/storeTools';
import { createTestEnvironment, createTestStore, getActiveLocation } from '@test/support/testEnvironment';

import { createAppStore } from '../createAppStore';
import { selectRatedForecast } from '../selectors/forecast';
import { selectCache } from '../selectors/locations';
import { DEFAULT_USER_RECORDS } from '../state';
import { CACHE_NAMES, USER_RECORD_NAMES } from './readRecords';
import { getCacheRecordKey, getUserRecordKey } from './recordFormat';

const CORRUPTIONS = [
  { corruption: 'corrupt', corruptText: () => '\u0000garbage' },
  { corruption: 'truncated', corruptText: (text) => text.slice(0, -5) },
  { corruption: 'empty', corruptText: () => '' },
  { corruption: 'wrongly shaped', corruptText: () => '{"version":1,"data":{"fetchedAt":"yesterday"}}' },
  {
    corruption: 'newer-version',
    corruptText: (text) => JSON.stringify({ ...JSON.parse(text), version: 99 }),
  },
];

const OPTIONS = { configure: configureShore, seed: seedEveryRecord };

function getRecords(store) {
  const state = store.getState();
  return {
    ...Object.fromEntries(USER_RECORD_NAMES.map((name) => [name, state[name]])),
    caches: state.caches,
  };
}

describe.each(CORRUPTIONS)('a $corruption record', ({ corruptText }) => {
  async function restartWithCorruptedRecord(getKey: (locationId: string) => string) {
    const { services, store: intactStore } = await createTestStore(OPTIONS);
    const key = getKey(getActiveLocation(intactStore).id);
    services.storage.items.set(key, corruptText(services.storage.items.get(key)));
    return { intactStore, store: await restartStore(services) };
  }

  it.each(USER_RECORD_NAMES)('of %s is reported, and is the only user record reset', async (name) => {
    const { intactStore, store } = await restartWithCorruptedRecord(() => getUserRecordKey(name));

    expect(store.getState().unreadableRecords).toEqual([name]);
    expect(getRecords(store)).toEqual({
      ...getRecords(intactStore),
      [name]: DEFAULT_USER_RECORDS[name],
      ...(name === 'locations' && { caches: {} }),
    });
  });

  it.each(CACHE_NAMES)('of the %s cache is the only record lost', async (name) => {
    const { intactStore, store } = await restartWithCorruptedRecord((id) => getCacheRecordKey(id, name));

    expect(getRecords(store)).toEqual({
      ...getRecords(intactStore),
      caches: {
        [getActiveLocation(store).id]: { ...selectActive(intactStore, selectCache), [name]: undefined },
      },
    });
  });
});

it.each(CACHE_NAMES)('fetches an unreadable %s cache again', async (name) => {
  const { services, store: earlierStore } = await createTestStore(OPTIONS);
  services.storage.items.set(getCacheRecordKey(getActiveLocation(earlierStore).id, name), '{');
  const store = await restartStore(services);

  await refreshDue(store);

  expect(selectActive(await restartStore(services), selectCache)[name]).toBeDefined();
});

describe('a failed read of a user record', () => {
  async function failToHydrate() {
    const services = await createTestEnvironment(OPTIONS);
    services.storage.shouldFailRead = (key) => key === getUserRecordKey('limits');
    const store = createAppStore(services);
    await store.actions.hydrate().catch(() => undefined);
    return { storage: services.storage, store };
  }

  it('is reported', async () => {
    const { store } = await failToHydrate();

    expect(store.getState().hydration).toBe('failed');
  });

  it('lets no action write over the stored data', async () => {
    const { storage, store } = await failToHydrate();
    const itemsBefore = new Map(storage.items);

    await expect(store.actions.setLimits(DEFAULT_LIMITS)).rejects.toThrow('Simulated failure');
    await store.actions.saveChanges();

    expect(storage.items).toEqual(itemsBefore);
  });

  it('opens the stored data on a retry', async () => {
    const { storage, store } = await failToHydrate();
    storage.shouldFailRead = () => false;

    await store.actions.hydrate();

    expect(store.getState()).toMatchObject({ hydration: 'ready', limits: { windCaution: 8 } });
  });
});

it('opens the user records when no cache can be read', async () => {
  const services = await createTestEnvironment(OPTIONS);
  services.storage.shouldFailRead = (key) => key.includes('/cache');

  const store = await restartStore(services);

  expect(store.getState()).toMatchObject({ hydration: 'ready', limits: { windCaution: 8 } });
});

it("is ready with the active launch's rating before the other launches are read", async () => {
  const services = await createTestEnvironment({ scenario: 'launches' });
  const store = createAppStore(services);
  const readyStates = [];
  store.subscribe((state) => state.hydration === 'ready' && readyStates.push(state));

  await store.actions.hydrate();

  expect(Object.keys(readyStates[0].caches)).toHaveLength(1);
  expect(selectRatedForecast(readyStates[0], getActiveLocation(store)).hasForecast).toBe(true);
});
