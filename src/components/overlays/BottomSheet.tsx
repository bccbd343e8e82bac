import { Motion } from '@legendapp/motion';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetHandle } from '@/components/overlays/SheetHandle';
import type { Sheet } from '@/hooks/overlayStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSpringTransition } from '@/theme/useSpringTransition';

const MIN_EDGE_PADDING = 16;

interface BottomSheetProps {
  sheet: Sheet;
  isTopmost: boolean;
}

export function BottomSheet({ sheet, isTopmost }: BottomSheetProps) {
  const { isOpen, dismissSheet } = sheet;
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { paddingBottom, keyboardVerticalOffset } = useBottomInset(MIN_EDGE_PADDING);
  const transition = useSpringTransition();

  useHardwareBack(isOpen, dismissSheet);

  return (
    <View
      aria-hidden={!isTopmost}
      // While closing, the sheet absorbs touches, so the second of a double tap has no effect.
      pointerEvents={isOpen ? 'auto' : 'box-only'}
      onAccessibilityEscape={dismissSheet}
      className="absolute inset-0"
    >
      <Motion.View
        initial={{ opacity: 0 }}
        animate={{ opacity: isOpen ? 1 : 0 }}
        transition={transition}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={dismissSheet}
          className="flex-1 bg-black/55"
        />
      </Motion.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardVerticalOffset}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + MIN_EDGE_PADDING }}
      >
        <Motion.View
          initial={{ y: frame.height }}
          animate={{ y: isOpen ? 0 : frame.height }}
          transition={transition}
          style={{ flexShrink: 1 }}
        >
          <View
            className="w-full max-w-xl shrink self-center rounded-t-3xl bg-surface"
            style={{ paddingBottom }}
          >
            <SheetHandle onSwipeDown={dismissSheet} />
            <ErrorBoundary>{sheet.renderContent()}</ErrorBoundary>
          </View>
        </Motion.View>
      </KeyboardAvoidingView>
    </View>
  );
}
