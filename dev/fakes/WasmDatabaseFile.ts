import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver } from '@/types/services/SqlDriver';

/** A real SQLite database in memory that, like a file, outlives its connections. */
export interface WasmDatabaseFile {
  /** Ends the previous connection as process death would, rolling back its open transaction. */
  openSqlDriver(): Promise<SqlDriver>;
  exportSnapshot(): Uint8Array;
  /** A COMMIT statement resolves after `listener` does. */
  subscribeToCommits(listener: () => Promise<void>): void;
}

function openConnection({ capi, oo1, wasm }: Sqlite3Static, snapshot?: Uint8Array): Database {
  const connection = new oo1.DB(':memory:');
  if (snapshot?.length) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(snapshot);
    const size = snapshot.length;
    connection.checkRc(capi.sqlite3_deserialize(connection, 'main', pointer, size, size, flags));
  }
  return connection;
}

export function createWasmDatabaseFile(
  sqlite: Sqlite3Static,
  snapshot?: Uint8Array
): WasmDatabaseFile {
  let currentConnection = openConnection(sqlite, snapshot);
  let commitListener: (() => Promise<void>) | undefined;

  function exportSnapshot() {
    return sqlite.capi.sqlite3_js_db_export(currentConnection);
  }

  async function openSqlDriver(): Promise<SqlDriver> {
    // The savepoint opens a transaction unless one is open, so ROLLBACK is valid in both cases.
    currentConnection.exec('SAVEPOINT reopen; ROLLBACK');
    const connection = openConnection(sqlite, exportSnapshot());
    currentConnection = connection;
    return {
      async executeStatement(sql, parameters) {
        const rows = connection.selectObjects(sql, parameters?.length ? parameters : undefined);
        if (sql === 'COMMIT') {
          await commitListener?.();
        }
        return rows.map((row) => ({ ...row }));
      },
      // The connection holds the only copy of the data, so it stays open.
      closeConnection: () => undefined,
    };
  }

  return {
    openSqlDriver,
    exportSnapshot,
    subscribeToCommits(listener) {
      commitListener = listener;
    },
  };
}
