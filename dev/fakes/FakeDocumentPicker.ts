import type { DocumentPicker } from '@/types/services/DocumentPicker';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

export function createFakeDocumentPicker(host: FakeHost, files: FakeFileSystem): DocumentPicker {
  return {
    async pickDocument(directory) {
      const [file] = await host.pickFiles({ accept: '', isMultiple: false });
      if (!file) {
        return null;
      }
      const path = `${directory}/document`;
      await files.moveFile(files.writeLibraryFile('document', file.bytes), path);
      return { path, name: file.name };
    },
  };
}
