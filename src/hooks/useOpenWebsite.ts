import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAction } from '@/hooks/useAction';
import { useOverlays, useServices } from '@/hooks/useRuntime';

/** Returns a function that opens `url` in the browser, or shows "Offline" with `offlineDetail`. */
export function useOpenWebsite(offlineDetail: string): (url: string) => Promise<void> {
  const { links, network } = useServices();
  const { showBanner } = useOverlays();

  return useAction(async (url: string) => {
    if (network.isOnline()) {
      await links.openUrl(url);
    } else {
      showBanner({ tone: 'warning', icon: WifiOff, title: 'Offline', detail: offlineDetail });
    }
  });
}
