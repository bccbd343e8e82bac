import { TransferFailureSheet } from '@/features/pictures/transfer/TransferFailureSheet';
import { useOverlays } from '@/hooks/useRuntime';
import {
  formatTransferCount,
  getDiskFullMessage,
  type TransferWording,
} from '@/systems/messages/TransferMessages';
import type { TransferResult } from '@/systems/pictures/PictureTransfer';

/** Returns a function that tells how a transfer ended: in a sheet if pictures failed, else a banner. */
export function useTransferReport<Item>(
  wording: TransferWording<Item>
): (result: TransferResult<Item>) => Promise<void> {
  const { showBanner, showSheet } = useOverlays();

  return async function showTransferReport(result) {
    if (result.failures.length > 0) {
      await showSheet((closeSheet) => (
        <TransferFailureSheet result={result} wording={wording} onClose={closeSheet} />
      ));
    } else if (result.stopReason === 'diskFull') {
      showBanner({ tone: 'danger', ...getDiskFullMessage(result, wording) });
    } else if (result.transferredCount > 0) {
      showBanner({ tone: 'success', title: formatTransferCount(result, wording) });
    }
  };
}
