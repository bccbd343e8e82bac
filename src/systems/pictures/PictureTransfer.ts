import { MalformedImageError } from '@/systems/images/ImageErrors';
import { detectFullDisk, isNotEnoughSpaceError } from '@/systems/storage/StorageErrors';
import { TaskCancelledError, type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';
import type { FileSystem } from '@/types/services/FileSystem';
import { logError } from '@/utils/logError';

/** Affects one picture. The transfer continues with the next. */
export type FailureReason = 'undecodable' | 'tooLarge' | 'missing' | 'unexpected';

/** Would affect every remaining picture, so it ends the transfer. */
export type StopReason = 'cancelled' | 'denied' | 'diskFull';

export interface TransferFailure<Item> {
  item: Item;
  /** The item's index in the transfer. */
  index: number;
  reason: FailureReason;
}

export interface TransferResult<Item> {
  totalCount: number;
  transferredCount: number;
  failures: TransferFailure<Item>[];
  /** Null when every item was attempted. */
  stopReason: StopReason | null;
}

/** An expected failure of `transferItem`. */
export class TransferError extends Error {
  readonly reason: FailureReason | StopReason;

  constructor(reason: FailureReason | StopReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Runs `transferItem` on one item at a time. Items that were transferred before a stop remain. */
export async function runTransfer<Item>(
  files: FileSystem,
  items: Item[],
  monitor: TaskMonitor,
  transferItem: (item: Item) => Promise<void>
): Promise<TransferResult<Item>> {
  const totalCount = items.length;
  const failures: TransferFailure<Item>[] = [];
  let transferredCount = 0;
  for (const [index, item] of items.entries()) {
    monitor.reportProgress({ completedCount: index, totalCount });
    try {
      throwIfCancelled(monitor);
      await detectFullDisk(files, () => transferItem(item));
      transferredCount += 1;
    } catch (error) {
      const reason = classifyError(error);
      if (reason === 'cancelled' || reason === 'denied' || reason === 'diskFull') {
        return { totalCount, transferredCount, failures, stopReason: reason };
      }
      failures.push({ item, index, reason });
    }
  }
  monitor.reportProgress({ completedCount: totalCount, totalCount });
  return { totalCount, transferredCount, failures, stopReason: null };
}

function classifyError(error: unknown): FailureReason | StopReason {
  if (error instanceof TransferError) {
    return error.reason;
  }
  if (error instanceof TaskCancelledError) {
    return 'cancelled';
  }
  if (error instanceof MalformedImageError) {
    return 'undecodable';
  }
  if (isNotEnoughSpaceError(error)) {
    return 'diskFull';
  }
  logError('transferItem', error);
  return 'unexpected';
}
