import type { Coordinates } from '@/domain/geo';
import type { LaunchSettings, Place } from '@/domain/location';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import type { LocationCache } from '@/store/state';

import type { FakeServices } from '../fakeServices';
import { PLACES } from '../FakeZipResolver';

/** A state of the environment, for the dev menu and for tests. The three steps run in this order. */
export interface Scenario {
  /** The value of `?scenario=`. */
  name: string;
  title: string;
  /** Sets up the stand-ins. */
  configure?(services: FakeServices): void;
  /** Fills storage as an earlier run would have. By default that is Annapolis; `null` is a fresh install. */
  seed?: ((store: AppStore, services: FakeServices) => Promise<void>) | null;
  /** Changes the stand-ins between that run and this one. */
  afterSeed?(services: FakeServices): void;
}

/** Puts the Chesapeake Bay about 4 km east of the Annapolis ZIP. */
export function isOnBay({ lat, lon }: Coordinates) {
  return lat > 38.9 && lat < 39.1 && lon > -76.505 && lon < -76.3;
}

/** Saves a launch, activates it, and loads everything for it. */
export async function seedLaunch(
  store: AppStore,
  place: Place = PLACES.annapolis,
  settings: Partial<LaunchSettings> = {},
) {
  await store.actions.updatePreferences({ disclaimerAccepted: true });
  await store.actions.addLaunch(place, settings);
  await store.actions.refreshActiveLocation();
}

/** Makes every cached record look as if it was fetched `ageMs` earlier. */
export function ageCaches(store: AppStore, ageMs: number) {
  const ageCache = (cache: LocationCache): LocationCache =>
    Object.fromEntries(
      Object.entries(cache).map(([name, record]) => [
        name,
        record && 'fetchedAt' in record ? { ...record, fetchedAt: record.fetchedAt - ageMs } : record,
      ]),
    );
  store.setState(({ caches }) => ({
    caches: Object.fromEntries(Object.entries(caches).map(([id, cache]) => [id, ageCache(cache)])),
  }));
}

export async function applyScenario(scenario: Scenario, services: FakeServices) {
  const { seed = (store) => seedLaunch(store) } = scenario;
  scenario.configure?.(services);
  if (seed) {
    const earlierStore = createAppStore(services);
    await seed(earlierStore, services);
    await earlierStore.actions.saveChanges();
  }
  scenario.afterSeed?.(services);
}
