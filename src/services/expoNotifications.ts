import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { type NotificationContent, notificationTargetSchema } from '@/domain/notifications/notification';

import type { NotificationService } from './Services';

const CHANNEL_ID = 'warnings';

/**
 * Android shows the permission prompt only once a channel exists, and sends a notification with no channel
 * to a generic one. Setting it again keeps the user's choices. `null` on iOS, which has no channels.
 */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Paddling warnings',
    description: 'Weather alerts, worsening conditions and the end of paddling mode',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

async function resolvePermission(
  getStatus: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<boolean> {
  const channel = await ensureChannel();
  // On Android 13 and later, `granted` ignores whether notifications are switched off; `status` does not.
  const { status } = await getStatus();
  return (
    status === Notifications.PermissionStatus.GRANTED &&
    channel?.importance !== Notifications.AndroidImportance.NONE
  );
}

function buildContent({ title, body, target }: NotificationContent): Notifications.NotificationContentInput {
  return {
    title,
    body,
    data: notificationTargetSchema.encode(target),
    sound: true,
    interruptionLevel: 'timeSensitive',
    priority: Notifications.AndroidNotificationPriority.MAX,
  };
}

export function createExpoNotifications(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: () => resolvePermission(Notifications.getPermissionsAsync),

    requestPermission: () => resolvePermission(Notifications.requestPermissionsAsync),

    async post(notification) {
      await ensureChannel();
      // A trigger with only a channel is delivered at once. On iOS the library replaces it with `null`.
      await Notifications.scheduleNotificationAsync({
        content: buildContent(notification),
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async schedule(notification) {
      await ensureChannel();
      // Android accepts a past date and drops it, which would then read as delivered.
      if (notification.fireAt <= Date.now())
        throw new RangeError(`fireAt of ${notification.id} is in the past`);
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: buildContent(notification),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),

    listPendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),

    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const target = notificationTargetSchema.safeParse(response?.notification.request.content.data);
        if (!target.success) return;
        Notifications.clearLastNotificationResponse();
        listener(target.data);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
