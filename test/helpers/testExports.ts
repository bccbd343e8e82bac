import { Buffer } from 'buffer';
import JSZip from 'jszip';
import { runExport } from '@/systems/export/ExportRunner';
import { encodeJpegSegment } from '@/systems/images/JpegSegments';
import { createPlantList } from '@/systems/lists/PlantLists';
import { generatePictureFilePath, getOriginalPath } from '@/systems/pictures/PictureFiles';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import { createTestContext } from './testDevice';
import { createExifSegment, createJpegWithSegments, joinBytes } from './testImages';

export type ListContext = Awaited<ReturnType<typeof createListContext>>;

/** A fake phone with one empty list, whose id is `listId`. */
export async function createListContext(listFields = {}) {
  const context = await createTestContext();
  const list = await createPlantList(context.database, { name: 'Ridge Walk', ...listFields });
  return { ...context, listId: list.id };
}

/** Exports the list of `context`, and returns its `files` or its `html`. */
export async function exportTestList(
  context,
  exporter,
  { monitor = NULL_TASK_MONITOR, ...options } = {}
) {
  const request = { exporter, pictureScope: 'withoutLocations', ...options };
  const { output, skippedPictureCount } = await runExport(
    context,
    context.listId,
    request,
    monitor
  );
  const files = (output.paths ?? []).map((path) => ({
    name: path.split('/').at(-1),
    bytes: Buffer.from(context.services.files.readBytes(path)),
  }));
  return { files, html: output.html, skippedPictureCount };
}

/** A JPEG that has `text` in its EXIF, XMP, IPTC and comment segments, and after its end. */
export function createAnnotatedJpeg(text) {
  const jpeg = createJpegWithSegments(
    createExifSegment({ DateTimeOriginal: text }),
    encodeJpegSegment(0xe1, joinBytes('http://ns.adobe.com/xap/1.0/\0', text)),
    encodeJpegSegment(0xed, joinBytes('Photoshop 3.0\0', text)),
    encodeJpegSegment(0xfe, joinBytes(text))
  );
  return joinBytes(jpeg, text);
}

/** Unpacks a zip with an independent library, into buffers by entry name. */
export async function unzipFiles(bytes) {
  const zip = await JSZip.loadAsync(Buffer.from(bytes), { checkCRC32: true });
  const entries = Object.values(zip.files).map(async (entry) => [
    entry.name,
    await entry.async('nodebuffer'),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Adds 12-megapixel pictures of 4 MB each. Their files share one buffer, which is no JPEG. */
export function addCameraSizePictures({ database, host, listId, services }, pictureCount) {
  const file = { bytes: new Uint8Array(4e6), modifiedAt: 0 };
  const filePaths = Array.from({ length: pictureCount }, () => generatePictureFilePath(services));
  for (const filePath of filePaths) {
    host.fileStore.set(getOriginalPath(services.files, filePath), file);
  }
  return database.runTransaction((transaction) =>
    transaction.executeStatement(
      `INSERT INTO pictures (id, listId, filePath, width, height, takenAt, utcOffsetMinutes, origin)
       SELECT value, ?, value, 4000, 3000, 0, 0, 'camera' FROM json_each(?)`,
      [listId, JSON.stringify(filePaths)]
    )
  );
}
