import type { Observable } from '@legendapp/state';
import type { Services } from '@/types/Services';
import type { DeviceState } from './DeviceState';
import { createFakeCamera } from './FakeCamera';
import { createFakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';
import { createFakeImageEditor } from './FakeImageEditor';
import { createFakeLocation } from './FakeLocation';

export function createFakeServices(host: FakeHost, device$: Observable<DeviceState>): Services {
  const files = createFakeFileSystem(host, device$);
  return {
    openSqlDriver: host.databaseFile.openSqlDriver,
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
    links: {
      openUrl: async (url) => host.openUrl(url),
      canOpenUrl: async (url) => url.startsWith('https:'),
      openAppSettings: async () => host.openAppSettings(),
    },
  };
}
