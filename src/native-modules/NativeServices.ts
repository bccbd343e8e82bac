import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';
import { createCameraAdapter } from '@/native-modules/CameraAdapter';
import { createFileSystemAdapter } from '@/native-modules/FileSystemAdapter';
import { createImageEditorAdapter } from '@/native-modules/ImageEditorAdapter';
import { createLinksAdapter } from '@/native-modules/LinksAdapter';
import { createLocationAdapter } from '@/native-modules/LocationAdapter';
import { createNetworkAdapter } from '@/native-modules/NetworkAdapter';
import { openSqliteAdapter } from '@/native-modules/SqliteAdapter';
import type { Services } from '@/types/Services';

export function createNativeServices(): Services {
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
  };
}
