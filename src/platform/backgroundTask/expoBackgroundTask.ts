import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './BackgroundTask';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 60;

export const expoBackgroundTask: BackgroundTask = {
  register(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
