import type { UserMessage } from '@/systems/messages/UserMessage';
import {
  ArchiveTooLargeError,
  DamagedArchiveError,
  EncryptedArchiveError,
  UnsupportedArchiveError,
} from '@/systems/zip/ZipErrors';

/** Maps the failures of zip files and backups to the text that users see. */
export function getArchiveErrorMessage(error: unknown): UserMessage | null {
  if (error instanceof DamagedArchiveError) {
    return {
      title: 'This zip file is damaged',
      detail: 'It may not have finished downloading. Get a new copy and try again.',
    };
  }
  if (error instanceof ArchiveTooLargeError) {
    return {
      title: 'This zip file is too large',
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
