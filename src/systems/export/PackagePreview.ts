import type { ExportJob } from '@/systems/export/Exporter';
import type { ExportedPicture, ListExport } from '@/systems/export/ListExport';
import { buildListExport } from '@/systems/export/ListExportBuilder';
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
const JSON_COMPRESSION_RATIO = 0.3;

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

async function measurePicture(files: FileSystem, { filePath, width, height }: ExportedPicture) {
  const path = getOriginalPath(files, filePath);
  if (!(await files.hasPath(path))) {
    return null;
  }
  const { sizeBytes } = await files.getFileStats(path);
  return { width, height, sizeBytes };
}

/** Leaves out the pictures whose file is missing. */
async function measurePictures(files: FileSystem, pictures: ExportedPicture[]) {
  const measuredPictures: MeasuredPicture[] = [];
  for (const chunk of splitIntoChunks(pictures, CONCURRENT_STAT_COUNT)) {
    const results = await Promise.all(chunk.map((picture) => measurePicture(files, picture)));
    measuredPictures.push(...results.filter((result) => result !== null));
  }
  return measuredPictures;
}

function estimateManifestSize({ entries, plants, markers, pictures }: ListExport): number {
  const records = [entries, plants.map((plant) => plant.notes), markers, pictures];
  return JSON.stringify(records).length * JSON_COMPRESSION_RATIO;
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
  const listExport = await buildListExport(database, listId, 'withLocations');
  const pictures = await measurePictures(services.files, listExport.pictures);
  const manifestSizeBytes = estimateManifestSize(listExport);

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
    sensitivePictureCount: listExport.pictures.filter(({ time }) => time === null).length,
    missingPictureCount: listExport.pictures.length - pictures.length,
  };
}
