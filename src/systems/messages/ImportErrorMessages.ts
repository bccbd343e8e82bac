// TODO: implement.
import type { UserMessage } from '@/systems/messages/UserMessage';

export function getImportErrorMessage(_error: unknown): UserMessage | null {
  return null;
}
