import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** Matches the media query in preview.css. */
const MIN_FRAMED_WINDOW_WIDTH = 760;
const PHONE_INSETS = { top: 50, bottom: 34, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** In a wide window, draws a phone with its safe-area insets. A narrow window is the screen. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });

  return (
    <main className="phone">
      <View className="flex-1" onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : NO_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {isFramed && <div className="status-bar">9:41</div>}
      {isFramed && <div className="home-indicator" />}
    </main>
  );
}
