import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundFetchService } from '../interfaces/notifications';

const TASK_NAME = 'belltower-background-fetch';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundFetch: BackgroundFetchService = {
  defineTask(handler) {
    TaskManager.defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  register: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
