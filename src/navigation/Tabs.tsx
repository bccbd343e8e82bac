import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DictionaryScreen } from '@/features/dictionary/DictionaryScreen';
import { useIncomingFiles } from '@/features/import/incoming/useIncomingFiles';
import { HomeScreen } from '@/features/lists/home/HomeScreen';
import { GalleryScreen } from '@/features/pictures/GalleryScreen';
import { TabBar } from '@/navigation/TabBar';
import type { TabRoutes } from '@/types/Routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  useIncomingFiles();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Lists" component={HomeScreen} />
      <Tab.Screen name="Gallery" component={GalleryScreen} />
      <Tab.Screen name="Dictionary" component={DictionaryScreen} />
    </Tab.Navigator>
  );
}
