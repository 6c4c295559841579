import { getSessionEnd, type PaddleSession, type ScheduledNotification } from '../paddleSession';
import { type Instant, MINUTE_MS } from '../time';
import type { NotificationContent } from './notification';
import {
  buildCheckGapNotification,
  buildEndedNotification,
  buildEndingSoonNotification,
  type TextContext,
} from './notificationText';

const ENDING_SOON_LEAD_MS = 30 * MINUTE_MS;
const CHECK_GAP_MS = 30 * MINUTE_MS;

export const ENDED_NOTICE_ID = 'ended';

function buildScheduledNotice(
  id: string,
  fireAt: Instant,
  content: NotificationContent,
): ScheduledNotification {
  return { ...content, id, fireAt, announcedHour: null };
}

/** The unsent notices about the session itself, due or not. */
export function listUnsentNotices(session: PaddleSession, context: TextContext): ScheduledNotification[] {
  const end = getSessionEnd(session);
  const endingSoonAt = end.time - ENDING_SOON_LEAD_MS;
  const lastCheckAt = session.lastCheckAt ?? session.startedAt;
  const checkGapAt = lastCheckAt + CHECK_GAP_MS;

  const notices: ScheduledNotification[] = [];
  if (checkGapAt < endingSoonAt) {
    notices.push(
      buildScheduledNotice('check-gap', checkGapAt, buildCheckGapNotification(lastCheckAt, context)),
    );
  }
  if (endingSoonAt > session.startedAt) {
    const content = buildEndingSoonNotification(end.time, {
      ...context,
      now: Math.max(context.now, endingSoonAt),
    });
    // The id holds the end time, so that an extended session gets a new notice.
    notices.push(buildScheduledNotice(`ending-soon-${end.time}`, endingSoonAt, content));
  }
  notices.push(buildScheduledNotice(ENDED_NOTICE_ID, end.time, buildEndedNotification(end.reason, context)));
  return notices.filter((notice) => !session.sentNoticeIds.includes(notice.id));
}
