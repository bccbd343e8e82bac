import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { EntryEditorScreen } from '@/features/dictionary/editor/EntryEditorScreen';
import { EntryScreen } from '@/features/dictionary/entry/EntryScreen';
import { ImportReviewScreen } from '@/features/import/ImportReviewScreen';
import { ListDetailScreen } from '@/features/lists/detail/ListDetailScreen';
import { ListEditorScreen } from '@/features/lists/editor/ListEditorScreen';
import { ListPlantScreen } from '@/features/lists/plants/ListPlantScreen';
import { MarkerEditorScreen } from '@/features/markers/editor/MarkerEditorScreen';
import { FindAgainScreen } from '@/features/markers/find/FindAgainScreen';
import { MapScreen } from '@/features/markers/map/MapScreen';
import { CaptionEditorScreen } from '@/features/pictures/caption/CaptionEditorScreen';
import { PictureDetailScreen } from '@/features/pictures/detail/PictureDetailScreen';
import { ListPicturesScreen } from '@/features/pictures/ListPicturesScreen';
import { UnassignedScreen } from '@/features/pictures/UnassignedScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { UpgradeScreen } from '@/features/upgrade/UpgradeScreen';
import { Tabs } from '@/navigation/Tabs';
import type { StackRoutes } from '@/types/Routes';

const Stack = createNativeStackNavigator<StackRoutes>();

/** No screen uses a modal presentation, which would cover the sheets and banners on iOS. */
export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation, route }) => (
        <ErrorBoundary onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
          {children}
        </ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ListEditor" component={ListEditorScreen} />
      <Stack.Screen name="ListDetail" component={ListDetailScreen} />
      <Stack.Screen name="ListPlant" component={ListPlantScreen} />
      {/* These screens use sideways drags, so iOS swipes back from the edge only. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="ListPictures" component={ListPicturesScreen} />
        <Stack.Screen name="Unassigned" component={UnassignedScreen} />
        <Stack.Screen
          name="PictureDetail"
          component={PictureDetailScreen}
          options={{ animation: 'fade', animationDuration: 200 }}
        />
      </Stack.Group>
      <Stack.Screen name="CaptionEditor" component={CaptionEditorScreen} />
      <Stack.Screen name="Entry" component={EntryScreen} />
      <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
      <Stack.Screen name="MarkerEditor" component={MarkerEditorScreen} />
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="FindAgain" component={FindAgainScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
    </Stack.Navigator>
  );
}
