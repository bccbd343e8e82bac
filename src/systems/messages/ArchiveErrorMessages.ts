import {
  DamagedBackupError,
  NewerBackupError,
  NotABackupError,
} from '@/systems/backup/BackupErrors';
import type { UserMessage } from '@/systems/messages/UserMessage';
import { UnreadableFileError } from '@/systems/storage/StorageErrors';
import {
  ArchiveTooLargeError,
  DamagedArchiveError,
  EncryptedArchiveError,
  UnsupportedArchiveError,
} from '@/systems/zip/ZipErrors';

function getZipErrorMessage(error: unknown): UserMessage | null {
  if (error instanceof DamagedArchiveError) {
    return {
      title: 'This zip file is damaged',
      detail: 'It may not have finished downloading. Get a new copy and try again.',
    };
  }
  if (error instanceof ArchiveTooLargeError) {
    return {
      title: 'This file is too large',
      detail: 'It is over 2 GB, or something in it is larger than Florula can open.',
    };
  }
  if (error instanceof EncryptedArchiveError) {
    return {
      title: 'This zip file has a password',
      detail: 'Unzip it, zip it again without a password, and try again.',
    };
  }
  if (error instanceof UnsupportedArchiveError) {
    return {
      title: 'Florula can’t open this kind of zip file',
      detail: 'Unzip it, zip it again with the standard settings, and try again.',
    };
  }
  return null;
}

function getBackupErrorMessage(error: unknown): UserMessage | null {
  if (error instanceof NotABackupError) {
    return {
      title: 'This file isn’t a Florula backup',
      detail:
        'Look for a zip named “Florula backup”. Shared lists and CSV files go through Import.',
    };
  }
  if (error instanceof DamagedBackupError) {
    return {
      title: 'This backup is damaged',
      detail: 'Nothing on this phone was changed. Try another copy of the backup.',
    };
  }
  if (error instanceof NewerBackupError) {
    return {
      title: 'Update Florula',
      detail: 'This backup was made by a newer version. Restore it after the update.',
    };
  }
  return null;
}

/** Maps the failures of chosen files, zip files and backups to the text that users see. */
export function getArchiveErrorMessage(error: unknown): UserMessage | null {
  if (error instanceof UnreadableFileError) {
    return {
      title: 'Florula couldn’t read this file',
      detail: 'If it is in cloud storage, download it to this phone first. Then open it again.',
    };
  }
  return getZipErrorMessage(error) ?? getBackupErrorMessage(error);
}
