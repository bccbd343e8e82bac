import { Motion } from '@legendapp/motion';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/BackButton';
import { type IconAction, IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { useActiveColorScheme } from '@/theme/ThemeProvider';
import { useSpringTransition } from '@/theme/useSpringTransition';

interface CoverNavigationBarProps {
  /** Shown once the cover has scrolled away. */
  title: string;
  isCoverVisible: boolean;
  actions: IconAction[];
}

/** Buttons that float over a `CoverHeader`, and become an opaque bar when it scrolls away. */
export function CoverNavigationBar({ title, isCoverVisible, actions }: CoverNavigationBarProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const transition = useSpringTransition();
  const isDark = useActiveColorScheme() === 'dark' || isCoverVisible;
  const variant = isCoverVisible ? 'overlay' : 'raised';

  return (
    <View
      pointerEvents="box-none"
      className="absolute left-0 right-0 top-0 z-10"
      style={{ paddingTop: insets.top }}
    >
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <Motion.View
        pointerEvents={isCoverVisible ? 'none' : 'auto'}
        animate={{ opacity: isCoverVisible ? 0 : 1 }}
        transition={transition}
        style={StyleSheet.absoluteFill}
      >
        <View className="flex-1 border-b border-outline bg-surface" />
      </Motion.View>
      <NavigationBar
        title={isCoverVisible ? undefined : title}
        leading={<BackButton variant={variant} />}
        trailingButtonCount={actions.length}
        trailing={actions.map((action) => (
          <IconButton key={action.label} {...action} variant={variant} />
        ))}
      />
    </View>
  );
}
