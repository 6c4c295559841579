import { PLACES } from '@test/fakes/FakeZipResolver';
import { seedGpsLocation } from '@test/fakes/scenarios/locationScenarios';
import { createTestStore, getActiveLocation } from '@test/support/testEnvironment';

import { type AppStore, createAppStore } from '../createAppStore';

function listNames(store: AppStore) {
  return store.getState().locations.saved.map(({ name }) => name);
}

it('refuses an eleventh launch', async () => {
  const { store } = await createTestStore({ scenario: 'ten-launches' });

  expect(await store.actions.addLaunch({ ...PLACES.annapolis, lat: 38.9 })).toBe(false);
  expect(listNames(store)).toHaveLength(10);
});

it('activates the launch that is already at a place instead of adding another', async () => {
  const { store } = await createTestStore({ scenario: 'launches' });

  await store.actions.activatePlace(PLACES.lothian);

  expect(getActiveLocation(store).name).toBe('Jug Bay');
  expect(listNames(store)).toHaveLength(3);
});

it('keeps the only launch', async () => {
  const { store } = await createTestStore();

  await store.actions.removeLaunch(getActiveLocation(store).id);

  expect(listNames(store)).toEqual(['Annapolis, MD']);
});

it('makes the first remaining launch active when the active one is removed', async () => {
  const { store } = await createTestStore({ scenario: 'launches' });

  await store.actions.removeLaunch(getActiveLocation(store).id);

  expect(getActiveLocation(store).name).toBe('Jug Bay');
});

it('stores an undone launch again, with its index, selection and forecast', async () => {
  const { store, services } = await createTestStore({ scenario: 'launches' });
  const { locations, caches } = store.getState();
  const { id } = getActiveLocation(store);
  await store.actions.removeLaunch(id);
  await store.actions.saveChanges();

  await store.actions.undoRemoveLaunch();
  await store.actions.saveChanges();

  const restartedStore = createAppStore(services);
  await restartedStore.actions.hydrate();
  expect(restartedStore.getState().locations).toEqual(locations);
  expect(restartedStore.getState().caches[id]?.forecast).toEqual(caches[id]?.forecast);
});

it('forgets a fix outside the US when its launch stops following the phone', async () => {
  const { store } = await createTestStore({ scenario: 'near-border', seed: seedGpsLocation });
  expect(getActiveLocation(store).outsideUsFix).not.toBeNull();

  await store.actions.updateLaunch(getActiveLocation(store).id, { source: 'manual' });

  expect(getActiveLocation(store).outsideUsFix).toBeNull();
});
