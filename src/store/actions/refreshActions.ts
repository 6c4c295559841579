import type { SavedLocation } from '@/domain/location';
import { hasSessionExpired } from '@/domain/paddleSession';

import { type RefreshScope, refreshSources } from '../refresh/refreshSources';
import { selectAlertCheck } from '../selectors/alerts';
import {
  selectActiveSession,
  selectIsWatching,
  selectRequests,
  selectWatchedLocation,
} from '../selectors/locations';
import type { AppData } from '../state';
import type { StoreContext } from '../StoreContext';
import { applyNotificationPlan } from './applyNotificationPlan';

function hasCheckSucceeded(state: AppData, location: SavedLocation): boolean {
  const { status } = selectAlertCheck(state, location);
  return !selectRequests(state, location).forecast?.failure && status !== 'failed' && status !== 'outsideUs';
}

/** Every refresh of the watched location ends in a notification plan. */
export async function refreshLocation(
  context: StoreContext,
  location: SavedLocation,
  scope: RefreshScope,
): Promise<void> {
  await refreshSources(context, location, scope);
  const state = context.getState();
  if (!selectIsWatching(state) || selectWatchedLocation(state)?.id !== location.id) return;

  const isSuccessfulCheck = scope === 'all' && hasCheckSucceeded(state, location);
  await applyNotificationPlan(context, {
    updateSession: (session) => (isSuccessfulCheck ? { ...session, lastCheckAt: Date.now() } : session),
  });
}

/** The one check that the foreground timer and the background task both run. */
export async function checkConditions(context: StoreContext): Promise<void> {
  const state = context.getState();
  const location = selectWatchedLocation(state);
  const session = selectActiveSession(state);
  // An expired session only needs to be ended, which takes no request.
  const isSessionRunning = session !== null && !hasSessionExpired(session, Date.now());
  if (location && (isSessionRunning || !state.preferences.alertsOnlyWhilePaddling))
    await refreshLocation(context, location, 'all');
  else await applyNotificationPlan(context);
}

export async function refreshAllLocations(context: StoreContext, scope: RefreshScope): Promise<void> {
  await Promise.all(
    context.getState().locations.saved.map((location) => refreshLocation(context, location, scope)),
  );
}
