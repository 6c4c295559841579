import { z } from 'zod';

import { getRatingEffect, type RatingEffect } from './alertEffect';
import type { WaterType } from './location';
import { type Instant, instantSchema, type Interval } from './time';

/** Most severe first. */
export const SEVERITIES = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'] as const;

export type Severity = (typeof SEVERITIES)[number];

const alertSchema = z.object({
  id: z.string(),
  event: z.string(),
  severity: z.enum(SEVERITIES),
  headline: z.string().nullable(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
  areaDesc: z.string().nullable(),
  startsAt: instantSchema,
  /** `null` is "until further notice". */
  endsAt: instantSchema.nullable(),
  /** What identifies the event across its updates: the VTEC key, or else the ids of its messages. */
  eventKeys: z.array(z.string()),
  isMarine: z.boolean(),
  hasGeometry: z.boolean(),
});

export type Alert = z.infer<typeof alertSchema>;

export interface RatedAlert extends Alert {
  ratingEffect: RatingEffect;
}

export interface AlertFeed {
  alerts: Alert[];
  /** The response held a message that could not be read. */
  isIncomplete: boolean;
}

export const alertCacheSchema = z.object({
  fetchedAt: instantSchema,
  /** The point or zones that were queried. */
  query: z.string(),
  alerts: z.array(alertSchema),
  isIncomplete: z.boolean(),
});

export type AlertCache = z.infer<typeof alertCacheSchema>;

export function isMoreSevere(severity: Severity, other: Severity): boolean {
  return SEVERITIES.indexOf(severity) < SEVERITIES.indexOf(other);
}

export function getAlertInterval(alert: Alert): Interval {
  return { start: alert.startsAt, end: alert.endsAt ?? Infinity };
}

export function hasAlertEnded(alert: Alert, now: Instant): boolean {
  return alert.endsAt !== null && alert.endsAt <= now;
}

/** Drops ended alerts and repeated ids, and keeps the order of `alerts`. */
export function listActiveAlerts(alerts: readonly Alert[], waterType: WaterType, now: Instant): RatedAlert[] {
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));
  return [...alertsById.values()]
    .filter((alert) => !hasAlertEnded(alert, now))
    .map((alert) => ({ ...alert, ratingEffect: getRatingEffect(alert, waterType) }));
}

/** Most severe first, then earliest. */
export function sortAlerts(alerts: readonly RatedAlert[]): RatedAlert[] {
  return [...alerts].sort(
    (first, second) =>
      SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity) ||
      first.startsAt - second.startsAt,
  );
}

/** The alert that stands for a list: a started Avoid alert, then any Avoid alert, then the most severe. */
export function findLeadingAlert(alerts: readonly RatedAlert[], now: Instant): RatedAlert | null {
  const sortedAlerts = sortAlerts(alerts);
  const avoidAlerts = sortedAlerts.filter((alert) => alert.ratingEffect === 'Avoid');
  return avoidAlerts.find((alert) => alert.startsAt <= now) ?? avoidAlerts[0] ?? sortedAlerts[0] ?? null;
}

/** The tone of a notice about `alerts`: Avoid when any of them rates Avoid, or is Severe or Extreme. */
export function getAlertTone(alerts: readonly RatedAlert[]): 'Caution' | 'Avoid' {
  const hasSeriousAlert = alerts.some(
    (alert) => alert.ratingEffect === 'Avoid' || isMoreSevere(alert.severity, 'Moderate'),
  );
  return hasSeriousAlert ? 'Avoid' : 'Caution';
}

export interface SeverityGroup {
  severity: Severity;
  alerts: RatedAlert[];
}

export function groupBySeverity(alerts: readonly RatedAlert[]): SeverityGroup[] {
  return SEVERITIES.map((severity) => ({
    severity,
    alerts: alerts.filter((alert) => alert.severity === severity),
  })).filter((group) => group.alerts.length > 0);
}

/** An unreadable message may be the update of a cached alert, so an incomplete feed removes nothing. */
export function mergeAlertFeed(feed: AlertFeed, cachedAlerts: readonly Alert[]): Alert[] {
  if (!feed.isIncomplete) return feed.alerts;
  const feedKeys = new Set(feed.alerts.flatMap((alert) => alert.eventKeys));
  return [
    ...feed.alerts,
    ...cachedAlerts.filter((alert) => !alert.eventKeys.some((key) => feedKeys.has(key))),
  ];
}
