import type { SqlReader, Transaction } from '@/systems/database/Database';
import { selectRow } from '@/systems/database/Statements';

export const FREE_LIST_LIMIT = 3;

export interface QuotaStatus {
  isUnlocked: boolean;
  createdFreeLists: number;
  canCreateList: boolean;
}

export class QuotaExceededError extends Error {
  constructor(createdFreeLists: number) {
    super(`createdFreeLists must be below ${FREE_LIST_LIMIT}, got ${createdFreeLists}`);
  }
}

/** Reads the free-list counter and whether the purchase has lifted its limit. */
export async function getQuotaStatus(reader: SqlReader): Promise<QuotaStatus> {
  const row = await selectRow<{ unlocked: number; createdFreeLists: number }>(
    reader,
    'SELECT unlocked, createdFreeLists FROM entitlement, quota'
  );
  const isUnlocked = row.unlocked === 1;
  return {
    isUnlocked,
    createdFreeLists: row.createdFreeLists,
    canCreateList: isUnlocked || row.createdFreeLists < FREE_LIST_LIMIT,
  };
}

/**
 * Counts one new list against the quota, or throws `QuotaExceededError`.
 * Returns false when the app is unlocked and nothing was counted.
 */
export async function consumeListQuota(transaction: Transaction): Promise<boolean> {
  const status = await getQuotaStatus(transaction);
  if (!status.canCreateList) {
    throw new QuotaExceededError(status.createdFreeLists);
  }
  if (status.isUnlocked) {
    return false;
  }
  await transaction.executeStatement('UPDATE quota SET createdFreeLists = createdFreeLists + 1');
  return true;
}

/** Formats the quota badge: "2 of 3 free lists used". */
export function formatQuotaUsage({ createdFreeLists }: QuotaStatus): string {
  return `${Math.min(createdFreeLists, FREE_LIST_LIMIT)} of ${FREE_LIST_LIMIT} free lists used`;
}
