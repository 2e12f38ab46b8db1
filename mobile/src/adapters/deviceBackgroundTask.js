// The backgroundTask adapter on expo-background-task. The system decides when the task runs.
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "crewbinder-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundTask = {
  /** Call this while the entry file loads: the system runs the task with no view mounted. */
  register(runTask) {
    defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTaskResult.Success;
    });
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
