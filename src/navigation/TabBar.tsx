import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { Animated, Pressable, Text, View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { Icon } from '@/components/Icon';
import { BAR_MAX_FONT_SCALE } from '@/theme/fontScales';
import { mergeClassNames } from '@/utils/mergeClassNames';

const TABS = [
  { name: 'Lists', icon: NotebookText },
  { name: 'Gallery', icon: Images },
  { name: 'Dictionary', icon: BookOpen },
];

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const selectedName = state.routeNames[state.index];
  const selectedScreen = Object.values(descriptors).find(
    ({ route }) => route.name === selectedName
  );
  return (
    <Animated.View style={selectedScreen?.options.tabBarStyle}>
      <BottomBar className="pt-1.5">
        <View role="tablist" className="flex-1 flex-row">
          {TABS.map(({ name, icon }) => (
            <Pressable
              key={name}
              role="tab"
              aria-selected={name === selectedName}
              onPress={() => navigation.navigate(name)}
              className="min-h-11 flex-1 items-center justify-end gap-0.5 active:opacity-60"
            >
              <Icon
                icon={icon}
                size={24}
                color={name === selectedName ? 'accent' : 'content-muted'}
              />
              <Text
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                className={mergeClassNames(
                  'text-xs font-medium text-content-muted',
                  name === selectedName && 'text-accent'
                )}
              >
                {name}
              </Text>
            </Pressable>
          ))}
        </View>
      </BottomBar>
    </Animated.View>
  );
}
