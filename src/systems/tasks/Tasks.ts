export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** Passed to operations that can take more than a second. */
export interface TaskMonitor {
  reportProgress(progress: Progress): void;
  isCancelled(): boolean;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its TaskMonitor');
  }
}

/** A monitor for callers that show no progress and never cancel. */
export const NULL_TASK_MONITOR: TaskMonitor = {
  reportProgress: () => undefined,
  isCancelled: () => false,
};

/** Throws `TaskCancelledError`, for which the UI shows no message. */
export function throwIfCancelled(monitor: TaskMonitor): void {
  if (monitor.isCancelled()) {
    throw new TaskCancelledError();
  }
}

/** Lets pending touches and renders run. Call it between slices of synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
