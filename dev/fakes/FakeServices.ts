import type { Observable } from '@legendapp/state';
import { reverseGeocode } from '@/systems/geocoding/ReverseGeocoder';
import type { Services } from '@/types/Services';
import type { DeviceState } from './DeviceState';
import { createFakeBilling } from './FakeBilling';
import { createFakeCamera } from './FakeCamera';
import { createFakeDeviceGallery } from './FakeDeviceGallery';
import { createFakeDocumentPicker } from './FakeDocumentPicker';
import { createFakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';
import { createFakeImageEditor } from './FakeImageEditor';
import { createFakeIncomingFiles } from './FakeIncomingFiles';
import { createFakeLinks } from './FakeLinks';
import { createFakeLocation } from './FakeLocation';
import { createFakePhotoPicker } from './FakePhotoPicker';
import { createFakeShareSheet } from './FakeShareSheet';

/** Imports no React Native code, so it also runs in plain Node. A UI needs `addFakeViews` too. */
export function createFakeServices(host: FakeHost, device$: Observable<DeviceState>): Services {
  const files = createFakeFileSystem(host, device$);
  return {
    async openSqlDriver() {
      if (device$.database.peek() === 'locked') {
        throw new Error('SQLITE_BUSY: database is locked');
      }
      return host.databaseFile.openSqlDriver();
    },
    generateId: () => crypto.randomUUID(),
    keyValueStorage: host.keyValueStorage,
    files,
    camera: createFakeCamera(host, files, device$),
    imageEditor: createFakeImageEditor(host.imageCodec, files),
    location: createFakeLocation(device$),
    network: {
      isOnline: () => device$.network.peek() === 'online',
      subscribeToChanges: (listener) => device$.network.onChange(listener),
    },
    links: createFakeLinks(host, device$),
    photoPicker: createFakePhotoPicker(host, files),
    deviceGallery: createFakeDeviceGallery(host, files, device$),
    documentPicker: createFakeDocumentPicker(host, files),
    incomingFiles: createFakeIncomingFiles(host, files),
    shareSheet: createFakeShareSheet(host, files),
    printer: { printHtml: async (html) => host.printPage(html) },
    billing: createFakeBilling(host, device$),
    // The fake phone has no system dialogs.
    setAppearance: () => undefined,
    reverseGeocode,
    MapView: null,
    DatePicker: () => null,
  };
}
