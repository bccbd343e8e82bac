import type { ExportJob } from '@/systems/export/Exporter';
import type { ExportedPicture, ListExport } from '@/systems/export/ListExport';
import { buildListExport } from '@/systems/export/ListExportBuilder';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import { MAX_ARCHIVE_SIZE_BYTES } from '@/systems/zip/ZipLimits';
import type { FileSystem } from '@/types/services/FileSystem';
import type { ImageSize } from '@/types/services/ImageEditor';
import { fitImageSize } from '@/utils/fitImageSize';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

const CONCURRENT_STAT_COUNT = 100;
/** The first of these at which the package is safely within the limit is used. */
const PREFERRED_EDGE_LENGTHS = [1600, 1024];
const MIN_EDGE_LENGTH = 640;
const SAFE_SIZE_BYTES = MAX_ARCHIVE_SIZE_BYTES / 2;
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
  if (Math.max(picture.width, picture.height) <= maxEdgeLength) {
    return picture.sizeBytes;
  }
  const { width, height } = fitImageSize(picture, maxEdgeLength);
  return Math.min(picture.sizeBytes, width * height * JPEG_BYTES_PER_PIXEL);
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

  const reducedEdgeLength = PREFERRED_EDGE_LENGTHS.find(
    (edgeLength) => estimateVariant(edgeLength).sizeBytes <= SAFE_SIZE_BYTES
  );
  return {
    fullSize: estimateVariant(),
    reducedSize: estimateVariant(reducedEdgeLength ?? MIN_EDGE_LENGTH),
    sensitivePictureCount: listExport.pictures.filter(({ time }) => time === null).length,
    missingPictureCount: listExport.pictures.length - pictures.length,
  };
}
