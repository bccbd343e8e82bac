import { DICTIONARY_SCHEMA } from '@/systems/database/migrations/Version1Dictionary';
import { LIST_SCHEMA } from '@/systems/database/migrations/Version1Lists';
import { MARKER_SCHEMA } from '@/systems/database/migrations/Version1Markers';
import { PICTURE_SCHEMA } from '@/systems/database/migrations/Version1Pictures';
import type { SqlDriver } from '@/types/services/SqlDriver';

const PURCHASE_SCHEMA = [
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unlocked INTEGER NOT NULL CHECK (unlocked IN (0, 1)),
    productId TEXT,
    verifiedAt INTEGER
  ) STRICT`,
  'INSERT INTO entitlement (id, unlocked) VALUES (1, 0)',

  `CREATE TABLE quota (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    createdFreeLists INTEGER NOT NULL
  ) STRICT`,
  'INSERT INTO quota (id, createdFreeLists) VALUES (1, 0)',
  `CREATE TRIGGER rejectQuotaDecrease BEFORE UPDATE ON quota
   WHEN new.createdFreeLists < old.createdFreeLists BEGIN
    SELECT RAISE(ABORT, 'createdFreeLists must not decrease');
  END`,
];

const IMPORT_SCHEMA = [
  `CREATE TABLE importJobs (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('csv', 'herbarium', 'shared')),
    fileName TEXT NOT NULL,
    rowsOk INTEGER NOT NULL CHECK (rowsOk >= 0),
    rowsFailed INTEGER NOT NULL CHECK (rowsFailed >= 0),
    errors TEXT NOT NULL CHECK (json_type(errors) = 'array'),
    status TEXT NOT NULL CHECK (status IN ('parsed', 'committed', 'cancelled'))
  ) STRICT`,
];

/** Creates the whole data model and the Unassigned list. */
export async function migrateToVersion1(driver: SqlDriver, generateId: () => string) {
  const statements = [
    ...DICTIONARY_SCHEMA,
    ...LIST_SCHEMA,
    ...PICTURE_SCHEMA,
    ...MARKER_SCHEMA,
    ...PURCHASE_SCHEMA,
    ...IMPORT_SCHEMA,
  ];
  for (const sql of statements) {
    await driver.executeStatement(sql);
  }
  const now = Date.now();
  await driver.executeStatement(
    `INSERT INTO plantLists (id, name, createdAt, updatedAt, countsTowardQuota, isUnassigned)
     VALUES (?, 'Unassigned', ?, ?, 0, 1)`,
    [generateId(), now, now]
  );
}
