import { Buffer } from 'buffer';
import { runExport } from '@/systems/export/ExportRunner';
import { createPlantList } from '@/systems/lists/PlantLists';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import { createJpeg } from '../../dev/fakes/NodeHost';
import { createTestContext } from './testDevice';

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

/** A JPEG that has `text` in its XMP, IPTC and comment segments, and after its last marker. */
export function createAnnotatedJpeg(text, size = { width: 16, height: 12 }) {
  const jpeg = Buffer.from(createJpeg(size));
  const segments = [
    [0xe1, `http://ns.adobe.com/xap/1.0/\0${text}`],
    [0xed, `Photoshop 3.0\0${text}`],
    [0xfe, text],
  ].flatMap(([marker, content]) => {
    const payload = Buffer.from(content);
    const header = Buffer.from([0xff, marker, 0, 0]);
    header.writeUInt16BE(payload.length + 2, 2);
    return [header, payload];
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2), Buffer.from(text)]);
}
