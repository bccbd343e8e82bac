import { copyFile, moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { convertUriToPath } from '@/native-modules/fileUris';
import { UnreadableFileError } from '@/systems/storage/StorageErrors';

/** Shown when an Android provider reports no name. */
export const UNKNOWN_FILE_NAME = 'Imported file';

/**
 * Puts the file that a picker or another app offers at `uri` into `directory`, and returns its
 * path. The picker's own keepLocalCopy fails on empty files and leaves a directory in the cache.
 */
export async function receiveExternalFile(uri: string, directory: string): Promise<string> {
  const path = `${directory}/document`;
  try {
    if (Platform.OS === 'ios') {
      // iOS has already copied the file into one of the app's Inbox directories.
      await moveFile(convertUriToPath(uri), path);
    } else {
      await copyFile(uri, path);
    }
  } catch (error) {
    throw new UnreadableFileError(error);
  }
  return path;
}
