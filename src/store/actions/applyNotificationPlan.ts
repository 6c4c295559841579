import type { SavedLocation } from '@/domain/location';
import { addWarning, type NotificationContent } from '@/domain/notifications/notification';
import {
  buildInAppWarning,
  type PlanInput,
  planNotifications,
} from '@/domain/notifications/planNotifications';
import type { PaddleSession } from '@/domain/paddleSession';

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

function showWarning({ getState, setState, services }: StoreContext, warning: NotificationContent): void {
  setState({ warnings: addWarning(getState().warnings, warning) });
  services.device.playWarningHaptic();
}

/** When the OS does not answer, the last answer stands, so that one failure does not cancel the schedule. */
export function readNotificationPermission({ getState, services }: StoreContext): Promise<boolean> {
  return services.notifications.hasPermission().catch(() => getState().hasNotificationPermission !== false);
}

/** Resolves `false` when the OS refuses `notification`. */
function postNotification({ services }: StoreContext, notification: NotificationContent): Promise<boolean> {
  return services.notifications.post(notification).then(
    () => true,
    () => false,
  );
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
  const hasPermission = await readNotificationPermission(context);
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

  if (plan.notification) {
    const isPosted = hasPermission && (await postNotification(context, plan.notification));
    // A notification that reached no one is not recorded, so the next check tries again.
    if (!isPosted && !state.isForeground && !isStopRequested) return;
  }

  const warning = state.isForeground ? buildInAppWarning(input, plan) : null;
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
