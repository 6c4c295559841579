import { getAlertInterval, isMoreSevere, type RatedAlert, sortAlerts } from '../alerts';
import { areOverlapping, type Interval, listHourStarts } from '../time';
import {
  type AnnouncedHour,
  IDEAL_RATINGS,
  recordAnnouncedHour,
  type TrackedRatings,
} from './announcedHours';
import { isAlertNotified, markAlertNotified, type NotifiedEvent } from './notifiedEvents';

export interface AlertPlan {
  /** One alert for each event to announce, most severe first. */
  newAlerts: RatedAlert[];
  notifiedEvents: NotifiedEvent[];
}

// Severity alone is not enough: a Small Craft Advisory is Minor.
function isNotifiable(alert: RatedAlert, watchedInterval: Interval): boolean {
  if (isMoreSevere(alert.severity, 'Moderate')) return true;
  return alert.ratingEffect !== null && areOverlapping(getAlertInterval(alert), watchedInterval);
}

/** `watchedInterval` starts now. */
export function planAlerts(
  alerts: readonly RatedAlert[],
  notifiedEvents: NotifiedEvent[],
  watchedInterval: Interval,
): AlertPlan {
  const plan: AlertPlan = { newAlerts: [], notifiedEvents };
  for (const alert of sortAlerts(alerts)) {
    if (!isNotifiable(alert, watchedInterval) || isAlertNotified(plan.notifiedEvents, alert)) continue;
    plan.newAlerts.push(alert);
    plan.notifiedEvents = markAlertNotified(plan.notifiedEvents, alert, watchedInterval.start);
  }
  return plan;
}

/** An alert's notification states its effect, so the hours that it covers are not announced again for it. */
export function recordAlertHours(
  records: AnnouncedHour[],
  alerts: readonly RatedAlert[],
  watchedInterval: Interval,
): AnnouncedHour[] {
  const updates = alerts.flatMap((alert) => {
    const { start, end } = getAlertInterval(alert);
    const ratings: TrackedRatings = { ...IDEAL_RATINGS, overall: alert.ratingEffect ?? 'Ideal' };
    const covered = {
      start: Math.max(start, watchedInterval.start),
      end: Math.min(end, watchedInterval.end),
    };
    return listHourStarts(covered).map((time): AnnouncedHour => ({ time, ratings, isWatched: false }));
  });
  return updates.reduce(recordAnnouncedHour, records);
}
