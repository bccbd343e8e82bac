import { selectRow } from '@/systems/database/Statements';
import type { ExportJob } from '@/systems/export/Exporter';
import { type ClassifiedPicture, classifyPictures } from '@/systems/export/PicturePrivacy';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import { MAX_ARCHIVE_SIZE_BYTES } from '@/systems/zip/ZipLimits';
import type { FileSystem } from '@/types/services/FileSystem';
import type { ImageSize } from '@/types/services/ImageEditor';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

const CONCURRENT_STAT_COUNT = 100;
/** Smaller pictures get the first of these that meets both targets below, else the minimum. */
const PREFERRED_EDGE_LENGTHS = [1600, 1024];
const MIN_EDGE_LENGTH = 640;
const TARGET_FRACTION_OF_FULL_SIZE = 0.75;
/** Half of the limit, because the size of a resized picture is only estimated. */
const TARGET_SIZE_BYTES = MAX_ARCHIVE_SIZE_BYTES / 2;
/** Typical of foliage, which compresses poorly. */
const JPEG_BYTES_PER_PIXEL = 0.25;
/** Typical of a plant, marker or picture in the deflated list.json. */
const MANIFEST_BYTES_PER_RECORD = 60;

export interface PackageVariant extends Pick<ExportJob, 'maxPictureEdgeLength'> {
  /** An estimate. */
  sizeBytes: number;
  isOversized: boolean;
}

export interface PackagePreview {
  fullSize: PackageVariant;
  reducedSize: PackageVariant;
  sensitivePictureCount: number;
  missingPictureCount: number;
}

interface MeasuredPicture extends ImageSize {
  sizeBytes: number;
}

async function measurePicture(files: FileSystem, { row }: ClassifiedPicture) {
  const { filePath, width, height } = row;
  const path = getOriginalPath(files, filePath);
  if (!(await files.hasPath(path))) {
    return null;
  }
  const { sizeBytes } = await files.getFileStats(path);
  return { width, height, sizeBytes };
}

/** Leaves out the pictures whose file is missing. */
async function measurePictures(files: FileSystem, pictures: ClassifiedPicture[]) {
  const measuredPictures: MeasuredPicture[] = [];
  for (const chunk of splitIntoChunks(pictures, CONCURRENT_STAT_COUNT)) {
    const results = await Promise.all(chunk.map((picture) => measurePicture(files, picture)));
    measuredPictures.push(...results.filter((result) => result !== null));
  }
  return measuredPictures;
}

function estimatePictureSize(picture: MeasuredPicture, maxEdgeLength = Infinity): number {
  const scale = maxEdgeLength / Math.max(picture.width, picture.height);
  if (scale >= 1) {
    return picture.sizeBytes;
  }
  const pixelCount = picture.width * picture.height * scale ** 2;
  return Math.min(picture.sizeBytes * scale, pixelCount * JPEG_BYTES_PER_PIXEL);
}

/** Measures the share package of a list without reading its pictures. */
export async function getPackagePreview(
  { database, services }: SystemContext,
  listId: string
): Promise<PackagePreview> {
  const classifiedPictures = await classifyPictures(database, listId);
  const pictures = await measurePictures(services.files, classifiedPictures);
  const { recordCount } = await selectRow<{ recordCount: number }>(
    database,
    'SELECT plantCount + markerCount + pictureCount AS recordCount FROM plantLists WHERE id = ?',
    [listId]
  );
  // The list's own fields are one more record.
  const manifestSizeBytes = (recordCount + 1) * MANIFEST_BYTES_PER_RECORD;

  function estimateVariant(maxPictureEdgeLength?: number): PackageVariant {
    const sizeBytes = pictures.reduce(
      (total, picture) => total + estimatePictureSize(picture, maxPictureEdgeLength),
      manifestSizeBytes
    );
    return { maxPictureEdgeLength, sizeBytes, isOversized: sizeBytes > MAX_ARCHIVE_SIZE_BYTES };
  }

  const fullSize = estimateVariant();
  const targetSizeBytes = Math.min(
    TARGET_SIZE_BYTES,
    fullSize.sizeBytes * TARGET_FRACTION_OF_FULL_SIZE
  );
  const reducedEdgeLength = PREFERRED_EDGE_LENGTHS.find(
    (edgeLength) => estimateVariant(edgeLength).sizeBytes <= targetSizeBytes
  );
  return {
    fullSize,
    reducedSize: estimateVariant(reducedEdgeLength ?? MIN_EDGE_LENGTH),
    sensitivePictureCount: classifiedPictures.filter(({ isSensitive }) => isSensitive).length,
    missingPictureCount: classifiedPictures.length - pictures.length,
  };
}
