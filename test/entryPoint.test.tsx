import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { BackgroundTaskResult } from 'expo-background-task';
import { getAllScheduledNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createNwsTransport } from '@/api/nwsTransport';

import appConfig from '../app.config';
import { createAxiosAdapter } from './fakes/nws/axiosAdapter';
import { seedSession } from './fakes/scenarios/alertScenarios';
import { buildTornadoWarning } from './support/sampleAlerts';
import { advanceUntilSettled, createTestEnvironment } from './support/testEnvironment';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../app.config').default }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('@test/support/expoNotificationsMock').createExpoNotificationsMock(),
);
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('@/api/nwsTransport', () => {
  const actual = jest.requireActual('@/api/nwsTransport');
  return { ...actual, createNwsTransport: jest.fn(actual.createNwsTransport) };
});

// Loads index.ts as the OS does for a background task: on the storage of an earlier run, with nothing rendered.
beforeAll(async () => {
  const { nws, storage, notifications } = await createTestEnvironment({ seed: seedSession });
  await AsyncStorage.multiSet([...storage.items]);
  jest
    .mocked(getAllScheduledNotificationsAsync)
    .mockResolvedValue(notifications.listPending().map(({ id }) => ({ identifier: id })));
  nws.landAlerts = [buildTornadoWarning()];
  jest
    .mocked(createNwsTransport)
    .mockImplementation((options) =>
      jest
        .requireActual('@/api/nwsTransport')
        .createNwsTransport({ ...options, adapter: createAxiosAdapter(nws.handleRequest) }),
    );
  jest.requireActual('../index');
});

it('registers the root component', () => {
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});

it('names the app, its version and a contact to NWS', () => {
  expect(createNwsTransport).toHaveBeenLastCalledWith({
    userAgent: `Skeg/${appConfig.version} (${appConfig.extra!.feedbackAddress})`,
  });
});

it('checks conditions, notifies and saves from a cold background start with no UI', async () => {
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;

  expect(await advanceUntilSettled(runTask())).toBe(BackgroundTaskResult.Success);

  expect(jest.mocked(scheduleNotificationAsync).mock.calls[0]![0].content.title).toBe('Tornado Warning');
  expect(await AsyncStorage.getItem('skeg/notifiedEvents')).toContain('KLWX.TO.W.0001');
});
