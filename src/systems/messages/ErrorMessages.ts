import { NewerDatabaseError } from '@/systems/database/Migrations';
import { getArchiveErrorMessage } from '@/systems/messages/ArchiveErrorMessages';
import { getExportErrorMessage } from '@/systems/messages/ExportErrorMessages';
import { getImportErrorMessage } from '@/systems/messages/ImportErrorMessages';
import type { UserMessage } from '@/systems/messages/UserMessage';
import { FREE_LIST_LIMIT, QuotaExceededError } from '@/systems/purchases/Quota';
import { isNotEnoughSpaceError } from '@/systems/storage/StorageErrors';

export const UNEXPECTED_ERROR_MESSAGE: UserMessage = {
  title: 'Something went wrong',
  detail: 'Everything you had saved is safe. Please try again.',
};

/** Maps an expected failure to the text that users see. Returns null for any other error. */
export function getErrorMessage(error: unknown): UserMessage | null {
  if (isNotEnoughSpaceError(error)) {
    return { title: 'Not enough space', detail: 'Free some space on this phone and try again.' };
  }
  if (error instanceof QuotaExceededError) {
    return {
      title: `All ${FREE_LIST_LIMIT} free lists are used`,
      detail: 'Upgrade to make more lists.',
    };
  }
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Update Florula',
      detail: 'Your lists were saved by a newer version. They are safe, and open after the update.',
    };
  }
  return (
    getImportErrorMessage(error) ?? getExportErrorMessage(error) ?? getArchiveErrorMessage(error)
  );
}
