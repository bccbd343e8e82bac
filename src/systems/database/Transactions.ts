import type { SqlDriver } from '@/types/services/SqlDriver';

/** Wraps `operation` in BEGIN and COMMIT, and rolls back when either rejects. */
export async function runInTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>
): Promise<Result> {
  await driver.executeStatement('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.executeStatement('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(driver);
    throw error;
  }
}

async function rollBackTransaction(driver: SqlDriver): Promise<void> {
  try {
    await driver.executeStatement('ROLLBACK');
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may already have rolled back.
    if (!String(error).includes('no transaction is active')) {
      throw error;
    }
  }
}
