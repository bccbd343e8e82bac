import { Motion } from '@legendapp/motion';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import { TONES } from '@/components/tones';
import type { BannerContent } from '@/hooks/overlayStore';
import { usePalette } from '@/theme/ThemeProvider';
import { useSpringTransition } from '@/theme/useSpringTransition';
import { joinDetails } from '@/utils/formatText';

const DEFAULT_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };
const DURATIONS_MS = { success: 2500, warning: 7000, danger: 9000 };
const MIN_ACTION_DURATION_MS = 5000;
const TOP_MARGIN = 4;

function getDurationMs({ tone, action }: BannerContent): number {
  return Math.max(DURATIONS_MS[tone], action ? MIN_ACTION_DURATION_MS : 0);
}

interface BannerProps {
  content: BannerContent;
  /** The banner then covers the dimmed navigation bar rather than the top of the sheet. */
  isSheetOpen: boolean;
  onDismiss(): void;
}

/** Feedback below the navigation bar. A tap closes it, but passes through a plain confirmation. */
export function Banner({ content, isSheetOpen, onDismiss }: BannerProps) {
  const { icon = DEFAULT_ICONS[content.tone], action } = content;
  const insets = useSafeAreaInsets();
  const borderColor = usePalette()[TONES[content.tone].color];
  const transition = useSpringTransition();
  const handleTimeout = useEffectEvent(onDismiss);
  const isPlainConfirmation = content.tone === 'success' && !action;
  const top = insets.top + (isSheetOpen ? TOP_MARGIN : NAVIGATION_BAR_HEIGHT);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(content.title, content.detail));
    const timeout = setTimeout(() => handleTimeout(), getDurationMs(content));
    return () => clearTimeout(timeout);
  }, [content]);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Motion.View
      pointerEvents={isPlainConfirmation ? 'none' : 'auto'}
      initial={{ opacity: 0, y: -16 }}
      animate={{ opacity: 1, y: 0 }}
      transition={transition}
      style={{ position: 'absolute', top, left: 12, right: 12 }}
    >
      <View
        className="rounded-2xl"
        style={{
          borderColor,
          borderWidth: StyleSheet.hairlineWidth,
          boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
        }}
      >
        <Notice
          {...content}
          role="alert"
          icon={icon}
          onDismiss={isPlainConfirmation ? undefined : onDismiss}
          action={action && { label: action.label, onPress: runAction }}
        />
      </View>
    </Motion.View>
  );
}
