import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useProgress } from '@/components/overlays/useProgress';
import { useTransferReport } from '@/features/pictures/transfer/useTransferReport';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { importPhotos } from '@/systems/pictures/PhotoImport';
import type { PickedPhoto } from '@/types/services/PhotoPicker';

const LOCATION_WITHHELD_BANNER = {
  tone: 'warning',
  icon: MapPinOff,
  title: 'Imported without locations',
  detail: 'Allow photo access to keep where photos were taken.',
} as const;

/** Returns a function that imports photos into the list, or into Unassigned without `listId`. */
export function usePhotoImport(listId?: string): () => Promise<void> {
  const runtime = useRuntime();
  const runWithProgress = useProgress();
  const openAppSettings = useAction(runtime.services.links.openAppSettings);
  const showTransferReport = useTransferReport<PickedPhoto>({
    noun: 'photo',
    outcome: listId ? 'imported' : 'imported to Unassigned',
    getItemName: (photo, index) => photo.name ?? `Photo ${index + 1} of your selection`,
  });

  return useAction(async () => {
    // The sheet opens behind the picker, because iOS copies every photo before the picker resolves.
    const result = await runWithProgress('Importing photos', (monitor) =>
      importPhotos(runtime, listId, monitor)
    );
    await showTransferReport(result);
    const hasLostLocations = result.isLocationWithheld && result.transferredCount > 0;
    // A full disk keeps its own banner.
    if (hasLostLocations && result.stopReason !== 'diskFull') {
      const action = { label: 'Open Settings', onPress: openAppSettings };
      runtime.overlays.showBanner({ ...LOCATION_WITHHELD_BANNER, action });
    }
  });
}
