import type { OverlayStore } from '@/hooks/overlayStore';
import { getErrorMessage, UNEXPECTED_ERROR_MESSAGE } from '@/systems/messages/ErrorMessages';
import { TaskCancelledError } from '@/systems/tasks/Tasks';
import { logError } from '@/utils/logError';

/** Tells the user about a failed action, and logs the error unless it is an expected one. */
export function showErrorBanner(overlays: OverlayStore, error: unknown): void {
  if (error instanceof TaskCancelledError) {
    return;
  }
  const message = getErrorMessage(error);
  if (!message) {
    logError('User action', error);
  }
  overlays.showBanner({ tone: 'danger', ...(message ?? UNEXPECTED_ERROR_MESSAGE) });
}
