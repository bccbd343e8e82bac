import { useProgress } from '@/components/overlays/useProgress';
import { ITEMS_PER_BATCH } from '@/systems/tasks/Batches';
import { NULL_TASK_MONITOR, type TaskMonitor } from '@/systems/tasks/Tasks';

/** `useProgress` for a change to `itemCount` rows. A single batch is too brief to need a sheet. */
export function useBulkProgress() {
  const runWithProgress = useProgress();

  return function runBulkTask(
    title: string,
    itemCount: number,
    task: (monitor: TaskMonitor) => Promise<void>
  ) {
    return itemCount > ITEMS_PER_BATCH ? runWithProgress(title, task) : task(NULL_TASK_MONITOR);
  };
}
