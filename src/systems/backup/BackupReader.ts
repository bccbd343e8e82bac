import { NotABackupError } from '@/systems/backup/BackupErrors';
import {
  BACKUP_MANIFEST_NAME,
  type BackupManifest,
  MAX_MANIFEST_SIZE_BYTES,
  parseBackupManifest,
} from '@/systems/backup/BackupManifest';
import { type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';
import { hasZipSignature, openZipReader, type ZipReader } from '@/systems/zip/ZipReader';
import type { FileSystem } from '@/types/services/FileSystem';

/** One part of a backup, with a valid manifest. */
export interface BackupArchive {
  manifest: BackupManifest;
  zipReader: ZipReader;
}

/** Opens the backup part at `path` and validates its manifest. Changes nothing. */
export async function openBackup(
  files: FileSystem,
  path: string,
  monitor: TaskMonitor
): Promise<BackupArchive> {
  if (!(await hasZipSignature(files, path))) {
    throw new NotABackupError();
  }
  const zipReader = await openZipReader(files, path);
  const manifestEntry = zipReader.findEntry(BACKUP_MANIFEST_NAME);
  if (!manifestEntry) {
    throw new NotABackupError();
  }
  const bytes = await zipReader.readEntry(manifestEntry, MAX_MANIFEST_SIZE_BYTES);
  const manifest = await parseBackupManifest(bytes, monitor);
  throwIfCancelled(monitor);
  return { manifest, zipReader };
}
