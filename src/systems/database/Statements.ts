import type { SqlReader, Transaction } from '@/systems/database/Database';
import type { SqlParameter } from '@/types/services/SqlDriver';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

export interface Page {
  limit: number;
  offset: number;
}

/** Returns the first row, or null when the statement returns none. */
export async function selectOptionalRow<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlParameter[]
): Promise<Row | null> {
  const [row] = await reader.selectRows<Row>(sql, parameters);
  return row ?? null;
}

/** Returns the first row of a statement that always has one, such as an aggregate. */
export async function selectRow<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlParameter[]
): Promise<Row> {
  const row = await selectOptionalRow<Row>(reader, sql, parameters);
  if (row === null) {
    throw new Error(`Expected at least 1 row, got 0 from: ${sql}`);
  }
  return row;
}

/** Inserts `rows` in batches. `tableName` and `columnNames` must be literals, never user input. */
export async function insertRows<Column extends string>(
  transaction: Transaction,
  tableName: string,
  columnNames: readonly Column[],
  rows: readonly Record<NoInfer<Column>, SqlParameter>[]
): Promise<void> {
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_INSERT)) {
    await transaction.executeStatement(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${chunk.map(() => rowPlaceholder).join(', ')}`,
      chunk.flatMap((row) => columnNames.map((columnName) => row[columnName]))
    );
  }
}
