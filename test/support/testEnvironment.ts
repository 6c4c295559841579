import { type AppStore, createAppStore } from '@/store/createAppStore';
import { selectActiveLocation } from '@/store/selectors/locations';

import { createFakeServices } from '../fakes/fakeServices';
import { getScenario } from '../fakes/scenarios';
import { applyScenario, type Scenario } from '../fakes/scenarios/scenario';

/** Friday 9:41 AM in Annapolis. */
export const TEST_NOW = Date.parse('2027-05-28T13:41:00Z');

export interface EnvironmentOptions extends Partial<Scenario> {
  now?: number | string;
  /** The name of a dev menu scenario. The other options replace its steps. */
  scenario?: string;
}

/** Advances the fake timers until `promise` settles, for work that waits on a retry or a timeout. */
export async function advanceUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) await jest.advanceTimersByTimeAsync(100);
  return promise;
}

/** Installs fake timers at `now`, and returns stand-ins with calm weather and Annapolis in storage. */
export async function createTestEnvironment({ now = TEST_NOW, scenario, ...steps }: EnvironmentOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices();
  await advanceUntilSettled(
    applyScenario(
      { name: 'test', title: 'Test', ...(scenario && getScenario(scenario)), ...steps },
      services,
    ),
  );
  services.nws.requests.length = 0;
  return services;
}

/** A test environment and a hydrated store with no UI. A second `createAppStore(services)` simulates a restart. */
export async function createTestStore(options?: EnvironmentOptions) {
  const services = await createTestEnvironment(options);
  const store = createAppStore(services);
  await store.actions.hydrate();
  return { services, store };
}

export function getActiveLocation(store: AppStore) {
  return selectActiveLocation(store.getState())!;
}

/** Moves the clock without running any timer, as while the app is suspended or killed. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}
