import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { convertPathToUri } from '@/native-modules/fileUris';
import { receiveExternalFile, UNKNOWN_FILE_NAME } from '@/native-modules/receiveExternalFile';
import type { DocumentPicker } from '@/types/services/DocumentPicker';
import { getFileName } from '@/utils/getFileName';

/** The library reports a dismissed dialog as a rejection. */
function convertCancellationToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export function createDocumentPickerAdapter(): DocumentPicker {
  return {
    async pickDocument(directory) {
      // No type filter: providers give CSV and .tab files many types, and the contents are checked.
      const documents = await pick({ mode: 'import' }).catch(convertCancellationToNull);
      if (!documents) {
        return null;
      }
      const [{ uri, name }] = documents;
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
