import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Rectangle } from '@/types/Geometry';
import type { ImportJob, PictureFilter, SortOrder } from '@/types/Models';
import type { PickedFile } from '@/types/services/DocumentPicker';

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
  /** Swipes through `filter` in `sortOrder` (default: date). The picture opens from `tileFrame`. */
  PictureDetail: {
    pictureId: string;
    filter: PictureFilter;
    sortOrder?: SortOrder;
    tileFrame?: Rectangle;
  };
  CaptionEditor: { pictureId: string };
  Entry: { entryId: string };
  /** Creates an entry, starting from `scientificName`, when `entryId` is omitted. */
  EntryEditor: { entryId?: string; scientificName?: string };
  /** Creates a marker when `markerId` is omitted, for the plant or at the picture if given. */
  MarkerEditor: { listId: string; markerId?: string; entryId?: string; pictureId?: string };
  /** Opens with the card of `markerId` if given. */
  Map: { listId: string; markerId?: string };
  FindAgain: { markerId: string } | { pictureId: string };
  /** On success, `nextRoute` replaces Upgrade. Without it, the previous screen returns. */
  Upgrade: { nextRoute?: 'ListEditor' };
  Settings: undefined;
  About: undefined;
  ImportReview: { file: PickedFile; kind: ImportJob['kind'] };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
