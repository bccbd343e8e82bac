import { observable } from '@legendapp/state';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { usePermissionPrompt } from '@/components/overlays/usePermissionPrompt';
import { usePlantChoice } from '@/features/dictionary/choice/usePlantChoice';
import { CaptureStatus } from '@/features/pictures/capture/CaptureStatus';
import { showErrorBanner } from '@/hooks/showErrorBanner';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import type { LocationResult } from '@/systems/location/LocationSession';
import {
  type CaptureTarget,
  capturePicture,
  type SavedCapture,
} from '@/systems/pictures/PictureCapture';
import { labelPictures } from '@/systems/pictures/Pictures';

const CAMERA_DENIED_PROMPT = {
  icon: Camera,
  title: 'Allow camera access in Settings',
  detail: 'Florula needs the camera to take pictures of plants for your lists.',
};
const CAMERA_UNAVAILABLE_BANNER = {
  tone: 'warning',
  icon: CameraOff,
  title: 'No camera found',
  detail: 'You can still import photos.',
} as const;
const NO_LOCATION_BANNER = {
  tone: 'warning',
  icon: MapPinOff,
  title: 'Saved without a location',
} as const;

/** Returns a function that takes a picture. Within a list, it then asks for the plant. */
export function useCamera(target: CaptureTarget): () => Promise<void> {
  const runtime = useRuntime();
  const { database, overlays, services } = runtime;
  const choosePlant = usePlantChoice();
  const showPermissionPrompt = usePermissionPrompt();
  const openAppSettings = useAction(services.links.openAppSettings);

  function showLocationBanner({ status }: LocationResult) {
    if (status === 'denied') {
      const action = { label: 'Open Settings', onPress: openAppSettings };
      overlays.showBanner({ ...NO_LOCATION_BANNER, detail: 'Location access is off.', action });
    } else if (status === 'unavailable') {
      overlays.showBanner({ ...NO_LOCATION_BANNER, detail: 'No GPS signal was found.' });
    }
  }

  async function completeCapture({ picture, locationResult }: SavedCapture) {
    const locationResult$ = observable<LocationResult | null>(null);
    locationResult
      .then((result) => {
        locationResult$.set(result);
        showLocationBanner(result);
      })
      .catch((error) => {
        locationResult$.set({ status: 'unavailable' });
        showErrorBanner(overlays, error);
      });

    if (!target.listId || target.entryId) {
      const title = target.listId ? 'Picture saved' : 'Saved to Unassigned';
      overlays.showBanner({ tone: 'success', title });
      return;
    }
    const plant = await choosePlant({
      title: 'Which plant is this?',
      subtitle: <CaptureStatus locationResult$={locationResult$} />,
      pictureFilePath: picture.filePath,
      listId: target.listId,
      dismissLabel: 'Skip',
    });
    if (plant) {
      await labelPictures(database, [picture.id], plant.id);
    }
  }

  return useAction(async () => {
    const result = await capturePicture(runtime, target);
    if (result.status === 'saved') {
      await completeCapture(result);
    } else if (result.status === 'denied') {
      await showPermissionPrompt(CAMERA_DENIED_PROMPT);
    } else if (result.status === 'unavailable') {
      overlays.showBanner(CAMERA_UNAVAILABLE_BANNER);
    }
  });
}
