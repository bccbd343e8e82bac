import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { BannerContent } from '@/hooks/overlayStore';
import type { PurchaseStatus } from '@/types/services/Billing';

/** `slow` is a request that the store has not answered yet. */
export type PurchaseNoticeKind = PurchaseStatus | 'slow';

/** The message for each state of a store request, for a `Notice` or a banner. */
export const PURCHASE_NOTICES = {
  purchased: {
    tone: 'success',
    icon: BadgeCheck,
    title: 'Unlimited lists unlocked',
    detail: 'Thank you for supporting Florula.',
  },
  slow: {
    tone: 'warning',
    icon: Hourglass,
    title: 'The store is taking a while',
    detail: 'It is safe to leave this screen.',
  },
  pending: {
    tone: 'warning',
    icon: Hourglass,
    title: 'Awaiting approval',
    detail: 'Florula unlocks once it is approved or paid.',
  },
  cancelled: {
    tone: 'warning',
    icon: Info,
    title: 'Cancelled',
    detail: 'You have not been charged.',
  },
  notOwned: {
    tone: 'warning',
    icon: Info,
    title: 'Nothing to restore',
    detail: 'Use the store account that you paid with.',
  },
  offline: {
    tone: 'warning',
    icon: WifiOff,
    title: 'Offline',
    detail: 'Connect to the internet to buy or restore.',
  },
  unavailable: {
    tone: 'danger',
    icon: Store,
    title: 'Store unavailable',
    detail: 'Check that you are signed in to the store.',
  },
} satisfies Record<PurchaseNoticeKind, BannerContent>;
