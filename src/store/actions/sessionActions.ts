import { markAlertNotified } from '@/domain/notifications/notifiedEvents';
import {
  createSession,
  extendSessionByHour,
  getSessionTiming,
  type SessionOptions,
} from '@/domain/paddleSession';

import { selectAlerts } from '../selectors/alerts';
import { selectRatedForecast } from '../selectors/forecast';
import { selectActiveLocation, selectActiveSession } from '../selectors/locations';
import type { StoreContext } from '../StoreContext';
import { applyNotificationPlan } from './applyNotificationPlan';
import { checkConditions } from './refreshActions';

export async function requestNotificationPermission({ services, setState }: StoreContext): Promise<void> {
  setState({
    hasNotificationPermission: await services.notifications.requestPermission().catch(() => false),
  });
}

/** Resolves once the session is stored and its notifications are scheduled; the first check then runs on. */
export async function startSession(context: StoreContext, options: SessionOptions): Promise<void> {
  // Read before the permission prompt: only what the sheet showed counts as announced.
  const shownState = { ...context.getState(), now: Date.now() };
  const location = selectActiveLocation(shownState);
  if (!location) return;
  const { days, slots } = selectRatedForecast(shownState, location);
  const shownAlerts = selectAlerts(shownState, location);

  await requestNotificationPermission(context);
  await context.runSessionTask(async () => {
    const state = context.getState();
    if (selectActiveSession(state)) return;
    const timing = getSessionTiming(
      options,
      days.map((day) => day.forecast),
      shownState.now,
    );
    context.setState({
      session: createSession(location.id, timing, slots),
      notifiedEvents: shownAlerts.reduce(
        (events, alert) => markAlertNotified(events, alert, shownState.now),
        state.notifiedEvents,
      ),
      warnings: [],
    });
  });
  await applyNotificationPlan(context);
  void checkConditions(context);
}

export function extendSession(context: StoreContext): Promise<void> {
  return applyNotificationPlan(context, { updateSession: extendSessionByHour });
}

export function stopSession(context: StoreContext): Promise<void> {
  return applyNotificationPlan(context, { isStopRequested: true });
}

export function dismissWarnings({ setState }: StoreContext): void {
  setState({ warnings: [] });
}
