import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';
import { setNativeAppearance } from '@/native-modules/AppearanceAdapter';
import { createBillingAdapter } from '@/native-modules/BillingAdapter';
import { createCameraAdapter } from '@/native-modules/CameraAdapter';
import { DatePickerAdapter } from '@/native-modules/DatePickerAdapter';
import { createDeviceGalleryAdapter } from '@/native-modules/DeviceGalleryAdapter';
import { createDocumentPickerAdapter } from '@/native-modules/DocumentPickerAdapter';
import { createFileSystemAdapter } from '@/native-modules/FileSystemAdapter';
import { createImageEditorAdapter } from '@/native-modules/ImageEditorAdapter';
import { createIncomingFilesAdapter } from '@/native-modules/IncomingFilesAdapter';
import { createLinksAdapter } from '@/native-modules/LinksAdapter';
import { createLocationAdapter } from '@/native-modules/LocationAdapter';
import { MapViewAdapter } from '@/native-modules/MapViewAdapter';
import { createNetworkAdapter } from '@/native-modules/NetworkAdapter';
import { createPhotoPickerAdapter } from '@/native-modules/PhotoPickerAdapter';
import { createPrinterAdapter } from '@/native-modules/PrinterAdapter';
import { createShareSheetAdapter } from '@/native-modules/ShareSheetAdapter';
import { openSqliteAdapter } from '@/native-modules/SqliteAdapter';
import { reverseGeocode } from '@/systems/geocoding/ReverseGeocoder';
import type { Services } from '@/types/Services';

export function createNativeServices({ hasMapsKey }: { hasMapsKey: boolean }): Services {
  return {
    openSqlDriver: openSqliteAdapter,
    generateId: () => generateUuid(),
    // The package's default export is its legacy store, which iOS leaves out of device backups.
    keyValueStorage: createAsyncStorage('florula'),
    files: createFileSystemAdapter(),
    camera: createCameraAdapter(),
    imageEditor: createImageEditorAdapter(),
    location: createLocationAdapter(),
    network: createNetworkAdapter(),
    links: createLinksAdapter(),
    photoPicker: createPhotoPickerAdapter(),
    deviceGallery: createDeviceGalleryAdapter(),
    documentPicker: createDocumentPickerAdapter(),
    incomingFiles: createIncomingFilesAdapter(),
    shareSheet: createShareSheetAdapter(),
    printer: createPrinterAdapter(),
    billing: createBillingAdapter(),
    setAppearance: setNativeAppearance,
    reverseGeocode,
    MapView: hasMapsKey ? MapViewAdapter : null,
    DatePicker: DatePickerAdapter,
  };
}
