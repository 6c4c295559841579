import { ALERT_CHECK_TITLES, INCOMPLETE_ALERTS_TITLE } from '@/components/forecast/alertCheckText';
import {
  describeOfflineData,
  describeStaleAge,
  FORECAST_STATUS_TITLES,
} from '@/components/forecast/forecastStatusText';
import { findLeadingAlert, getAlertTone } from '@/domain/alerts';
import { describeAlertTiming } from '@/domain/alertText';
import { isColdWaterLikely } from '@/domain/coldWater';
import type { SavedLocation } from '@/domain/location';
import { selectAlertCheck, selectAlerts } from '@/store/selectors/alerts';
import { selectForecastStatus, selectRatedForecast } from '@/store/selectors/forecast';
import type { AppData, FailureKind } from '@/store/state';

/** In the order that a card lists them. */
export const NOTICE_KINDS = [
  'avoidAlert',
  'cautionAlert',
  'loadFailure',
  'stale',
  'offline',
  'limited',
  'alertsUnchecked',
  'alertsPending',
  'alertsIncomplete',
  'waterUnchecked',
  'waterPending',
  'coldWater',
] as const;

export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** The text of each notice that applies. */
type LaunchNotices = Partial<Record<NoticeKind, string | false>>;

const LOAD_FAILURE_TEXT = `${FORECAST_STATUS_TITLES.failed}. Pull to retry`;

const FAILURE_TEXTS: Record<FailureKind, string> = {
  offline: FORECAST_STATUS_TITLES.needsConnection,
  unavailable: LOAD_FAILURE_TEXT,
  unreadable: LOAD_FAILURE_TEXT,
  outsideCoverage: 'The weather service does not cover this spot',
};

function selectForecastNotices(state: AppData, location: SavedLocation): LaunchNotices {
  const { days, hasForecast, staleSince } = selectRatedForecast(state, location);
  const { failure, fetchedAt, isLoading, isOffline, isLimited, isWaterUnchecked, isWaterPending } =
    selectForecastStatus(state, location);
  if (isLoading) return {};
  if (!hasForecast || fetchedAt === null) return { loadFailure: FAILURE_TEXTS[failure ?? 'unavailable'] };

  const mayBeCold = !location.waterTemperature && isColdWaterLikely(days.map((day) => day.forecast));
  return {
    stale: staleSince !== null && describeStaleAge(staleSince, state.now),
    offline: isOffline && describeOfflineData(fetchedAt, location.timeZone, state.now),
    limited: isLimited && FORECAST_STATUS_TITLES.limited,
    waterUnchecked: isWaterUnchecked && FORECAST_STATUS_TITLES.waterUnchecked,
    waterPending: isWaterPending && FORECAST_STATUS_TITLES.waterPending,
    coldWater: mayBeCold && 'The water may be cold, and is not rated',
  };
}

function selectAlertNotices(state: AppData, location: SavedLocation): LaunchNotices {
  const alerts = selectAlerts(state, location);
  const leadingAlert = findLeadingAlert(alerts, state.now);
  const alertKind = getAlertTone(alerts) === 'Avoid' ? 'avoidAlert' : 'cautionAlert';
  const otherAlertsText = alerts.length > 1 ? `, and ${alerts.length - 1} more` : '';
  const check = selectAlertCheck(state, location);
  const status = location.outsideUsFix ? 'outsideUs' : check.status;
  return {
    [alertKind]:
      leadingAlert !== null &&
      describeAlertTiming(leadingAlert, location.timeZone, state.now) + otherAlertsText,
    alertsUnchecked: (status === 'failed' || status === 'outsideUs') && ALERT_CHECK_TITLES[status],
    alertsPending: status === 'checking' && ALERT_CHECK_TITLES.checking,
    alertsIncomplete: check.isIncomplete && INCOMPLETE_ALERTS_TITLE,
  };
}

/** A card's alerts, and everything that its ratings do not know. */
export function selectLaunchNotices(state: AppData, location: SavedLocation): LaunchNotices {
  return { ...selectForecastNotices(state, location), ...selectAlertNotices(state, location) };
}
