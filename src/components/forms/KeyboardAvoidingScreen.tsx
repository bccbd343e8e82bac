import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { BOTTOM_BAR_MIN_PADDING } from '@/components/BottomBar';
import { Screen } from '@/components/Screen';
import { useBottomInset } from '@/hooks/useBottomInset';

/** A `Screen` whose last child, a `BottomBar`, stays directly above the keyboard. */
export function KeyboardAvoidingScreen({ children }: { children: ReactNode }) {
  const { keyboardVerticalOffset } = useBottomInset(BOTTOM_BAR_MIN_PADDING);
  return (
    <Screen>
      {/* Android needs the padding too: an edge-to-edge window does not resize. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardVerticalOffset}
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}
