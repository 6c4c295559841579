import { z } from 'zod';

import { type Alert, isMoreSevere, SEVERITIES } from '../alerts';
import { DAY_MS, type Instant, instantSchema } from '../time';

export const notifiedEventSchema = z.object({
  eventKeys: z.array(z.string()),
  /** The highest severity announced. */
  severity: z.enum(SEVERITIES),
  lapsesAt: instantSchema,
});

/** A weather event that the paddler has been told of, across all of its updates. */
export type NotifiedEvent = z.infer<typeof notifiedEventSchema>;

function findEvent(events: readonly NotifiedEvent[], alert: Alert): NotifiedEvent | undefined {
  return events.find((event) => event.eventKeys.some((key) => alert.eventKeys.includes(key)));
}

function extendEvent(event: NotifiedEvent, alert: Alert, now: Instant): NotifiedEvent {
  return {
    severity: event.severity,
    eventKeys: [...new Set([...event.eventKeys, ...alert.eventKeys])],
    lapsesAt: Math.max(event.lapsesAt, (alert.endsAt ?? now) + DAY_MS),
  };
}

/** A rise in severity counts as not yet notified. */
export function isAlertNotified(events: readonly NotifiedEvent[], alert: Alert): boolean {
  const event = findEvent(events, alert);
  return event !== undefined && !isMoreSevere(alert.severity, event.severity);
}

export function markAlertNotified(
  events: readonly NotifiedEvent[],
  alert: Alert,
  now: Instant,
): NotifiedEvent[] {
  const event = findEvent(events, alert) ?? { eventKeys: [], severity: alert.severity, lapsesAt: now };
  const severity = isMoreSevere(alert.severity, event.severity) ? alert.severity : event.severity;
  return [...events.filter((other) => other !== event), { ...extendEvent(event, alert, now), severity }];
}

/** Follows each known event through its updates in `alerts`, then drops those that ended a day ago. */
export function updateNotifiedEvents(
  events: readonly NotifiedEvent[],
  alerts: readonly Alert[],
  now: Instant,
): NotifiedEvent[] {
  return events
    .map((event) =>
      alerts
        .filter((alert) => findEvent([event], alert))
        .reduce((extended, alert) => extendEvent(extended, alert, now), event),
    )
    .filter((event) => event.lapsesAt > now);
}
