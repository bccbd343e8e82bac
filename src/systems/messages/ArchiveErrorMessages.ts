// TODO: implement.
import type { UserMessage } from '@/systems/messages/UserMessage';

export function getArchiveErrorMessage(_error: unknown): UserMessage | null {
  return null;
}
