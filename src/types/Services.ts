import type { ComponentType } from 'react';
import type { Billing } from '@/types/services/Billing';
import type { Camera } from '@/types/services/Camera';
import type { DatePickerProps } from '@/types/services/DatePicker';
import type { DeviceGallery } from '@/types/services/DeviceGallery';
import type { DocumentPicker } from '@/types/services/DocumentPicker';
import type { FileSystem } from '@/types/services/FileSystem';
import type { ImageEditor } from '@/types/services/ImageEditor';
import type { IncomingFiles } from '@/types/services/IncomingFiles';
import type { KeyValueStorage } from '@/types/services/KeyValueStorage';
import type { Links } from '@/types/services/Links';
import type { LocationProvider } from '@/types/services/LocationProvider';
import type { MapViewProps } from '@/types/services/MapView';
import type { Network } from '@/types/services/Network';
import type { PhotoPicker } from '@/types/services/PhotoPicker';
import type { Printer } from '@/types/services/Printer';
import type { ShareSheet } from '@/types/services/ShareSheet';
import type { SqlDriver } from '@/types/services/SqlDriver';

/** Everything that needs a device. An entry point builds it and passes it to `<App>`. */
export interface Services {
  openSqlDriver(): Promise<SqlDriver>;
  generateId(): string;
  keyValueStorage: KeyValueStorage;
  files: FileSystem;
  camera: Camera;
  imageEditor: ImageEditor;
  location: LocationProvider;
  network: Network;
  links: Links;
  photoPicker: PhotoPicker;
  deviceGallery: DeviceGallery;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  shareSheet: ShareSheet;
  printer: Printer;
  billing: Billing;
  /** Applies the Appearance setting to system dialogs and other views that React does not draw. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  reverseGeocode(lat: number, lon: number): Promise<string | null>;
  /** Null in a build without a Maps key, in which mounting the Google map would crash. */
  MapView: ComponentType<MapViewProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
}
