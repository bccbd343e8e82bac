/** Booleans bind as 0 and 1. */
export type SqlParameter = string | number | boolean | null;

/** One SQLite connection. Only `systems/database` calls it. */
export interface SqlDriver {
  /** Runs one statement and returns its rows, keyed by column name. */
  executeStatement(sql: string, parameters?: SqlParameter[]): Promise<Record<string, unknown>[]>;
  closeConnection(): void;
}
