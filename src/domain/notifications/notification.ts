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

/** Joins the causes of one check into one notification, titled by the first. */
export function combineNotifications(parts: readonly NotificationContent[]): NotificationContent | null {
  const [first, ...others] = parts;
  if (!first) return null;
  return {
    ...first,
    body: [first.body, ...others.map((part) => `${part.title}: ${part.body}`)].join('\n'),
    level: parts.some((part) => part.level === 'Avoid') ? 'Avoid' : first.level,
  };
}
