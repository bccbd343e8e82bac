import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notice } from '@/components/Notice';

const TITLE = 'You are within GPS accuracy';
const ARRIVED_CONTENT = { tone: 'success', detail: 'Look around. It is close by.' } as const;
const WEAK_FIX_CONTENT = {
  tone: 'warning',
  detail: 'The signal is weak. Open sky helps.',
} as const;

export function ArrivalNotice({ hasArrived }: { hasArrived: boolean }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);

  return (
    <View className="self-stretch">
      <Notice
        {...(hasArrived ? ARRIVED_CONTENT : WEAK_FIX_CONTENT)}
        icon={LocateFixed}
        title={TITLE}
      />
    </View>
  );
}
