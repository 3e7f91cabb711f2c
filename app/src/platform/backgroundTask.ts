import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// The system stores this name, so it must stay the same in every release.
const TASK = 'send-outbox';
const SHORTEST_INTERVAL_MINUTES = 15;

/**
 * Asks the system to run `job` now and then while the app is closed and the phone has a network.
 * Call it while the bundle loads: a start for this job alone renders nothing.
 */
export function runWhileClosed(job: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await job();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(console.warn);
}
