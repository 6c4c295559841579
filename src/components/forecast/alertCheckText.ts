import type { Instant } from '@/domain/time';
import { formatDayAndTime } from '@/domain/timeText';
import type { AlertCheck } from '@/store/selectors/alerts';

/** What to say when no alert is listed. */
export const ALERT_CHECK_TITLES: Record<AlertCheck['status'], string> = {
  checking: 'Checking alerts',
  checked: 'No active alerts for this area',
  failed: "Couldn't check alerts",
  outsideUs: 'Alerts unavailable outside the US',
};

export const INCOMPLETE_ALERTS_TITLE = 'Alert list may be incomplete';
export const INCOMPLETE_ALERTS_MESSAGE = "One alert couldn't be read. Check weather.gov before you launch.";

/** Never the all-clear when a message of the feed could not be read. */
export function getAlertCheckTitle({ status, isIncomplete }: AlertCheck): string {
  return status === 'checked' && isIncomplete ? INCOMPLETE_ALERTS_TITLE : ALERT_CHECK_TITLES[status];
}

export function describeLastAlertCheck({ checkedAt }: AlertCheck, timeZone: string, now: Instant): string {
  return checkedAt === null
    ? 'A warning may be in effect.'
    : `Last checked ${formatDayAndTime(checkedAt, timeZone, now)}.`;
}
