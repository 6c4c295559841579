import type { SavedLocation } from '@/domain/location';
import { hasSessionExpired } from '@/domain/paddleSession';
import { SECOND_MS } from '@/domain/time';

import { withTimeout } from '../asyncTools';
import { refreshObservations } from '../refresh/refreshObservations';
import { type RefreshScope, refreshSources } from '../refresh/refreshSources';
import { selectAlertCheck, selectAlerts } from '../selectors/alerts';
import {
  selectActiveSession,
  selectIsWatching,
  selectRequests,
  selectWatchedLocation,
} from '../selectors/locations';
import type { AppData } from '../state';
import type { StoreContext } from '../StoreContext';
import { applyNotificationPlan } from './applyNotificationPlan';

// Sources that load within this time share one notification.
const ALERT_HOLD_MS = 3 * SECOND_MS;

function hasCheckSucceeded(state: AppData, location: SavedLocation): boolean {
  const { status } = selectAlertCheck(state, location);
  return !selectRequests(state, location).forecast?.failure && status !== 'failed' && status !== 'outsideUs';
}

function isWatched(state: AppData, location: SavedLocation): boolean {
  return selectIsWatching(state) && selectWatchedLocation(state)?.id === location.id;
}

/** Waits for `sourcesLoad`, but does not hold a new alert behind a slow request. */
async function awaitSources(
  context: StoreContext,
  location: SavedLocation,
  sourcesLoad: Promise<void>,
): Promise<void> {
  let plannedAlerts = selectAlerts(context.getState(), location);
  while ((await withTimeout(sourcesLoad, ALERT_HOLD_MS)) === null) {
    const alerts = selectAlerts(context.getState(), location);
    if (alerts !== plannedAlerts && isWatched(context.getState(), location))
      await applyNotificationPlan(context);
    plannedAlerts = alerts;
  }
}

/** Every refresh of the watched location ends in a notification plan. */
export async function refreshLocation(
  context: StoreContext,
  location: SavedLocation,
  scope: RefreshScope,
): Promise<void> {
  await awaitSources(context, location, refreshSources(context, location, scope));
  const state = context.getState();
  if (!isWatched(state, location)) return;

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
  if (!location || (!isSessionRunning && state.preferences.alertsOnlyWhilePaddling))
    return applyNotificationPlan(context);

  await refreshLocation(context, location, 'all');
  // A background run has no next check soon, so it waits for a slow station and plans again.
  if (!selectRequests(context.getState(), location).observations?.isPending) return;
  await refreshObservations(context, location);
  await applyNotificationPlan(context);
}

export async function refreshAllLocations(context: StoreContext, scope: RefreshScope): Promise<void> {
  await Promise.all(
    context.getState().locations.saved.map((location) => refreshLocation(context, location, scope)),
  );
}
