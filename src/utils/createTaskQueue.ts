export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let lastSettlement: Promise<unknown> = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastSettlement.then(task);
    // The caller receives a rejection through `result`; it must not fail the following tasks.
    lastSettlement = result.catch(() => undefined);
    return result;
  };
}
