import type { SqlReader } from '@/systems/database/Database';

/** Returns the `rows` whose id is not in `tableName`, which must be a literal. */
export async function findMissingRows<Row extends { id: string }>(
  reader: SqlReader,
  tableName: string,
  rows: Row[]
): Promise<Row[]> {
  const storedRows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(({ id }) => id))]
  );
  const storedIds = new Set(storedRows.map(({ id }) => id));
  return rows.filter(({ id }) => !storedIds.has(id));
}
