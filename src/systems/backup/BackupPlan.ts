import { getOriginalPath, PICTURE_DIRECTORY } from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import { MAX_ARCHIVE_ENTRY_COUNT } from '@/systems/zip/ZipLimits';
import type { Timestamp } from '@/types/Models';

const PART_SIZE_BYTES = 1_000_000_000;
/** The manifest is the one other entry. */
const MAX_PICTURES_PER_PART = MAX_ARCHIVE_ENTRY_COUNT - 1;

export interface BackupPart {
  /** Starts at 1. */
  partNumber: number;
  filePaths: string[];
  /** The size of the pictures, without the manifest. */
  sizeBytes: number;
}

export interface BackupPlan {
  createdAt: Timestamp;
  /** A library without pictures has one empty part. */
  parts: BackupPart[];
  /** Pictures whose file is missing. They are left out, so that they cannot block a backup. */
  missingPictureCount: number;
}

interface PictureFile {
  filePath: string;
  sizeBytes: number;
}

function splitIntoParts(pictureFiles: PictureFile[], partSizeBytes: number): BackupPart[] {
  let part: BackupPart = { partNumber: 1, filePaths: [], sizeBytes: 0 };
  const parts = [part];
  for (const { filePath, sizeBytes } of pictureFiles) {
    const exceedsSize = part.sizeBytes > 0 && part.sizeBytes + sizeBytes > partSizeBytes;
    if (exceedsSize || part.filePaths.length === MAX_PICTURES_PER_PART) {
      part = { partNumber: parts.length + 1, filePaths: [], sizeBytes: 0 };
      parts.push(part);
    }
    part.filePaths.push(filePath);
    part.sizeBytes += sizeBytes;
  }
  return parts;
}

/** Assigns the pictures, in the order that they were added, to parts of `partSizeBytes` at most. */
export async function planBackup(
  { database, services: { files } }: SystemContext,
  partSizeBytes = PART_SIZE_BYTES
): Promise<BackupPlan> {
  const rows = await database.selectRows<{ filePath: string }>(
    'SELECT filePath FROM pictures ORDER BY rowid'
  );
  const children = await files.listDirectory(getOriginalPath(files, PICTURE_DIRECTORY));
  const sizesByFilePath = new Map(
    children.map(({ name, sizeBytes }) => [`${PICTURE_DIRECTORY}/${name}`, sizeBytes])
  );
  const pictureFiles = rows
    .map(({ filePath }) => ({ filePath, sizeBytes: sizesByFilePath.get(filePath) ?? 0 }))
    .filter(({ sizeBytes }) => sizeBytes > 0);
  return {
    createdAt: Date.now(),
    parts: splitIntoParts(pictureFiles, partSizeBytes),
    missingPictureCount: rows.length - pictureFiles.length,
  };
}
