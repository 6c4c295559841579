import type { SavedLocation } from '@/domain/location';
import type { NotificationContent } from '@/domain/notifications/notification';
import { buildEndedNotification } from '@/domain/notifications/notificationText';
import {
  listDeliveredNotifications,
  type NotificationPlan,
  type PlanInput,
  planNotifications,
} from '@/domain/notifications/planNotifications';
import type { PaddleSession } from '@/domain/paddleSession';
import { isOlderThan, MINUTE_MS } from '@/domain/time';

import { selectAlerts } from '../selectors/alerts';
import { selectRatedForecast } from '../selectors/forecast';
import { selectActiveSession, selectIsWatching, selectWatchedLocation } from '../selectors/locations';
import type { AppData } from '../state';
import type { StoreContext } from '../StoreContext';

interface PlanOptions {
  /** A change to the active session, applied before planning. */
  updateSession?: (session: PaddleSession) => PaddleSession;
  isStopRequested?: boolean;
}

function buildPlanInput(
  state: AppData,
  location: SavedLocation,
  pendingIds: string[],
  isStopRequested: boolean,
): PlanInput {
  return {
    now: state.now,
    location,
    units: state.preferences.units,
    session: state.session,
    notifiedEvents: state.notifiedEvents,
    slots: selectRatedForecast(state, location).slots,
    alerts: selectAlerts(state, location),
    alertsOnlyWhilePaddling: state.preferences.alertsOnlyWhilePaddling,
    pendingIds,
    isStopRequested,
  };
}

/** What to show inside the app: the posted notification, or one that the OS has just delivered. */
function findWarning(input: PlanInput, plan: NotificationPlan): NotificationContent | null {
  if (input.isStopRequested) return null;
  if (plan.notification || input.session?.state !== 'active') return plan.notification;
  if (plan.session?.endReason) return buildEndedNotification(plan.session.endReason, input);
  const delivered = listDeliveredNotifications(input.session, input.pendingIds);
  return delivered.find(({ fireAt }) => !isOlderThan(fireAt, MINUTE_MS, input.now)) ?? null;
}

function showWarning({ getState, setState, services }: StoreContext, warning: NotificationContent): void {
  // A notice about the session never replaces a weather warning that is still on screen.
  const keptWarnings =
    warning.level === 'notice' ? getState().warnings.filter(({ level }) => level !== 'notice') : [];
  setState({ warnings: [...keptWarnings, warning] });
  services.device.playWarningHaptic();
}

async function replaceScheduled(
  { setState, services }: StoreContext,
  session: PaddleSession,
  hasPermission: boolean,
): Promise<void> {
  await services.notifications.cancelScheduled().catch(() => undefined);
  if (!hasPermission) return;
  // One that the OS refuses stays unregistered, so the first check after it is due posts it.
  const results = await Promise.allSettled(
    session.scheduled.map((notification) => services.notifications.schedule(notification)),
  );
  const registered = session.scheduled.filter((_, index) => results[index]?.status === 'fulfilled');
  setState({ session: { ...session, registeredIds: registered.map(({ id }) => id) } });
}

async function runPlan(context: StoreContext, isStopRequested: boolean): Promise<void> {
  const { getState, setState, services } = context;
  const hasPermission = await services.notifications.hasPermission().catch(() => false);
  // Without permission or an answer from the OS, nothing counts as delivered.
  const registeredIds = getState().session?.registeredIds ?? [];
  const pendingIds = hasPermission
    ? await services.notifications.listPendingIds().catch(() => registeredIds)
    : registeredIds;
  setState({ now: Date.now(), hasNotificationPermission: hasPermission });

  const state = getState();
  const location = selectWatchedLocation(state);
  if (!location) return;
  const input = buildPlanInput(state, location, pendingIds, isStopRequested);
  const plan = planNotifications(input);

  const isPosted =
    plan.notification && hasPermission
      ? await services.notifications.post(plan.notification).then(
          () => true,
          () => false,
        )
      : false;
  // A notification that reached no one is not recorded, so the next check tries again.
  if (plan.notification && !isPosted && !state.isForeground && !isStopRequested) return;

  const warning = state.isForeground ? findWarning(input, plan) : null;
  if (warning) showWarning(context, warning);
  setState({ session: plan.session, notifiedEvents: plan.notifiedEvents });
  // Saved before cancelling: after a crash, a cancelled notification would otherwise count as delivered.
  await context.saveChanges();
  if (plan.session && selectActiveSession(state))
    await replaceScheduled(context, plan.session, hasPermission);
}

/** Runs `planNotifications` on the current state and carries out its result. */
export function applyNotificationPlan(
  context: StoreContext,
  { updateSession, isStopRequested = false }: PlanOptions = {},
): Promise<void> {
  return context.runSessionTask(async () => {
    const session = selectActiveSession(context.getState());
    if (session && updateSession) context.setState({ session: updateSession(session) });
    if (selectIsWatching(context.getState())) await runPlan(context, isStopRequested);
    // Background runs are best effort, and unavailable in Expo Go; the foreground timer works without them.
    await context.services.backgroundTask
      .setRegistered(selectIsWatching(context.getState()))
      .catch(() => undefined);
    await context.saveChanges();
  });
}
