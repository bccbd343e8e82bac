// TODO: implement.
import type { IncomingFiles } from '@/types/services/IncomingFiles';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

export function createFakeIncomingFiles(_host: FakeHost, _files: FakeFileSystem): IncomingFiles {
  return {
    subscribeToFiles() {
      throw new Error('Not implemented');
    },
  };
}
