import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { convertPathToUri } from '@/native-modules/fileUris';
import type { ByteRange, FileSystem } from '@/types/services/FileSystem';

export const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';
const IMAGE_EDITOR_FILE_PREFIX = 'ReactNative_cropped_image_';

async function readBase64(path: string, range?: ByteRange): Promise<string> {
  if (!range) {
    return fs.readFile(path, 'base64');
  }
  // On iOS, a length of 0 reads the whole file.
  return range.length === 0 ? '' : fs.read(path, range.length, range.position, 'base64');
}

async function listLibraryTemporaryPaths(): Promise<string[]> {
  const cacheItems = (await fs.readDir(fs.CachesDirectoryPath)).filter(
    ({ name }) =>
      name.startsWith(IMAGE_PICKER_FILE_PREFIX) || name.startsWith(IMAGE_EDITOR_FILE_PREFIX)
  );
  // On iOS, image-picker writes to tmp/. Its subdirectories belong to the system.
  const temporaryItems = Platform.OS === 'ios' ? await fs.readDir(fs.TemporaryDirectoryPath) : [];
  return [...cacheItems, ...temporaryItems.filter((item) => item.isFile())].map(({ path }) => path);
}

export function createFileSystemAdapter(): FileSystem {
  return {
    documentDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    getFileUri: convertPathToUri,
    hasPath: fs.exists,
    async getFileStats(path) {
      const { size, mtime } = await fs.stat(path);
      return { sizeBytes: size, modifiedAt: mtime.getTime() };
    },
    async listDirectory(path) {
      const items = await fs.readDir(path);
      return items.map(({ name, size, mtime }) => ({
        name,
        sizeBytes: size,
        modifiedAt: mtime?.getTime() ?? 0,
      }));
    },
    createDirectory: fs.mkdir,
    moveFile: fs.moveFile,
    copyFile: fs.copyFile,
    deletePath: fs.unlink,
    readBase64,
    writeBase64: (path, base64) => fs.writeFile(path, base64, 'base64'),
    appendBase64: (path, base64) => fs.appendFile(path, base64, 'base64'),
    async getFreeSpaceBytes() {
      const { freeSpace } = await fs.getFSInfo();
      return freeSpace;
    },
    listLibraryTemporaryPaths,
  };
}
