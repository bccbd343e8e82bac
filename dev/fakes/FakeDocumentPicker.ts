import type { DocumentPicker, PickedFile } from '@/types/services/DocumentPicker';
import { getFileName } from '@/utils/getFileName';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost, HostFile } from './FakeHost';

/** Copies a file from outside the fake phone into `directory`. */
export async function receiveHostFile(
  files: FakeFileSystem,
  { name, bytes }: HostFile,
  directory: string
): Promise<PickedFile> {
  const path = `${directory}/document`;
  await files.moveFile(files.writeLibraryFile('document', bytes), path);
  return { path, name };
}

export function createFakeDocumentPicker(host: FakeHost, files: FakeFileSystem): DocumentPicker {
  return {
    async pickDocument(directory) {
      const [file] = await host.pickFiles({ accept: '', isMultiple: false });
      return file ? receiveHostFile(files, file, directory) : null;
    },
    async saveDocument(path) {
      host.shareFiles([{ name: getFileName(path), bytes: files.readBytes(path) }]);
      return 'saved';
    },
  };
}
