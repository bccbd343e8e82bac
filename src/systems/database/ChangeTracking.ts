import type { SqlDriver } from '@/types/services/SqlDriver';

const WRITE_EVENTS = ['INSERT', 'UPDATE', 'DELETE'];

/**
 * Adds temporary triggers that flag each table when it is written, including writes made by
 * other triggers and by foreign key actions. They are not stored in the database file.
 */
export async function installChangeTracking(driver: SqlDriver): Promise<void> {
  await driver.executeStatement(
    'CREATE TEMP TABLE tableChanges (name TEXT PRIMARY KEY, isChanged INTEGER) WITHOUT ROWID'
  );
  const tables = await driver.executeStatement(
    `INSERT INTO tableChanges
     SELECT name, 0 FROM pragma_table_list
     WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%'
     RETURNING name`
  );
  for (const { name } of tables) {
    for (const event of WRITE_EVENTS) {
      await driver.executeStatement(
        `CREATE TEMP TRIGGER "track ${event} ${name}" AFTER ${event} ON main.${name} BEGIN
           UPDATE tableChanges SET isChanged = 1 WHERE name = '${name}' AND NOT isChanged;
         END`
      );
    }
  }
}

/** Returns the names of the tables written since the previous call, and clears their flags. */
export async function takeChangedTableNames(driver: SqlDriver): Promise<string[]> {
  const rows = await driver.executeStatement(
    'UPDATE tableChanges SET isChanged = 0 WHERE isChanged RETURNING name'
  );
  return rows.map((row) => String(row.name));
}
