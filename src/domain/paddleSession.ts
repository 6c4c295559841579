import { z } from 'zod';

import { type DayForecast, isDaylight } from './forecast';
import { announcedHourSchema, buildAnnouncedHour } from './notifications/announcedHours';
import { notificationContentSchema } from './notifications/notification';
import { type HourSlot, listRatedHours, listSlotsWithin } from './rateForecast';
import { ratingSchema } from './rating';
import { containsInstant, floorToHour, HOUR_MS, type Instant, instantSchema, MINUTE_MS } from './time';

export const DEFAULT_TIMEOUT_HOURS = 3;

const scheduledNotificationSchema = notificationContentSchema.extend({
  id: z.string(),
  fireAt: instantSchema,
  /** What its delivery announces, for a forecast worsening. */
  announcedHour: announcedHourSchema.nullable(),
});

export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;

export const paddleSessionSchema = z.object({
  state: z.enum(['active', 'ended']),
  locationId: z.string(),
  startedAt: instantSchema,
  timeoutMin: z.number().int(),
  autoOffSunset: z.boolean(),
  sunsetAt: instantSchema.nullable(),
  /** The last check in which both the forecast and the alerts loaded. */
  lastCheckAt: instantSchema.nullable(),
  lastRating: ratingSchema.nullable(),
  endReason: z.enum(['user', 'timeout', 'sunset']).nullable(),
  announcedHours: z.array(announcedHourSchema),
  sentNoticeIds: z.array(z.string()),
  scheduled: z.array(scheduledNotificationSchema),
  /** The ids in `scheduled` that the OS accepted; none when notifications are denied. */
  registeredIds: z.array(z.string()),
});

/** Paddling mode is off when there is no session. */
export type PaddleSession = z.infer<typeof paddleSessionSchema>;

export type EndReason = NonNullable<PaddleSession['endReason']>;

export type SessionTiming = Pick<PaddleSession, 'startedAt' | 'timeoutMin' | 'autoOffSunset' | 'sunsetAt'>;

export interface SessionOptions {
  timeoutHours: number;
  autoOffSunset: boolean;
}

export interface SessionEnd {
  time: Instant;
  reason: Exclude<EndReason, 'user'>;
}

/** The sun is down, and it set on the current local date. */
export function hasSunsetPassed(days: readonly DayForecast[], now: Instant): boolean {
  const today = days.find((day) => containsInstant(day.interval, now));
  if (!today || isDaylight(days, now)) return false;
  return today.daylight.some((interval) => interval.end <= now);
}

/** `null` when the sun does not set in `days`. */
export function findNextSunset(days: readonly DayForecast[], now: Instant): Instant | null {
  // Daylight that reaches midnight continues on the next day.
  const sunsets = days.flatMap((day) =>
    day.daylight.map(({ end }) => end).filter((end) => end < day.interval.end),
  );
  return sunsets.find((sunset) => sunset > now) ?? null;
}

export function getSessionTiming(
  options: SessionOptions,
  days: readonly DayForecast[],
  now: Instant,
): SessionTiming {
  const sunsetAt = hasSunsetPassed(days, now) ? null : findNextSunset(days, now);
  return {
    startedAt: now,
    timeoutMin: options.timeoutHours * 60,
    autoOffSunset: options.autoOffSunset && sunsetAt !== null,
    sunsetAt,
  };
}

export function getSessionEnd({ startedAt, timeoutMin, autoOffSunset, sunsetAt }: SessionTiming): SessionEnd {
  const timeoutAt = startedAt + timeoutMin * MINUTE_MS;
  if (autoOffSunset && sunsetAt !== null && sunsetAt < timeoutAt) return { time: sunsetAt, reason: 'sunset' };
  return { time: timeoutAt, reason: 'timeout' };
}

export function hasSessionExpired(session: SessionTiming, now: Instant): boolean {
  return now >= getSessionEnd(session).time;
}

/** The current and the next hour, which are the ones that notify. */
export function listWatchedSlots(slots: readonly HourSlot[], now: Instant): HourSlot[] {
  return listSlotsWithin(slots, { start: now, end: floorToHour(now) + 2 * HOUR_MS });
}

export function createSession(
  locationId: string,
  timing: SessionTiming,
  slots: readonly HourSlot[],
): PaddleSession {
  return {
    ...timing,
    state: 'active',
    locationId,
    lastCheckAt: null,
    lastRating: null,
    endReason: null,
    announcedHours: listRatedHours(listWatchedSlots(slots, timing.startedAt)).map(buildAnnouncedHour),
    sentNoticeIds: [],
    scheduled: [],
    registeredIds: [],
  };
}

/** Moves the end an hour later, unless it has passed. Extending past sunset overrides auto-off. */
export function extendSessionByHour(session: PaddleSession, now: Instant): PaddleSession {
  if (hasSessionExpired(session, now)) return session;
  const endsAt = getSessionEnd(session).time + HOUR_MS;
  return {
    ...session,
    timeoutMin: Math.round((endsAt - session.startedAt) / MINUTE_MS),
    autoOffSunset: session.autoOffSunset && session.sunsetAt !== null && endsAt <= session.sunsetAt,
  };
}
