import type { UserMessage } from '@/systems/messages/UserMessage';
import { MAX_PHOTO_SIZE_BYTES } from '@/systems/pictures/PhotoImport';
import type { FailureReason, TransferResult } from '@/systems/pictures/PictureTransfer';
import { formatByteSize } from '@/utils/formatByteSize';
import { formatCount, formatNumber } from '@/utils/formatText';

/** How the messages about one kind of transfer name its items and its outcome. */
export interface TransferWording<Item> {
  noun: string;
  /** Follows the count: "imported". */
  outcome: string;
  getItemName(item: Item, index: number): string;
}

export const FAILURE_REASON_TEXTS: Record<FailureReason, string> = {
  undecodable: 'Damaged, or in an unknown format',
  tooLarge: `Larger than ${formatByteSize(MAX_PHOTO_SIZE_BYTES)}`,
  missing: 'Its file is no longer on this phone',
  unexpected: 'Could not be copied. Please try it again.',
};

/** "3 photos imported", "2 of 3 photos imported" or "No photos imported". */
export function formatTransferCount<Item>(
  { transferredCount, totalCount }: TransferResult<Item>,
  { noun, outcome }: TransferWording<Item>
): string {
  if (transferredCount === 0) {
    return `No ${noun}s ${outcome}`;
  }
  const total = `${formatCount(totalCount, noun)} ${outcome}`;
  return transferredCount === totalCount ? total : `${formatNumber(transferredCount)} of ${total}`;
}

/** Says how far a transfer got before the disk filled. */
export function getDiskFullMessage<Item>(
  result: TransferResult<Item>,
  wording: TransferWording<Item>
): UserMessage {
  return {
    title: 'Not enough space',
    detail: `${formatTransferCount(result, wording)}. Free some space on this phone and try again.`,
  };
}
