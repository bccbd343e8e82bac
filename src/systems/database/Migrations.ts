import { migrateToVersion1 } from '@/systems/database/migrations/Version1';
import { runInTransaction } from '@/systems/database/Transactions';
import type { SqlDriver } from '@/types/services/SqlDriver';

/** The entry at index N migrates schema version N to N + 1. Released entries never change. */
const MIGRATIONS = [migrateToVersion1];

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, got ${schemaVersion}`);
  }
}

/** Reads `user_version`. Throws `NewerDatabaseError` when this app version cannot open it. */
export async function getSupportedSchemaVersion(driver: SqlDriver): Promise<number> {
  const [row] = await driver.executeStatement('PRAGMA user_version');
  const schemaVersion = Number(row?.user_version);
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(schemaVersion);
  }
  return schemaVersion;
}

/** Applies each migration after `schemaVersion` in its own transaction. */
export async function applyMigrations(
  driver: SqlDriver,
  schemaVersion: number,
  generateId: () => string
): Promise<void> {
  for (const [index, applyMigration] of MIGRATIONS.entries()) {
    if (index >= schemaVersion) {
      await runInTransaction(driver, async () => {
        await applyMigration(driver, generateId);
        await driver.executeStatement(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}
