import type { RatedAlert } from '../alerts';
import { describeAlertTiming } from '../alertText';
import type { Factor } from '../factors';
import { capitalize, describeFactor, describeMissingFields, joinPhrases } from '../factorText';
import type { SavedLocation } from '../location';
import type { EndReason } from '../paddleSession';
import { listLimitingFactors, type RatedHour } from '../rateHour';
import type { Instant } from '../time';
import { formatDuration, formatTime } from '../timeText';
import type { UnitSystem } from '../units';
import { TRACKED_FACTOR_KEYS, type TrackedKey } from './announcedHours';
import type { NotificationContent } from './notification';

export interface TextContext {
  location: Pick<SavedLocation, 'id' | 'name' | 'timeZone'>;
  units: UnitSystem;
  now: Instant;
}

export const END_REASON_TEXT: Record<EndReason, string> = {
  user: 'You stopped it.',
  timeout: 'Your time is up.',
  sunset: 'The sun has set.',
};

export function buildAlertNotification(
  alert: RatedAlert,
  { location, now }: TextContext,
): NotificationContent {
  const effect = alert.ratingEffect ? ` Rates ${alert.ratingEffect}.` : '';
  return {
    title: alert.event,
    body: `${describeAlertTiming(alert, location.timeZone, now)} at ${location.name}.${effect}`,
    level: alert.ratingEffect === 'Avoid' ? 'Avoid' : 'Caution',
    target: { screen: 'Alerts', locationId: location.id },
  };
}

function listWorsenedFactors(hour: RatedHour, worsenedKeys: readonly TrackedKey[]): Factor[] {
  const limitingFactors = worsenedKeys.includes('overall') ? listLimitingFactors(hour) : [];
  return hour.factors.filter((factor) => {
    const isTrackedWorse = worsenedKeys.some((key) => key === TRACKED_FACTOR_KEYS[factor.kind]);
    return limitingFactors.includes(factor) || (isTrackedWorse && factor.rating !== 'Ideal');
  });
}

/** `null` when `namedAlerts`, which the same notification already names, are the only cause. */
export function buildWorseningNotification(
  hour: RatedHour,
  worsenedKeys: readonly TrackedKey[],
  namedAlerts: readonly RatedAlert[],
  { location, units, now }: TextContext,
): NotificationContent | null {
  const isOverallWorse = worsenedKeys.includes('overall');
  const causes = listWorsenedFactors(hour, worsenedKeys)
    .filter(
      (factor) => factor.kind !== 'alert' || !namedAlerts.some((alert) => alert.event === factor.alert.event),
    )
    .map((factor) => describeFactor(factor, units));
  if (isOverallWorse && hour.isIncomplete) causes.push(describeMissingFields(hour));
  if (causes.length === 0) return null;

  const { time } = hour.forecast;
  const timeText = time <= now ? 'now' : `from ${formatTime(time, location.timeZone)}`;
  const isAvoid = hour.rating === 'Avoid';
  return {
    title: `${isOverallWorse ? hour.rating : 'Getting worse'} ${timeText}`,
    body: `${capitalize(joinPhrases([...new Set(causes)]))}.${isAvoid ? ' Head for shore.' : ''}`,
    level: isAvoid ? 'Avoid' : 'Caution',
    target: { screen: 'HourDetail', locationId: location.id, time },
  };
}

function buildNotice(title: string, body: string, { location }: TextContext): NotificationContent {
  return { title, body, level: 'notice', target: { screen: 'Now', locationId: location.id } };
}

export function buildCheckGapNotification(lastCheckAt: Instant, context: TextContext): NotificationContent {
  const timeText = formatTime(lastCheckAt, context.location.timeZone);
  return buildNotice(
    'Conditions not checked',
    `Skeg hasn't been able to check since ${timeText}. Open it to look for new warnings.`,
    context,
  );
}

export function buildEndingSoonNotification(endsAt: Instant, context: TextContext): NotificationContent {
  return buildNotice(
    `${formatDuration(endsAt - context.now)} left`,
    `Paddling mode switches off at ${formatTime(endsAt, context.location.timeZone)}. Open Skeg to extend it.`,
    context,
  );
}

export function buildEndedNotification(reason: EndReason, context: TextContext): NotificationContent {
  return buildNotice(
    'Paddling mode ended',
    `${END_REASON_TEXT[reason]} Skeg is no longer watching conditions.`,
    context,
  );
}
