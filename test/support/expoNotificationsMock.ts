/** A `jest.mock` factory. The library cannot be loaded on the Android preset, which lacks its channel module. */
export function createExpoNotificationsMock() {
  return {
    AndroidImportance: { NONE: 2, MAX: 7 },
    AndroidNotificationPriority: { MAX: 'max' },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
    clearLastNotificationResponse: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}
