import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNwsClient } from '@/api/nwsClient';
import { createNwsTransport } from '@/api/nwsTransport';
import { readAppInfo } from '@/services/appInfo';
import { expoDevice } from '@/services/expoDevice';
import { expoLocation } from '@/services/expoLocation';
import type { Services } from '@/services/Services';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import { bundledZipResolver } from '@/zip/bundledZipResolver';
import type { FakeNotifications } from '@test/fakes/FakeNotifications';
import { createFakeServices } from '@test/fakes/fakeServices';
import { FakeStorage } from '@test/fakes/FakeStorage';
import { applyScenario, type Scenario } from '@test/fakes/scenarios/scenario';

export const LIVE_SCENARIO: Scenario = { name: 'live', title: 'Live NWS data', seed: null };

export interface DevSession {
  scenario: Scenario;
  store: AppStore;
  services: Services;
  notifications: FakeNotifications;
}

// Each scenario has its own prefix, so that sample weather never shows as real.
function getStoragePrefix(scenario: Scenario): string {
  return `dev/${scenario.name}/`;
}

async function listStoredKeys(scenario: Scenario): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getStoragePrefix(scenario)));
}

function createScenarioStorage(scenario: Scenario): FakeStorage {
  const prefix = getStoragePrefix(scenario);
  return new FakeStorage({
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  });
}

/** A reload continues the scenario from its storage; `shouldReset` starts it over. */
export async function startDevScenario(scenario: Scenario, shouldReset: boolean): Promise<DevSession> {
  if (shouldReset) await AsyncStorage.multiRemove(await listStoredKeys(scenario));
  const isSeeded = (await listStoredKeys(scenario)).length > 0;

  const fakes = {
    ...createFakeServices(),
    storage: createScenarioStorage(scenario),
    zipResolver: bundledZipResolver,
    appInfo: readAppInfo(),
  };
  fakes.device.copyText = expoDevice.copyText;
  await applyScenario(isSeeded ? { ...scenario, seed: null } : scenario, fakes);

  // Browsers may reject a request that sets User-Agent.
  const services: Services =
    scenario === LIVE_SCENARIO
      ? {
          ...fakes,
          location: expoLocation,
          nwsClient: createNwsClient(createNwsTransport({ userAgent: null })),
        }
      : fakes;
  return { scenario, services, store: createAppStore(services), notifications: fakes.notifications };
}
