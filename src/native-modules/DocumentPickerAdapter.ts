import { read } from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { convertCancellationToNull } from '@/native-modules/convertCancellationToNull';
import { convertPathToUri } from '@/native-modules/fileUris';
import { receiveExternalFile, UNKNOWN_FILE_NAME } from '@/native-modules/receiveExternalFile';
import { FileRefusedError, MAX_TABLE_BYTES } from '@/systems/import/ImportErrors';
import { UnreadableFileError } from '@/systems/storage/StorageErrors';
import { assertWithinLimit } from '@/systems/zip/ZipErrors';
import { MAX_ARCHIVE_SIZE_BYTES } from '@/systems/zip/ZipLimits';
import type { DocumentPicker } from '@/types/services/DocumentPicker';
import { getFileName } from '@/utils/getFileName';

const ZIP_SIGNATURE_PREFIX = 'PK';

async function isZipFile(uri: string): Promise<boolean> {
  try {
    return (await read(uri, ZIP_SIGNATURE_PREFIX.length, 0, 'ascii')) === ZIP_SIGNATURE_PREFIX;
  } catch (error) {
    throw new UnreadableFileError(error);
  }
}

async function assertSizeWithinLimits(uri: string, sizeBytes: number): Promise<void> {
  assertWithinLimit('The file size', sizeBytes, MAX_ARCHIVE_SIZE_BYTES);
  if (sizeBytes > MAX_TABLE_BYTES && !(await isZipFile(uri))) {
    throw new FileRefusedError('tooLarge', `sizeBytes = ${sizeBytes}`);
  }
}

export function createDocumentPickerAdapter(): DocumentPicker {
  return {
    async pickDocument(directory) {
      // No type filter: providers give CSV and .tab files many types, and the contents are checked.
      const documents = await pick({ mode: 'import' }).catch(convertCancellationToNull);
      if (!documents) {
        return null;
      }
      const [{ uri, name, size }] = documents;
      // Android's copy of a large file takes minutes. iOS has made its copy by now.
      if (Platform.OS === 'android' && size !== null) {
        await assertSizeWithinLimits(uri, size);
      }
      return { path: await receiveExternalFile(uri, directory), name: name ?? UNKNOWN_FILE_NAME };
    },

    async saveDocument(path, mimeType) {
      const results = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: getFileName(path),
        mimeType,
        copy: true,
      }).catch(convertCancellationToNull);
      if (!results) {
        return 'cancelled';
      }
      // Android resolves even when it could not write the file.
      const [{ error }] = results;
      if (error) {
        throw new Error(`saveDocuments failed for ${path}: ${error}`);
      }
      return 'saved';
    },
  };
}
