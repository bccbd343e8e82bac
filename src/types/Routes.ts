import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PictureFilter } from '@/types/Models';

export type TabRoutes = {
  Lists: undefined;
  Gallery: undefined;
  Dictionary: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Creates a list when `listId` is omitted. */
  ListEditor: { listId?: string };
  ListDetail: { listId: string };
  ListPlant: { listId: string; entryId: string };
  ListPictures: { listId: string; isUnlabelledOnly?: boolean };
  Unassigned: undefined;
  PictureDetail: { pictureId: string; filter: PictureFilter };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
