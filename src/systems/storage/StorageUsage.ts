import type { SqlReader } from '@/systems/database/Database';
import { selectRow } from '@/systems/database/Statements';
import { getLibraryCounts } from '@/systems/lists/PlantListQueries';
import { getOriginalPath, getThumbnailPath } from '@/systems/pictures/PictureFiles';
import type { FileSystem } from '@/types/services/FileSystem';

/** Listing the files of 50,000 pictures would block the JavaScript thread. */
const MAX_MEASURED_PICTURE_COUNT = 200;

export interface StorageUsage {
  pictureCount: number;
  /** Originals and thumbnails. */
  pictureBytes: number;
  /** True when `pictureBytes` is extrapolated from a sample. */
  isEstimate: boolean;
  databaseBytes: number;
  freeBytes: number;
}

async function sumFileSizes(files: FileSystem, paths: string[]): Promise<number> {
  const sizes = await Promise.all(
    paths.map(async (path) =>
      (await files.hasPath(path)) ? (await files.getFileStats(path)).sizeBytes : 0
    )
  );
  return sizes.reduce((total, sizeBytes) => total + sizeBytes, 0);
}

/** Measures the user's data, in a time that does not depend on the number of pictures. */
export async function getStorageUsage(reader: SqlReader, files: FileSystem): Promise<StorageUsage> {
  const { pictureCount } = await getLibraryCounts(reader);
  // File names are random UUIDs, so the first ones are a uniform sample.
  const sample = await reader.selectRows<{ filePath: string }>(
    'SELECT filePath FROM pictures ORDER BY filePath LIMIT ?',
    [MAX_MEASURED_PICTURE_COUNT]
  );
  const sampleBytes = await sumFileSizes(
    files,
    sample.flatMap(({ filePath }) => [
      getOriginalPath(files, filePath),
      getThumbnailPath(files, filePath),
    ])
  );
  const { databaseBytes } = await selectRow<{ databaseBytes: number }>(
    reader,
    'SELECT page_count * page_size AS databaseBytes FROM pragma_page_count, pragma_page_size'
  );
  return {
    pictureCount,
    pictureBytes: Math.round((sampleBytes * pictureCount) / Math.max(sample.length, 1)),
    isEstimate: pictureCount > sample.length,
    databaseBytes,
    freeBytes: await files.getFreeSpaceBytes(),
  };
}
