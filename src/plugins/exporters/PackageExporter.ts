import { buildManifest, type PackagedPicture } from '@/plugins/exporters/PackageManifest';
import type { Exporter, ExportJob } from '@/systems/export/Exporter';
import { readShareablePicture } from '@/systems/export/ExportPictures';
import { createFileStem } from '@/systems/export/ExportText';
import type { ExportedPicture, ListExport } from '@/systems/export/ListExport';
import { ListTooLargeError } from '@/systems/export/PackageErrors';
import {
  MANIFEST_NAME,
  MAX_MANIFEST_SIZE_BYTES,
  MAX_PICTURE_SIZE_BYTES,
} from '@/systems/export/PackageFormat';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import { throwIfCancelled } from '@/systems/tasks/Tasks';
import { ArchiveTooLargeError, assertWithinLimit } from '@/systems/zip/ZipErrors';
import { createZipWriter, type ZipWriter } from '@/systems/zip/ZipWriter';
import { fitImageSize } from '@/utils/fitImageSize';

/** Holds one picture in memory at a time. Returns the pictures that could be read. */
async function addPictures(writer: ZipWriter, pictures: ExportedPicture[], job: ExportJob) {
  const { services, monitor, maxPictureEdgeLength } = job;
  const packagedPictures: PackagedPicture[] = [];
  for (const [index, picture] of pictures.entries()) {
    throwIfCancelled(monitor);
    const path = getOriginalPath(services.files, picture.filePath);
    const bytes = await readShareablePicture(services, path, maxPictureEdgeLength);
    if (bytes) {
      const file = `pictures/${packagedPictures.length + 1}.jpg`;
      assertWithinLimit(`The size of ${file}`, bytes.length, MAX_PICTURE_SIZE_BYTES);
      await writer.addBytes(file, bytes);
      const size = fitImageSize(picture, maxPictureEdgeLength ?? Infinity);
      packagedPictures.push({ ...picture, ...size, file });
    }
    monitor.reportProgress({ completedCount: index + 1, totalCount: pictures.length });
  }
  return packagedPictures;
}

/** Returns the number of pictures in the package. */
async function writePackage(listExport: ListExport, path: string, job: ExportJob) {
  const writer = await createZipWriter(job.services.files, path);
  // list.json comes last, so that it names only pictures that the package holds.
  const pictures = await addPictures(writer, listExport.pictures, job);
  const manifestText = JSON.stringify(await buildManifest(listExport, pictures));
  const manifestSizeBytes = new TextEncoder().encode(manifestText).length;
  assertWithinLimit(`The size of ${MANIFEST_NAME}`, manifestSizeBytes, MAX_MANIFEST_SIZE_BYTES);
  await writer.addText(MANIFEST_NAME, manifestText);
  await writer.finishArchive();
  return pictures.length;
}

export const packageExporter: Exporter = {
  async exportList(listExport, job) {
    const path = `${job.outputDirectory}/${createFileStem(listExport.name)}.zip`;
    try {
      const pictureCount = await writePackage(listExport, path, job);
      return {
        output: { paths: [path], mimeType: 'application/zip' },
        skippedPictureCount: listExport.pictures.length - pictureCount,
      };
    } catch (error) {
      throw error instanceof ArchiveTooLargeError ? new ListTooLargeError(error.message) : error;
    }
  },
};
