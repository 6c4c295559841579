import type { RatedAlert } from '../alerts';
import { listWatchedSlots, type ScheduledNotification } from '../paddleSession';
import { type HourSlot, listRatedHours, listSlotsWithin } from '../rateForecast';
import { floorToHour, HOUR_MS, type Instant } from '../time';
import {
  type AnnouncedHour,
  buildAnnouncedHour,
  getBaseline,
  listWorsenedKeys,
  recordAnnouncedHour,
} from './announcedHours';
import type { NotificationContent } from './notification';
import { buildWorseningNotification, type TextContext } from './notificationText';

export interface WorseningPlan {
  notifications: NotificationContent[];
  announcedHours: AnnouncedHour[];
}

/** Announces the current and the next hour where they exceed their records. */
export function planWatchedHours(
  announcedHours: AnnouncedHour[],
  slots: readonly HourSlot[],
  namedAlerts: readonly RatedAlert[],
  context: TextContext,
): WorseningPlan {
  const plan: WorseningPlan = { notifications: [], announcedHours };
  let lastNamed: AnnouncedHour | null = null;

  for (const hour of listRatedHours(listWatchedSlots(slots, context.now))) {
    const update = buildAnnouncedHour(hour);
    const worsenedKeys = listWorsenedKeys(
      update.ratings,
      getBaseline(plan.announcedHours, slots, update.time),
    );
    plan.announcedHours = recordAnnouncedHour(plan.announcedHours, update);

    // A next hour that only continues the worsening of the current hour is not a second cause.
    if (lastNamed && listWorsenedKeys(update.ratings, lastNamed.ratings).length === 0) continue;
    const notification = buildWorseningNotification(hour, worsenedKeys, namedAlerts, context);
    if (!notification) continue;
    plan.notifications.push(notification);
    lastNamed = update;
  }
  return plan;
}

/** Each later worsening, timed for when its hour becomes "next", in case no check runs by then. */
export function scheduleWorsenings(
  announcedHours: AnnouncedHour[],
  slots: readonly HourSlot[],
  endsAt: Instant,
  context: TextContext,
): ScheduledNotification[] {
  const laterSlots = listSlotsWithin(slots, {
    start: floorToHour(context.now) + 2 * HOUR_MS,
    end: endsAt + HOUR_MS,
  });
  const scheduled: ScheduledNotification[] = [];
  let expectedRecords = announcedHours;

  for (const hour of listRatedHours(laterSlots)) {
    const update = buildAnnouncedHour(hour);
    const worsenedKeys = listWorsenedKeys(update.ratings, getBaseline(expectedRecords, slots, update.time));
    expectedRecords = recordAnnouncedHour(expectedRecords, update);
    const notification = buildWorseningNotification(hour, worsenedKeys, [], context);
    if (!notification) continue;
    scheduled.push({
      ...notification,
      id: `worsening-${update.time}`,
      fireAt: update.time - HOUR_MS,
      announcedHour: update,
    });
  }
  return scheduled;
}
