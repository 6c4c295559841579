import * as Notifications from 'expo-notifications';

import { type NotificationContent, notificationTargetSchema } from '@/domain/notifications/notification';

import type { NotificationService } from './Services';

const CHANNEL_ID = 'warnings';

// Android shows the permission prompt only once a channel exists. On iOS this does nothing.
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Paddling warnings',
    description: 'Weather alerts, worsening conditions and the end of paddling mode',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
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
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async post(notification) {
      await Notifications.scheduleNotificationAsync({
        content: buildContent(notification),
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async schedule(notification) {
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
