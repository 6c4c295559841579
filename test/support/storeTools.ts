import { MINUTE_MS } from '@/domain/time';
import { type AppStore, createAppStore } from '@/store/createAppStore';
import type { LocationSelector } from '@/store/selectors/memoize';

import { advanceUntilSettled, getActiveLocation, skipTime } from './testEnvironment';
import type { FakeServices } from '../fakes/fakeServices';
import { PLACES } from '../fakes/FakeZipResolver';
import type { FakeNws } from '../fakes/nws/FakeNws';
import { buildJsonResponse, type Endpoint } from '../fakes/nws/protocol';
import { isOnBay } from '../fakes/scenarios/scenario';

/** Past every cache's refresh age, while station readings are still recent. */
const REFRESH_AGE_MS = 31 * MINUTE_MS;

export function configureBay({ nws }: FakeServices) {
  nws.isMarine = isOnBay;
}

export function selectActive<Result>(store: AppStore, selector: LocationSelector<Result>) {
  return selector(store.getState(), getActiveLocation(store));
}

/** Runs `action`, and then every request that it left in flight. */
export async function runToIdle(action: Promise<unknown>) {
  await advanceUntilSettled(action);
  await jest.runAllTimersAsync();
}

/** Refreshes whatever is due, as a return to the foreground does. */
export function refreshDue(store: AppStore) {
  return runToIdle(store.actions.handleForeground());
}

/** Refreshes every source, due or not, as a pull does. */
export function forceRefresh(store: AppStore) {
  return advanceUntilSettled(store.actions.refreshActiveLocation());
}

export function refreshAfter(store: AppStore, delayMs = REFRESH_AGE_MS) {
  skipTime(delayMs);
  return refreshDue(store);
}

export function addLaunchAndWait(store: AppStore, place = PLACES.annapolis) {
  return runToIdle(store.actions.addLaunch(place));
}

/** A second store on the same storage. */
export async function restartStore(services: FakeServices) {
  await jest.advanceTimersByTimeAsync(0);
  const store = createAppStore(services);
  await store.actions.hydrate();
  return store;
}

/** The endpoints requested since the last call, sorted. */
export function takeRequestedEndpoints(nws: FakeNws) {
  return nws.requests
    .splice(0)
    .map(({ endpoint }) => endpoint)
    .sort();
}

/** Changes the JSON of each successful response from `target`. */
export function editResponses(
  nws: FakeNws,
  target: Endpoint,
  edit: (body: ReturnType<JSON['parse']>) => void,
) {
  nws.intercept = ({ endpoint }, response) => {
    if (endpoint !== target) return response;
    const body = JSON.parse(response.body);
    edit(body);
    return buildJsonResponse(body);
  };
}
