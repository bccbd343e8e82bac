import type { IncomingFiles } from '@/types/services/IncomingFiles';
import { receiveHostFile } from './FakeDocumentPicker';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

export function createFakeIncomingFiles(host: FakeHost, files: FakeFileSystem): IncomingFiles {
  return {
    subscribeToFiles: (listener) =>
      host.subscribeToOpenedFiles((file) =>
        listener({ copyToDirectory: (directory) => receiveHostFile(files, file, directory) })
      ),
  };
}
