import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { MenuRow } from '@/components/menus/MenuRow';
import { PURCHASE_NOTICES } from '@/features/upgrade/purchaseNotices';
import { useStoreRequest } from '@/features/upgrade/useStoreRequest';
import { useOverlays } from '@/hooks/useRuntime';

export function RestorePurchaseRow() {
  const { showBanner } = useOverlays();
  const { activeRequest, sendRequest } = useStoreRequest((kind) =>
    showBanner(PURCHASE_NOTICES[kind])
  );
  return (
    <MenuRow
      icon={RotateCcw}
      label="Restore purchase"
      value={activeRequest ? 'Checking…' : undefined}
      onPress={() => sendRequest('restore')}
    />
  );
}
