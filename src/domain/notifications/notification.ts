import { z } from 'zod';

import { instantSchema } from '../time';

export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('Now'), locationId: z.string() }),
  z.object({ screen: z.literal('Alerts'), locationId: z.string() }),
  z.object({ screen: z.literal('HourDetail'), locationId: z.string(), time: instantSchema }),
]);

/** The screen that a tap opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** `notice` is about the session itself; the others are about the weather. */
  level: z.enum(['Avoid', 'Caution', 'notice']),
  target: notificationTargetSchema,
});

export type NotificationContent = z.infer<typeof notificationContentSchema>;

export type NotificationLevel = NotificationContent['level'];

const LEVEL_RANKS: Record<NotificationLevel, number> = { notice: 0, Caution: 1, Avoid: 2 };

/** Joins the causes of one check into one notification, titled by the most urgent. */
export function combineNotifications(parts: readonly NotificationContent[]): NotificationContent | null {
  const [lead, ...others] = [...parts].sort(
    (first, second) => LEVEL_RANKS[second.level] - LEVEL_RANKS[first.level],
  );
  if (!lead) return null;
  const { title, body, level, target } = lead;
  return {
    title,
    body: [body, ...others.map((part) => `${part.title}: ${part.body}`)].join('\n'),
    level,
    target,
  };
}

function isAboutAlert({ target }: NotificationContent): boolean {
  return target.screen === 'Alerts';
}

/**
 * `warning` replaces those of `warnings` that are no more urgent, so each level appears at most once.
 * An official alert that has not been dismissed is merged into it instead.
 */
export function addWarning(
  warnings: readonly NotificationContent[],
  warning: NotificationContent,
): NotificationContent[] {
  const moreUrgent = warnings.filter(({ level }) => LEVEL_RANKS[level] > LEVEL_RANKS[warning.level]);
  const unreadAlerts = warnings.filter((other) => !moreUrgent.includes(other) && isAboutAlert(other));
  const parts = isAboutAlert(warning) ? [warning, ...unreadAlerts] : [...unreadAlerts, warning];
  return [...moreUrgent, combineNotifications(parts) ?? warning];
}
