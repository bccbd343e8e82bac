import { Motion } from '@legendapp/motion';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import type { BannerContent } from '@/hooks/overlayStore';
import { useSpringTransition } from '@/theme/useSpringTransition';
import { joinDetails } from '@/utils/formatText';

const DEFAULT_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };
const DURATIONS_MS = { success: 2500, warning: 7000, danger: 9000 };

interface BannerProps {
  content: BannerContent;
  onDismiss(): void;
}

/** Brief feedback below the navigation bar. Touches pass through a banner without an action. */
export function Banner({ content, onDismiss }: BannerProps) {
  const { icon = DEFAULT_ICONS[content.tone], action } = content;
  const insets = useSafeAreaInsets();
  const transition = useSpringTransition();
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(content.title, content.detail));
    const timeout = setTimeout(() => handleTimeout(), DURATIONS_MS[content.tone]);
    return () => clearTimeout(timeout);
  }, [content]);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Motion.View
      pointerEvents={action ? 'auto' : 'none'}
      initial={{ opacity: 0, y: -16 }}
      animate={{ opacity: 1, y: 0 }}
      transition={transition}
      style={{ position: 'absolute', top: insets.top + NAVIGATION_BAR_HEIGHT, left: 12, right: 12 }}
    >
      <View className="rounded-2xl" style={{ boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' }}>
        <Notice
          {...content}
          role="alert"
          icon={icon}
          action={action && { label: action.label, onPress: runAction }}
        />
      </View>
    </Motion.View>
  );
}
