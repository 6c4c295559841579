import type { RatedAlert } from '../alerts';
import {
  type EndReason,
  getSessionEnd,
  hasSessionExpired,
  listWatchedSlots,
  type PaddleSession,
  type ScheduledNotification,
} from '../paddleSession';
import type { HourSlot } from '../rateForecast';
import { HOUR_MS, isOlderThan, MINUTE_MS } from '../time';
import { recordAnnouncedHour } from './announcedHours';
import { combineNotifications, type NotificationContent } from './notification';
import { buildAlertNotification, buildEndedNotification, type TextContext } from './notificationText';
import { type NotifiedEvent, updateNotifiedEvents } from './notifiedEvents';
import { planAlerts, recordAlertHours } from './planAlerts';
import { ENDED_NOTICE_ID, listUnsentNotices } from './planNotices';
import { planWatchedHours, scheduleWorsenings } from './planWorsenings';

// Outside a session, an alert with a rating effect notifies when it applies this soon.
const IDLE_LOOKAHEAD_MS = 3 * HOUR_MS;

export interface PlanInput extends TextContext {
  session: PaddleSession | null;
  notifiedEvents: NotifiedEvent[];
  slots: readonly HourSlot[];
  alerts: readonly RatedAlert[];
  alertsOnlyWhilePaddling: boolean;
  /** The scheduled notifications that the OS has not delivered yet. */
  pendingIds: readonly string[];
  isStopRequested: boolean;
}

/** `session` and `notifiedEvents` are the state to store once `notification` is posted. */
export interface NotificationPlan {
  notification: NotificationContent | null;
  /** Its `scheduled` list replaces what the OS holds. */
  session: PaddleSession | null;
  notifiedEvents: NotifiedEvent[];
}

function listDeliveredNotifications({ session, pendingIds }: PlanInput): ScheduledNotification[] {
  if (!session) return [];
  return session.scheduled.filter(({ id }) => session.registeredIds.includes(id) && !pendingIds.includes(id));
}

function recordSent(session: PaddleSession, sent: readonly ScheduledNotification[]): PaddleSession {
  return {
    ...session,
    announcedHours: sent
      .flatMap(({ announcedHour }) => announcedHour ?? [])
      .reduce(recordAnnouncedHour, session.announcedHours),
    sentNoticeIds: [
      ...session.sentNoticeIds,
      ...sent.filter(({ announcedHour }) => !announcedHour).map(({ id }) => id),
    ],
    scheduled: [],
    registeredIds: [],
  };
}

function findEndReason(session: PaddleSession, input: PlanInput): EndReason | null {
  // Once the OS has said "ended", setting the clock back does not revive the session.
  if (hasSessionExpired(session, input.now) || session.sentNoticeIds.includes(ENDED_NOTICE_ID))
    return getSessionEnd(session).reason;
  return input.isStopRequested ? 'user' : null;
}

function planOutsideSession(input: PlanInput, notices: NotificationContent[]): NotificationPlan {
  const { newAlerts, notifiedEvents } = planAlerts(
    input.alertsOnlyWhilePaddling ? [] : input.alerts,
    input.notifiedEvents,
    {
      start: input.now,
      end: input.now + IDLE_LOOKAHEAD_MS,
    },
  );
  const alertNotifications = newAlerts.map((alert) => buildAlertNotification(alert, input));
  return {
    notification: combineNotifications([...alertNotifications, ...notices]),
    session: input.session,
    notifiedEvents,
  };
}

function planSessionEnd(session: PaddleSession, endReason: EndReason, input: PlanInput): NotificationPlan {
  const isEndAnnounced = session.sentNoticeIds.includes(ENDED_NOTICE_ID);
  const notices = isEndAnnounced ? [] : [buildEndedNotification(endReason, input)];
  return planOutsideSession({ ...input, session: { ...session, state: 'ended', endReason } }, notices);
}

function planDuringSession(session: PaddleSession, input: PlanInput): NotificationPlan {
  const { now, slots } = input;
  const endsAt = getSessionEnd(session).time;

  const { newAlerts, notifiedEvents } = planAlerts(input.alerts, input.notifiedEvents, {
    start: now,
    end: endsAt,
  });
  const worsenings = planWatchedHours(session.announcedHours, slots, newAlerts, input);
  const announcedHours = recordAlertHours(worsenings.announcedHours, newAlerts, {
    start: now,
    end: endsAt + HOUR_MS,
  });
  const notices = listUnsentNotices(session, input);
  const dueNotices = notices.filter((notice) => notice.fireAt <= now);

  return {
    notification: combineNotifications([
      ...newAlerts.map((alert) => buildAlertNotification(alert, input)),
      ...worsenings.notifications,
      ...dueNotices,
    ]),
    session: {
      ...recordSent(session, dueNotices),
      announcedHours,
      lastRating: listWatchedSlots(slots, now)[0]?.rated?.rating ?? null,
      scheduled: [
        ...scheduleWorsenings(announcedHours, slots, endsAt, input),
        ...notices.filter((notice) => notice.fireAt > now),
      ],
    },
    notifiedEvents,
  };
}

/** Decides the one notification to post now, if any, and those to schedule with the OS. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const updatedInput = {
    ...input,
    notifiedEvents: updateNotifiedEvents(input.notifiedEvents, input.alerts, input.now),
  };
  if (input.session?.state !== 'active') return planOutsideSession(updatedInput, []);

  const session = recordSent(input.session, listDeliveredNotifications(input));
  const endReason = findEndReason(session, input);
  return endReason
    ? planSessionEnd(session, endReason, updatedInput)
    : planDuringSession(session, updatedInput);
}

/** What the open app shows: the planned notification, those that the OS has just delivered, and the end. */
export function buildInAppWarning(
  input: PlanInput,
  { notification }: NotificationPlan,
): NotificationContent | null {
  if (input.isStopRequested) return null;
  const delivered = listDeliveredNotifications(input).filter(
    ({ id, fireAt }) => id === ENDED_NOTICE_ID || !isOlderThan(fireAt, MINUTE_MS, input.now),
  );
  return combineNotifications(notification ? [notification, ...delivered] : delivered);
}
