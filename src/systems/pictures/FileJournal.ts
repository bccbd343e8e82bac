import type { Database } from '@/systems/database/Database';
import { deletePictureFile } from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import { yieldToEventLoop } from '@/systems/tasks/Tasks';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { logError } from '@/utils/logError';

const DELETIONS_PER_TRANSACTION = 200;

interface FileRow {
  filePath: string;
}

/**
 * Runs `operation`, which writes the picture files at `filePaths` and then commits their rows.
 * Any of those files that is left without a row, by an error or by process death, is deleted.
 */
export async function runWithStagedFiles<Result>(
  database: Database,
  filePaths: string[],
  operation: () => Promise<Result>
): Promise<Result> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement('INSERT INTO stagedFiles SELECT value FROM json_each(?)', [
      JSON.stringify(filePaths),
    ])
  );
  try {
    return await operation();
  } finally {
    // A failure here must not change the outcome of `operation`; the next launch repeats it.
    await discardStagedFiles(database, filePaths).catch((error) =>
      logError('discardStagedFiles', error)
    );
  }
}

/** Schedules the deletion of the files that an earlier launch staged. */
export async function discardInterruptedStagedFiles(database: Database): Promise<void> {
  const rows = await database.selectRows<FileRow>('SELECT filePath FROM stagedFiles');
  const filePaths = rows.map((row) => row.filePath);
  await discardStagedFiles(database, filePaths);
}

/** Inserting a picture removes its file from stagedFiles, so only files without a row remain. */
function discardStagedFiles(database: Database, filePaths: string[]): Promise<void> {
  const parameters = [JSON.stringify(filePaths)];
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      `INSERT OR IGNORE INTO pendingFileDeletions
       SELECT filePath FROM stagedFiles WHERE filePath IN (SELECT value FROM json_each(?))`,
      parameters
    );
    await transaction.executeStatement(
      'DELETE FROM stagedFiles WHERE filePath IN (SELECT value FROM json_each(?))',
      parameters
    );
  });
}

/** A file that cannot be deleted stays listed, and does not block the others. */
async function deleteFileBatch({ database, services }: SystemContext, rows: FileRow[]) {
  const deletedPaths: string[] = [];
  for (const { filePath } of rows) {
    try {
      await deletePictureFile(services.files, filePath);
      deletedPaths.push(filePath);
    } catch (error) {
      logError(`deletePictureFile(${filePath})`, error);
    }
  }
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      'DELETE FROM pendingFileDeletions WHERE filePath IN (SELECT value FROM json_each(?))',
      [JSON.stringify(deletedPaths)]
    )
  );
}

/** Deletes the files listed in pendingFileDeletions whose paths sort after `previousPath`. */
async function deletePendingFiles(context: SystemContext, previousPath = ''): Promise<void> {
  const rows = await context.database.selectRows<FileRow>(
    'SELECT filePath FROM pendingFileDeletions WHERE filePath > ? ORDER BY filePath LIMIT ?',
    [previousPath, DELETIONS_PER_TRANSACTION]
  );
  if (rows.length > 0) {
    await deleteFileBatch(context, rows);
  }
  if (rows.length === DELETIONS_PER_TRANSACTION) {
    await yieldToEventLoop();
    await deletePendingFiles(context, rows[rows.length - 1]?.filePath);
  }
}

/**
 * Deletes the files listed in pendingFileDeletions now, and after each commit that lists more.
 * Resolves after the first pass. A failed pass is repeated by the next one.
 */
export function startFileDeletionWorker(context: SystemContext): Promise<void> {
  const enqueueTask = createTaskQueue();

  function enqueuePass(): Promise<void> {
    return enqueueTask(() => deletePendingFiles(context)).catch((error) =>
      logError('deletePendingFiles', error)
    );
  }

  context.database.subscribeToCommits((changedTableNames) => {
    if (changedTableNames.includes('pendingFileDeletions')) {
      enqueuePass();
    }
  });
  return enqueuePass();
}
