import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ScheduledNotification } from '@/domain/paddleSession';
import { HOUR_MS } from '@/domain/time';

import { createExpoNotifications } from './expoNotifications';

jest.mock('expo-notifications', () =>
  jest.requireActual('@test/support/expoNotificationsMock').createExpoNotificationsMock(),
);

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

const NOW = Date.parse('2027-05-28T13:41:00Z');
const NOTIFICATION: ScheduledNotification = {
  id: 'worsening',
  fireAt: NOW + HOUR_MS,
  title: 'Avoid from 12 PM',
  body: 'Wind of 18 mph.',
  level: 'Avoid',
  target: { screen: 'HourDetail', locationId: 'annapolis', time: NOW + 2 * HOUR_MS },
  announcedHour: null,
};

function setPermission(status: string, granted = status === 'granted') {
  library.getPermissionsAsync.mockResolvedValue({ status, granted });
  library.requestPermissionsAsync.mockResolvedValue({ status, granted });
}

function getLastRequest() {
  return library.scheduleNotificationAsync.mock.lastCall![0];
}

function buildResponse(data: unknown) {
  return { notification: { request: { content: { data: JSON.parse(JSON.stringify(data)) } } } };
}

const removeListener = jest.fn();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  setPermission('granted');
  library.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.MAX });
  library.getLastNotificationResponse.mockReturnValue(null);
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

describe('delivery', () => {
  it('shows and sounds a notification that arrives in the foreground', async () => {
    createExpoNotifications();

    const [handler] = library.setNotificationHandler.mock.lastCall!;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  it('posts with a trigger that has the channel and no date', async () => {
    await createExpoNotifications().post(NOTIFICATION);

    expect(getLastRequest().trigger).toEqual({ channelId: 'warnings' });
  });

  it.each(['post', 'schedule'] as const)('%s sends time-sensitive content with sound', async (method) => {
    await createExpoNotifications()[method](NOTIFICATION);

    expect(getLastRequest().content).toMatchObject({
      title: NOTIFICATION.title,
      body: NOTIFICATION.body,
      sound: true,
      interruptionLevel: 'timeSensitive',
    });
  });

  it.each(['post', 'schedule'] as const)('%s sets up the channel itself, on Android only', async (method) => {
    await createExpoNotifications()[method](NOTIFICATION);

    const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(isAndroid ? ['warnings'] : []);
  });

  it('schedules by date, under the id of the notification', async () => {
    await createExpoNotifications().schedule(NOTIFICATION);

    expect(getLastRequest()).toMatchObject({
      identifier: 'worsening',
      trigger: { type: 'date', date: NOTIFICATION.fireAt, channelId: 'warnings' },
    });
  });

  it('rejects a fireAt that is not in the future', async () => {
    await expect(createExpoNotifications().schedule({ ...NOTIFICATION, fireAt: NOW })).rejects.toThrow(
      RangeError,
    );
  });

  it('lists the ids that the OS still holds', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'ended', content: {} }]);

    expect(await createExpoNotifications().listPendingIds()).toEqual(['ended']);
  });

  it('cancels every scheduled notification', async () => {
    await createExpoNotifications().cancelScheduled();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['undetermined', false],
  ])('reads the status %s as %s, with no prompt', async (status, expected) => {
    setPermission(status);

    expect(await createExpoNotifications().hasPermission()).toBe(expected);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is denied when Android holds the permission with notifications switched off', async () => {
    setPermission('denied', true);

    expect(await createExpoNotifications().hasPermission()).toBe(false);
  });

  it('is denied on Android when the channel is blocked', async () => {
    library.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createExpoNotifications().hasPermission()).toBe(!isAndroid);
  });

  it('prompts after the Android channel exists', async () => {
    library.requestPermissionsAsync.mockImplementation(async () => {
      expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
      return { status: 'granted' };
    });

    expect(await createExpoNotifications().requestPermission()).toBe(true);
    expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  async function postAndBuildResponse() {
    await createExpoNotifications().post(NOTIFICATION);
    return buildResponse(getLastRequest().content.data);
  }

  function subscribeMockListener() {
    const listener = jest.fn();
    const unsubscribe = createExpoNotifications().subscribeToTaps(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall!;
    return { listener, unsubscribe, emitResponse };
  }

  it('reports the target of the tapped notification', async () => {
    const { listener, emitResponse } = subscribeMockListener();

    emitResponse(await postAndBuildResponse());

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  it('reports the tap that launched the app, and clears it', async () => {
    library.getLastNotificationResponse.mockReturnValue(await postAndBuildResponse());

    const { listener } = subscribeMockListener();

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('ignores a notification with no valid target', () => {
    const { listener, emitResponse } = subscribeMockListener();

    emitResponse(buildResponse({ screen: 'Unknown' }));

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its listener on unsubscribe', () => {
    subscribeMockListener().unsubscribe();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
