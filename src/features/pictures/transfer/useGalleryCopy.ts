import Images from 'lucide-react-native/icons/images';
import { usePermissionPrompt } from '@/components/overlays/usePermissionPrompt';
import { useProgress } from '@/components/overlays/useProgress';
import { useTransferReport } from '@/features/pictures/transfer/useTransferReport';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { copyListToGallery, copyPictureToGallery } from '@/systems/pictures/GalleryCopy';
import type { TransferResult } from '@/systems/pictures/PictureTransfer';
import type { Picture } from '@/types/Models';
import { formatTakenAt } from '@/utils/formatDates';

const GALLERY_DENIED_PROMPT = {
  icon: Images,
  title: 'Allow photo access in Settings',
  detail: 'Florula needs permission to add pictures to your photo gallery.',
};
const NO_PICTURES_BANNER = {
  tone: 'warning',
  icon: Images,
  title: 'No pictures to copy',
  detail: 'Take or import some first.',
} as const;

/** Returns the functions that copy one picture, or all of a list's, to the device gallery. */
export function useGalleryCopy(): {
  copyPicture(pictureId: string): Promise<void>;
  copyListPictures(listId: string): Promise<void>;
} {
  const runtime = useRuntime();
  const runWithProgress = useProgress();
  const showPermissionPrompt = usePermissionPrompt();
  const showTransferReport = useTransferReport<Picture>({
    noun: 'picture',
    outcome: 'copied to your gallery',
    getItemName: formatTakenAt,
  });

  async function showResult(result: TransferResult<Picture>) {
    if (result.totalCount === 0) {
      runtime.overlays.showBanner(NO_PICTURES_BANNER);
    } else if (result.stopReason === 'denied') {
      await showPermissionPrompt(GALLERY_DENIED_PROMPT);
    } else {
      await showTransferReport(result);
    }
  }

  const copyPicture = useAction(async (pictureId: string) => {
    await showResult(await copyPictureToGallery(runtime, pictureId));
  });
  const copyListPictures = useAction(async (listId: string) => {
    const result = await runWithProgress('Copying to your gallery', (monitor) =>
      copyListToGallery(runtime, listId, monitor)
    );
    await showResult(result);
  });
  return { copyPicture, copyListPictures };
}
