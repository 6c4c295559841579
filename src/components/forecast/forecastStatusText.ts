import type { Instant } from '@/domain/time';
import { formatAge, formatDayAndTime } from '@/domain/timeText';

export const FORECAST_STATUS_TITLES = {
  loading: 'Loading forecast',
  needsConnection: 'Connect to load forecast',
  failed: "Couldn't load the forecast",
  limited: 'Limited forecast',
  waterPending: 'Checking the water',
  waterUnchecked: 'The water was not checked',
} as const;

export const STALE_ADVICE = 'Conditions may have changed. Reconnect before you launch.';

export function describeStaleAge(staleSince: Instant, now: Instant): string {
  return staleSince > now ? 'Stale · age unknown' : `Stale · ${formatAge(now - staleSince)} old`;
}

export function describeOfflineData(fetchedAt: Instant, timeZone: string, now: Instant): string {
  return `Offline – data from ${formatDayAndTime(fetchedAt, timeZone, now)}`;
}
