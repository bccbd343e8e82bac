import { toBase64 } from '@exodus/bytes/base64.js';
import { renderPrintPage } from '@/plugins/exporters/PrintPage';
import type { ExportJob, MenuExporter } from '@/systems/export/Exporter';
import { readShareablePicture } from '@/systems/export/ExportPictures';
import type { ListExport } from '@/systems/export/ListExport';
import { getThumbnailPath } from '@/systems/pictures/PictureFiles';
import { throwIfCancelled } from '@/systems/tasks/Tasks';

/** The page is one string, which the print system's web view holds in memory with every image. */
const MAX_THUMBNAIL_COUNT = 500;
/** About 250 dpi at the printed size. */
const THUMBNAIL_EDGE_LENGTH = 200;

/** Returns the latest picture of each plant that has one, in the order of the plants. */
function selectThumbnailSources({ plants, pictures }: ListExport) {
  const latestFilePaths = new Map(
    pictures.map((picture) => [picture.scientificName, picture.filePath])
  );
  const sources = plants.flatMap(({ entry: { scientificName } }) => {
    const filePath = latestFilePaths.get(scientificName);
    return filePath ? [{ scientificName, filePath }] : [];
  });
  return sources.slice(0, MAX_THUMBNAIL_COUNT);
}

async function readThumbnails(listExport: ListExport, { services, monitor }: ExportJob) {
  const sources = selectThumbnailSources(listExport);
  const thumbnailUris = new Map<string, string>();
  for (const [index, { scientificName, filePath }] of sources.entries()) {
    throwIfCancelled(monitor);
    monitor.reportProgress({ completedCount: index, totalCount: sources.length });
    const path = getThumbnailPath(services.files, filePath);
    const bytes = await readShareablePicture(services, path, THUMBNAIL_EDGE_LENGTH);
    if (bytes) {
      thumbnailUris.set(scientificName, `data:image/jpeg;base64,${toBase64(bytes)}`);
    }
  }
  return { thumbnailUris, skippedPictureCount: sources.length - thumbnailUris.size };
}

export const printExporter: MenuExporter = {
  label: 'Print',
  description: 'A checklist with common names and notes, to print or save as a PDF.',
  hasPlants: true,
  maxThumbnailCount: MAX_THUMBNAIL_COUNT,

  async exportList(listExport, job) {
    const { thumbnailUris, skippedPictureCount } = await readThumbnails(listExport, job);
    return {
      output: { html: await renderPrintPage(listExport, thumbnailUris) },
      skippedPictureCount,
    };
  },
};
