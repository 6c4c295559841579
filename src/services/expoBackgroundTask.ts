import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTaskService } from './Services';

const TASK_NAME = 'check-conditions';
// The shortest that either platform allows. The default is 12 hours or more.
const MINIMUM_INTERVAL_MIN = 15;

/** Must be called while the entry module loads, because the OS can start the app with no UI. */
export function defineBackgroundTask(runCheck: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    runCheck().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const expoBackgroundTask: BackgroundTaskService = {
  setRegistered: (isRegistered) =>
    isRegistered
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
