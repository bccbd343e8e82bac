import { installChangeTracking, takeChangedTableNames } from '@/systems/database/ChangeTracking';
import { applyMigrations, getSupportedSchemaVersion } from '@/systems/database/Migrations';
import { runInTransaction } from '@/systems/database/Transactions';
import type { Services } from '@/types/Services';
import type { SqlDriver, SqlParameter } from '@/types/services/SqlDriver';
import { createTaskQueue } from '@/utils/createTaskQueue';

/** Read access. Both a `Database` and a `Transaction` provide it. */
export interface SqlReader {
  selectRows<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  executeStatement(sql: string, parameters?: SqlParameter[]): Promise<unknown>;
  generateId(): string;
}

export type CommitListener = (changedTableNames: string[]) => void;

export interface Database extends SqlReader {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. `operation` must use its
   * `transaction` argument: a call to the `Database` would wait behind it forever.
   */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Returns the unsubscribe function. */
  subscribeToCommits(listener: CommitListener): () => void;
}

/** Opens and migrates the database. One from a newer app version is refused unchanged. */
export async function openDatabase(
  services: Pick<Services, 'openSqlDriver' | 'generateId'>
): Promise<Database> {
  const driver = await services.openSqlDriver();
  try {
    // Checked first, because setting the journal mode writes to the file.
    const schemaVersion = await getSupportedSchemaVersion(driver);
    await driver.executeStatement('PRAGMA journal_mode = WAL');
    // Files are deleted after their rows, so a commit must survive a power loss.
    await driver.executeStatement('PRAGMA synchronous = FULL');
    await driver.executeStatement('PRAGMA foreign_keys = ON');
    // Android gives SQLite no writable temporary directory.
    await driver.executeStatement('PRAGMA temp_store = MEMORY');
    // In KiB. With the default of 2 MB, a bulk change writes and rereads each index page many times.
    await driver.executeStatement('PRAGMA cache_size = -32768');
    await applyMigrations(driver, schemaVersion, services.generateId);
    await installChangeTracking(driver);
  } catch (error) {
    driver.closeConnection();
    throw error;
  }
  return createDatabase(driver, services.generateId);
}

function createDatabase(driver: SqlDriver, generateId: () => string): Database {
  // A statement outside the queue would join whichever transaction is open on the connection.
  const enqueueTask = createTaskQueue();
  const listeners = new Set<CommitListener>();

  const transaction: Transaction = {
    generateId,
    executeStatement: driver.executeStatement,
    // The driver cannot know a statement's columns; the caller declares them as `Row`.
    selectRows: <Row>(sql: string, parameters?: SqlParameter[]) =>
      driver.executeStatement(sql, parameters) as Promise<Row[]>,
  };

  return {
    selectRows: (sql, parameters) => enqueueTask(() => transaction.selectRows(sql, parameters)),

    async runTransaction(operation) {
      const { result, changedTableNames } = await enqueueTask(() =>
        runInTransaction(driver, async () => ({
          result: await operation(transaction),
          changedTableNames: await takeChangedTableNames(driver),
        }))
      );
      for (const listener of listeners) {
        listener(changedTableNames);
      }
      return result;
    },

    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
