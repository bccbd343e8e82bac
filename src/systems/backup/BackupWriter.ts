import { format } from 'date-fns/format';
import {
  BACKUP_FORMAT,
  BACKUP_MANIFEST_NAME,
  BACKUP_VERSION,
  type BackupManifest,
} from '@/systems/backup/BackupManifest';
import type { BackupPart, BackupPlan } from '@/systems/backup/BackupPlan';
import { openBackup } from '@/systems/backup/BackupReader';
import { selectBackupRows } from '@/systems/backup/BackupRows';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import { assertFreeSpace, detectFullDisk } from '@/systems/storage/StorageErrors';
import { deletePathIfExists } from '@/systems/storage/TemporaryFiles';
import { type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';
import { createZipWriter } from '@/systems/zip/ZipWriter';
import type { FileSystem } from '@/types/services/FileSystem';

/** Returns "Florula backup 2026-06-13.zip", with " part 1 of 3" when there are several. */
export function getBackupFileName({ createdAt, parts }: BackupPlan, part: BackupPart): string {
  const partSuffix = parts.length > 1 ? ` part ${part.partNumber} of ${parts.length}` : '';
  return `Florula backup ${format(createdAt, 'yyyy-MM-dd')}${partSuffix}.zip`;
}

async function writeArchive(
  files: FileSystem,
  manifest: BackupManifest,
  path: string,
  monitor: TaskMonitor
) {
  const { pictures } = manifest;
  const writer = await createZipWriter(files, path);
  const json = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...manifest });
  await writer.addText(BACKUP_MANIFEST_NAME, json);
  for (const [index, { filePath }] of pictures.entries()) {
    throwIfCancelled(monitor);
    await writer.addFile(filePath, getOriginalPath(files, filePath));
    monitor.reportProgress({ completedCount: index + 1, totalCount: pictures.length });
  }
  await writer.finishArchive();
}

interface BackupPartOptions {
  plan: BackupPlan;
  part: BackupPart;
  /** The zip file to create or replace. After a failure, the caller deletes it. */
  path: string;
}

/** Writes one part, then validates its manifest as Restore will, so that a fault shows now. */
export async function writeBackupPart(
  { database, services: { files } }: SystemContext,
  { plan, part, path }: BackupPartOptions,
  monitor: TaskMonitor
): Promise<void> {
  await deletePathIfExists(files, path);
  await assertFreeSpace(files, part.sizeBytes);
  const manifest: BackupManifest = {
    createdAt: plan.createdAt,
    partNumber: part.partNumber,
    partCount: plan.parts.length,
    // One transaction keeps the tables consistent with each other.
    ...(await database.runTransaction((reader) => selectBackupRows(reader, part.filePaths))),
  };
  await detectFullDisk(files, () => writeArchive(files, manifest, path, monitor));
  await openBackup(files, path, monitor);
}
