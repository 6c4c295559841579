import { hasSessionExpired, type PaddleSession } from '@/domain/paddleSession';
import { type Instant, isOlderThan, MINUTE_MS, SECOND_MS } from '@/domain/time';

import {
  selectActiveLocation,
  selectActiveSession,
  selectRequests,
  selectWatchedLocation,
} from '../selectors/locations';
import type { StoreContext } from '../StoreContext';
import { applyNotificationPlan, readNotificationPermission } from './applyNotificationPlan';
import { followPosition } from './positionActions';
import { checkConditions, refreshLocation } from './refreshActions';

export const TICK_INTERVAL_MS = 10 * SECOND_MS;

const FULL_CHECK_INTERVAL_MS = 10 * MINUTE_MS;
const ALERT_CHECK_INTERVAL_MS = 2 * MINUTE_MS;

/** True on the last tick before `intervalMs` would be exceeded. */
function isIntervalDue(lastTime: Instant | null | undefined, intervalMs: number, now: Instant): boolean {
  return !lastTime || isOlderThan(lastTime, intervalMs - TICK_INTERVAL_MS, now);
}

async function refreshDueSources(context: StoreContext): Promise<void> {
  const state = context.getState();
  const location = selectActiveLocation(state);
  // The session's own checks are more frequent.
  if (location && location.id !== selectActiveSession(state)?.locationId)
    await refreshLocation(context, location, 'due');
}

async function runSessionTimers(context: StoreContext, session: PaddleSession): Promise<void> {
  const state = context.getState();
  const { now } = state;
  const location = selectWatchedLocation(state);
  if (hasSessionExpired(session, now) || !location) return applyNotificationPlan(context);

  const { forecast, landAlerts } = selectRequests(state, location);
  if (session.scheduled.some(({ fireAt }) => fireAt <= now)) await applyNotificationPlan(context);
  // A failed full check is retried at the pace of the alert checks.
  if (
    isIntervalDue(session.lastCheckAt, FULL_CHECK_INTERVAL_MS, now) &&
    isIntervalDue(forecast?.startedAt, ALERT_CHECK_INTERVAL_MS, now)
  ) {
    await checkConditions(context);
  } else if (isIntervalDue(landAlerts?.startedAt, ALERT_CHECK_INTERVAL_MS, now)) {
    await refreshLocation(context, location, 'alerts');
  }
}

/** The foreground timer: rolls the clock over, runs a session's checks, and refreshes what has aged. */
export async function handleTick(context: StoreContext): Promise<void> {
  const now = Date.now();
  const isNewMinute = Math.floor(now / MINUTE_MS) !== Math.floor(context.getState().lastTickAt / MINUTE_MS);
  context.setState({ now, lastTickAt: now });
  const session = selectActiveSession(context.getState());
  await Promise.all([
    session && runSessionTimers(context, session),
    isNewMinute && refreshDueSources(context),
    isNewMinute && context.getState().position.status === 'moved' && followPosition(context),
  ]);
}

/** Applies a change made in system settings without waiting for the network, as the phone may be locked next. */
async function syncNotificationPermission(context: StoreContext): Promise<void> {
  const previous = context.getState().hasNotificationPermission;
  if (previous === null || (await readNotificationPermission(context)) === previous) return;
  context.setState({ hasNotificationPermission: !previous });
  await applyNotificationPlan(context);
}

/** On launch and on each return to the foreground. */
export async function handleForeground(context: StoreContext): Promise<void> {
  const now = Date.now();
  context.setState({ now, lastTickAt: now, isForeground: true });
  // Only a location that follows the phone takes a new fix, so any other would keep this status for good.
  if (selectActiveLocation(context.getState())?.source === 'manual')
    context.setState({ position: { status: 'unknown' } });
  const session = selectActiveSession(context.getState());
  // A session that ran out while the app was closed ends without waiting for the network.
  if (session && hasSessionExpired(session, now)) await applyNotificationPlan(context);
  await Promise.all([
    syncNotificationPermission(context),
    selectActiveSession(context.getState()) && checkConditions(context),
    refreshDueSources(context),
    followPosition(context),
  ]);
}

export function handleBackground({ setState }: StoreContext): void {
  setState({ isForeground: false });
}

/** Pull-to-refresh. It resolves without waiting for GPS. */
export async function refreshActiveLocation(context: StoreContext): Promise<void> {
  const location = selectActiveLocation(context.getState());
  void followPosition(context);
  if (location) await refreshLocation(context, location, 'all');
}
