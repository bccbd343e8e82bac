import type { Database, SqlReader } from '@/systems/database/Database';
import { createTaskQueue } from '@/utils/createTaskQueue';

type ReadTask = (reader: SqlReader) => Promise<void>;

export type QuerySource = Pick<Database, 'selectRows' | 'subscribeToCommits'>;

interface QueryWatcher {
  /** Runs `task` between reloads, never during one. */
  enqueueRead(task: ReadTask): void;
  stopWatching(): void;
}

/**
 * Runs `reloadResult` now, and again after each commit that changes a table named in the SQL it
 * has read. Commits that arrive while a reload is waiting share that reload.
 */
export function watchQuery(
  database: QuerySource,
  reloadResult: ReadTask,
  onError: (error: unknown) => void
): QueryWatcher {
  const enqueueTask = createTaskQueue();
  const statements = new Set<string>();
  let isReloadQueued = false;

  const reader: SqlReader = {
    selectRows(sql, parameters) {
      statements.add(sql);
      return database.selectRows(sql, parameters);
    },
  };

  function enqueueRead(task: ReadTask) {
    enqueueTask(() => task(reader)).catch(onError);
  }

  function enqueueReload() {
    isReloadQueued = true;
    enqueueRead(() => {
      isReloadQueued = false;
      return reloadResult(reader);
    });
  }

  function hasReadTable(tableName: string) {
    return [...statements].some((sql) => sql.includes(tableName));
  }

  const stopWatching = database.subscribeToCommits((changedTableNames) => {
    if (!isReloadQueued && changedTableNames.some(hasReadTable)) {
      enqueueReload();
    }
  });
  enqueueReload();
  return { enqueueRead, stopWatching };
}
