import type { Limits } from '@/domain/limits';
import type { Preferences } from '@/domain/preferences';

import type { StoreContext } from '../StoreContext';
import { applyNotificationPlan } from './applyNotificationPlan';
import { requestNotificationPermission } from './sessionActions';

// Scheduled notifications hold ratings and units, so both actions plan again.

export async function setLimits(context: StoreContext, limits: Limits): Promise<void> {
  context.setState({ limits: { ...limits } });
  await applyNotificationPlan(context);
}

export async function updatePreferences(context: StoreContext, update: Partial<Preferences>): Promise<void> {
  context.setState({ preferences: { ...context.getState().preferences, ...update } });
  if (update.alertsOnlyWhilePaddling === false) await requestNotificationPermission(context);
  await applyNotificationPlan(context);
}

export function dismissUnreadableRecords({ setState }: StoreContext): void {
  setState({ unreadableRecords: [] });
}
