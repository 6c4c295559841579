import { NwsError } from '@/api/NwsError';
import type { SavedLocation } from '@/domain/location';

import { selectCache, selectRequests } from '../selectors/locations';
import type { CacheName, LocationCache, RequestStatus } from '../state';
import type { StoreContext } from '../StoreContext';

/** Caches are keyed by location id, so a late response can only land under the location that asked. */
export function updateCache(
  { getState, setState }: StoreContext,
  location: SavedLocation,
  update: LocationCache,
): void {
  const state = getState();
  setState({
    now: Date.now(),
    caches: { ...state.caches, [location.id]: { ...selectCache(state, location), ...update } },
  });
}

function setRequestStatus(
  { getState, setState }: StoreContext,
  location: SavedLocation,
  name: CacheName,
  status: RequestStatus,
): void {
  const state = getState();
  setState({
    now: Date.now(),
    requests: { ...state.requests, [location.id]: { ...selectRequests(state, location), [name]: status } },
  });
}

/** Runs `load` once for concurrent callers and records its outcome. It never rejects: each source fails alone. */
export function trackRequest(
  context: StoreContext,
  location: SavedLocation,
  name: CacheName,
  load: () => Promise<void>,
): Promise<void> {
  return context.runShared(`${location.id}/${name}`, async () => {
    const startedAt = Date.now();
    const previousFailure = selectRequests(context.getState(), location)[name]?.failure ?? null;
    setRequestStatus(context, location, name, { isPending: true, startedAt, failure: previousFailure });
    const failure = await load().then(
      () => null,
      (error: unknown) => (error instanceof NwsError ? error.kind : 'unreadable'),
    );
    setRequestStatus(context, location, name, { isPending: false, startedAt, failure });
  });
}
