// TODO: implement.
import type { UserMessage } from '@/systems/messages/UserMessage';

export function getExportErrorMessage(_error: unknown): UserMessage | null {
  return null;
}
