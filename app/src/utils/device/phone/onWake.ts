import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'resume-jobs';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads: a wake that finds its task undefined unregisters it. */
export function onWake(work: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await work();
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
