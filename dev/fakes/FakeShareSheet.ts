import type { ShareSheet } from '@/types/services/ShareSheet';
import { getFileName } from '@/utils/getFileName';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

export function createFakeShareSheet(host: FakeHost, files: FakeFileSystem): ShareSheet {
  function readSharedFile(path: string) {
    if (!path.startsWith(`${files.cacheDirectory}/`)) {
      throw new Error(`path must be below ${files.cacheDirectory}, got ${path}`);
    }
    return { name: getFileName(path), bytes: files.readBytes(path) };
  }

  return {
    async shareFiles(paths) {
      host.shareFiles(paths.map(readSharedFile));
      return 'shared';
    },
  };
}
