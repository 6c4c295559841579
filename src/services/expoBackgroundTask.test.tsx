import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { defineBackgroundTask, expoBackgroundTask } from './expoBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTask(runCheck = async () => undefined) {
  defineBackgroundTask(runCheck);
  const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  return { taskName, runTask };
}

it('registers the defined task at the shortest interval, 15 minutes', async () => {
  const { taskName } = defineTask();

  await expoBackgroundTask.setRegistered(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('unregisters the defined task', async () => {
  const { taskName } = defineTask();

  await expoBackgroundTask.setRegistered(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

it('reports Success when the check resolves', async () => {
  expect(await defineTask().runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

it('reports Failed when the check rejects', async () => {
  const { runTask } = defineTask(() => Promise.reject(new Error('Simulated failure')));

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
