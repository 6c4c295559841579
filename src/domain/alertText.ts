import { type Alert, groupBySeverity, type RatedAlert } from './alerts';
import { getLocalDate } from './localTime';
import type { Instant } from './time';
import { formatDatedTime, formatDayAndTime, formatTime } from './timeText';

/** "1 Severe, 2 Minor" */
export function formatSeverityCounts(alerts: readonly RatedAlert[]): string {
  return groupBySeverity(alerts)
    .map((group) => `${group.alerts.length} ${group.severity}`)
    .join(', ');
}

/** "from 3 PM" before it starts, then "until 6 PM". */
export function formatAlertTiming({ startsAt, endsAt }: Alert, timeZone: string, now: Instant): string {
  if (startsAt > now) return `from ${formatDayAndTime(startsAt, timeZone, now)}`;
  return `until ${endsAt === null ? 'further notice' : formatDayAndTime(endsAt, timeZone, now)}`;
}

/** "Small Craft Advisory until 6 PM" */
export function describeAlertTiming(alert: Alert, timeZone: string, now: Instant): string {
  return `${alert.event} ${formatAlertTiming(alert, timeZone, now)}`;
}

/** "Fri 3 PM – 9 PM", "Fri 3 PM – Sat 6 AM" or "Fri 3 PM until further notice". */
export function formatAlertPeriod({ startsAt, endsAt }: Alert, timeZone: string, now: Instant): string {
  const startText = formatDatedTime(startsAt, timeZone, now);
  if (endsAt === null) return `${startText} until further notice`;
  const isSameDay = getLocalDate(startsAt, timeZone) === getLocalDate(endsAt, timeZone);
  return `${startText} – ${isSameDay ? formatTime(endsAt, timeZone) : formatDatedTime(endsAt, timeZone, now)}`;
}
