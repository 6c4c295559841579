import type { RatedAlert } from '../alerts';
import { formatAlertTiming } from '../alertText';
import type { SavedLocation } from '../location';
import type { EndReason } from '../paddleSession';
import type { RatedHour } from '../rateHour';
import type { Instant } from '../time';
import { formatDuration, formatTime } from '../timeText';
import type { UnitSystem } from '../units';
import type { NotificationContent } from './notification';
import { capitalize, joinPhrases } from '../text';

export interface TextContext {
  location: Pick<SavedLocation, 'id' | 'name' | 'timeZone'>;
  units: UnitSystem;
  now: Instant;
}

const END_REASON_TEXT: Record<EndReason, string> = {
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
    body: `${capitalize(formatAlertTiming(alert, location.timeZone, now))} at ${location.name}.${effect}`,
    level: alert.ratingEffect === 'Avoid' ? 'Avoid' : 'Caution',
    target: { screen: 'Alerts', locationId: location.id },
  };
}

/** `isOverallWorse` is `false` when only wind, gust or storm worsened. */
export function buildWorseningNotification(
  hour: RatedHour,
  isOverallWorse: boolean,
  causeTexts: readonly string[],
  { location, now }: TextContext,
): NotificationContent {
  const { time } = hour.forecast;
  const timeText = time <= now ? 'now' : `from ${formatTime(time, location.timeZone)}`;
  const isAvoid = hour.rating === 'Avoid';
  return {
    title: `${isOverallWorse ? hour.rating : 'Getting worse'} ${timeText}`,
    body: `${capitalize(joinPhrases([...new Set(causeTexts)]))}.${isAvoid ? ' Head for shore.' : ''}`,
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
    `Skeg hasn't been able to check since ${timeText}. Keep it open, and watch the sky.`,
    context,
  );
}

export function buildEndingSoonNotification(endsAt: Instant, context: TextContext): NotificationContent {
  return buildNotice(
    `${formatDuration(endsAt - context.now)} left`,
    `Paddling mode switches off at ${formatTime(endsAt, context.location.timeZone)}. Tap to extend it.`,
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
