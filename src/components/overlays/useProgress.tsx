import { observable } from '@legendapp/state';
import { ProgressSheet } from '@/components/overlays/ProgressSheet';
import { useOverlays } from '@/hooks/useRuntime';
import type { Progress, TaskMonitor } from '@/systems/tasks/Tasks';

/** Returns a function that runs a task behind a sheet with a progress bar and Cancel. */
export function useProgress() {
  const { showBlockingSheet } = useOverlays();

  return async function runWithProgress<Result>(
    title: string,
    task: (monitor: TaskMonitor) => Promise<Result>
  ): Promise<Result> {
    const progress$ = observable<Progress>({ completedCount: 0, totalCount: 0 });
    const isCancelled$ = observable(false);
    const closeSheet = showBlockingSheet(() => (
      <ProgressSheet title={title} progress$={progress$} isCancelled$={isCancelled$} />
    ));
    try {
      return await task({
        reportProgress: (progress) => progress$.set(progress),
        isCancelled: () => isCancelled$.peek(),
      });
    } finally {
      closeSheet();
    }
  };
}
