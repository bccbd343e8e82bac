import type { Database } from '@/systems/database/Database';
import { deletePictureFile } from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { logError } from '@/utils/logError';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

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

/** Deletes the files listed in pendingFileDeletions. */
async function deletePendingFiles({ database, services }: SystemContext): Promise<void> {
  const rows = await database.selectRows<FileRow>('SELECT filePath FROM pendingFileDeletions');
  const filePaths = rows.map((row) => row.filePath);
  for (const chunk of splitIntoChunks(filePaths, DELETIONS_PER_TRANSACTION)) {
    for (const filePath of chunk) {
      await deletePictureFile(services.files, filePath);
    }
    await database.runTransaction((transaction) =>
      transaction.executeStatement(
        'DELETE FROM pendingFileDeletions WHERE filePath IN (SELECT value FROM json_each(?))',
        [JSON.stringify(chunk)]
      )
    );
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
