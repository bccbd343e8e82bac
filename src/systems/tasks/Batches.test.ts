import { createBatchRunner, mapInBatches } from '@/systems/tasks/Batches';
import { NULL_TASK_MONITOR, TaskCancelledError } from '@/systems/tasks/Tasks';

const INDEXES = Array.from({ length: 1500 }, (_, index) => index);

test('mapping keeps the order across batches', async () => {
  const results = await mapInBatches(INDEXES, String);

  expect(results.slice(999, 1001)).toEqual(['999', '1000']);
});

test('progress adds up over the calls of one runner', async () => {
  const reportProgress = jest.fn();
  const runInBatches = createBatchRunner({ ...NULL_TASK_MONITOR, reportProgress }, 1501);

  await runInBatches(INDEXES, jest.fn());
  await runInBatches([0], jest.fn());

  expect(reportProgress.mock.calls.map(([progress]) => progress.completedCount)).toEqual([
    1000, 1500, 1501,
  ]);
});

test('a cancellation stops before the next batch', async () => {
  const processBatch = jest.fn();
  const runInBatches = createBatchRunner({ ...NULL_TASK_MONITOR, isCancelled: () => true }, 1500);

  await expect(runInBatches(INDEXES, processBatch)).rejects.toThrow(TaskCancelledError);

  expect(processBatch).toHaveBeenCalledTimes(1);
});
