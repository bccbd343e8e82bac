import {
  InvalidPackageError,
  ListTooLargeError,
  NewerPackageError,
  NotAPackageError,
} from '@/systems/export/PackageErrors';
import type { UserMessage } from '@/systems/messages/UserMessage';
import { formatCount } from '@/utils/formatText';

export const LIST_TOO_LARGE_MESSAGE: UserMessage = {
  title: 'Too large to share',
  detail: 'A shared list holds up to 2 GB. Send it with smaller pictures, or as CSV files.',
};

/** Tells the user about pictures that an export cannot read. */
export function getSkippedPicturesMessage(pictureCount: number): UserMessage {
  return {
    title: `${formatCount(pictureCount, 'picture')} left out`,
    detail: `${pictureCount === 1 ? 'Its file is' : 'Their files are'} missing or damaged.`,
  };
}

/** Maps the failures of writing and reading a share package to the text that users see. */
export function getExportErrorMessage(error: unknown): UserMessage | null {
  if (error instanceof ListTooLargeError) {
    return LIST_TOO_LARGE_MESSAGE;
  }
  if (error instanceof NotAPackageError) {
    return {
      title: 'This file isn’t a shared list',
      detail: 'Choose a zip file that was made with Share in Florula.',
    };
  }
  if (error instanceof InvalidPackageError) {
    return {
      title: 'This shared list is damaged',
      detail: 'Nothing was imported. Ask the sender to share it again.',
    };
  }
  if (error instanceof NewerPackageError) {
    return {
      title: 'Update Florula',
      detail: 'This list was shared from a newer version. Update the app, then open it again.',
    };
  }
  return null;
}
