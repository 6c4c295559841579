import type { NotificationLevel } from '@/domain/notifications/notification';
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
  // Read before any await: only what the sheet showed counts as announced.
  const now = Date.now();
  const shownState = { ...context.getState(), now };
  const location = selectActiveLocation(shownState);
  if (!location) return;
  const { days, slots } = selectRatedForecast(shownState, location);
  const timing = getSessionTiming(
    options,
    days.map((day) => day.forecast),
    now,
  );
  const shownAlerts = selectAlerts(shownState, location);

  await context.runSessionTask(async () => {
    const state = context.getState();
    if (selectActiveSession(state)) return;
    context.setState({
      now,
      session: createSession(location.id, timing, slots),
      notifiedEvents: shownAlerts.reduce(
        (events, alert) => markAlertNotified(events, alert, now),
        state.notifiedEvents,
      ),
      warnings: [],
    });
  });
  // The session is already running, because the paddler may leave the prompt unanswered.
  await requestNotificationPermission(context);
  await applyNotificationPlan(context);
  void checkConditions(context);
}

export function dismissWarnings({ getState, setState }: StoreContext, level: NotificationLevel): void {
  setState({ warnings: getState().warnings.filter((warning) => warning.level !== level) });
}

// Extend and Stop both make a notice such as "30 min left" untrue.

export function extendSession(context: StoreContext): Promise<void> {
  dismissWarnings(context, 'notice');
  return applyNotificationPlan(context, {
    updateSession: (session) => extendSessionByHour(session, Date.now()),
  });
}

export function stopSession(context: StoreContext): Promise<void> {
  dismissWarnings(context, 'notice');
  return applyNotificationPlan(context, { isStopRequested: true });
}
