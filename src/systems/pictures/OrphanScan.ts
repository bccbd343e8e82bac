import { millisecondsInDay } from 'date-fns/constants';
import type { SqlReader } from '@/systems/database/Database';
import { selectRow } from '@/systems/database/Statements';
import { getLibraryCounts, getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { getOriginalPath, listPictureFilePaths } from '@/systems/pictures/PictureFiles';
import { recoverPictureFile } from '@/systems/pictures/PictureRecovery';
import type { SystemContext } from '@/systems/SystemContext';
import { yieldToEventLoop } from '@/systems/tasks/Tasks';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

/** Short statements let the queries of the visible screen run between them. */
const FILE_PATHS_PER_QUERY = 1000;
/** A directory listing arrives whole, and blocks the JavaScript thread in proportion to its size. */
const MAX_PICTURE_COUNT_SCANNED_AT_EACH_LAUNCH = 1000;
const LARGE_LIBRARY_SCAN_INTERVAL_MS = 30 * millisecondsInDay;

async function isScanDue(reader: SqlReader): Promise<boolean> {
  const { pictureCount } = await getLibraryCounts(reader);
  const { finishedAt } = await selectRow<{ finishedAt: number }>(
    reader,
    'SELECT finishedAt FROM orphanScan'
  );
  return (
    pictureCount <= MAX_PICTURE_COUNT_SCANNED_AT_EACH_LAUNCH ||
    // The difference is negative after the clock has been set back.
    Math.abs(Date.now() - finishedAt) >= LARGE_LIBRARY_SCAN_INTERVAL_MS
  );
}

async function findOrphanedFilePaths({ database, services }: SystemContext): Promise<string[]> {
  const filePaths = await listPictureFilePaths(services.files);
  const orphanedPaths: string[] = [];
  for (const [index, chunk] of splitIntoChunks(filePaths, FILE_PATHS_PER_QUERY).entries()) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    const rows = await database.selectRows<{ filePath: string }>(
      `SELECT value AS filePath FROM json_each(?)
       WHERE value NOT IN (SELECT filePath FROM pictures)
         AND value NOT IN (SELECT filePath FROM stagedFiles)
         AND value NOT IN (SELECT filePath FROM pendingCaptures)
         AND value NOT IN (SELECT filePath FROM pendingFileDeletions)`,
      [JSON.stringify(chunk)]
    );
    orphanedPaths.push(...rows.map((row) => row.filePath));
  }
  return orphanedPaths;
}

/** When a scan is due, adds each picture file without a row to Unassigned. Returns their count. */
export async function recoverOrphanedFiles(context: SystemContext): Promise<number> {
  const { database, services } = context;
  if (!(await isScanDue(database))) {
    return 0;
  }
  const listId = await getUnassignedListId(database);
  let recoveredCount = 0;
  for (const filePath of await findOrphanedFilePaths(context)) {
    // The user may have deleted the picture since the directory was listed.
    const isOnDisk = await services.files.hasPath(getOriginalPath(services.files, filePath));
    if (isOnDisk && (await recoverPictureFile(context, { filePath, listId, entryId: null }))) {
      recoveredCount += 1;
    }
  }
  await database.runTransaction((transaction) =>
    transaction.executeStatement('UPDATE orphanScan SET finishedAt = ?', [Date.now()])
  );
  return recoveredCount;
}
