import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ListDetailScreen } from '@/features/lists/detail/ListDetailScreen';
import { ListEditorScreen } from '@/features/lists/editor/ListEditorScreen';
import { ListPlantScreen } from '@/features/lists/plants/ListPlantScreen';
import { ListPicturesScreen } from '@/features/pictures/ListPicturesScreen';
import { PictureDetailScreen } from '@/features/pictures/PictureDetailScreen';
import { UnassignedScreen } from '@/features/pictures/UnassignedScreen';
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
      <Stack.Screen name="ListPictures" component={ListPicturesScreen} />
      <Stack.Screen name="Unassigned" component={UnassignedScreen} />
      <Stack.Screen name="PictureDetail" component={PictureDetailScreen} />
    </Stack.Navigator>
  );
}
