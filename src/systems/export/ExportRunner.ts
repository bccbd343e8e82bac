import type { Exporter, ExportJob, ExportResult } from '@/systems/export/Exporter';
import type { PictureScope } from '@/systems/export/ListExport';
import { buildListExport } from '@/systems/export/ListExportBuilder';
import type { SystemContext } from '@/systems/SystemContext';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { createTemporaryDirectory, deletePathIfExists } from '@/systems/storage/TemporaryFiles';
import { type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';

export interface ExportRequest extends Pick<ExportJob, 'maxPictureEdgeLength'> {
  exporter: Exporter;
  pictureScope: PictureScope;
}

/**
 * Runs an exporter on the shareable part of a list. A failed or cancelled export leaves no file.
 * The files of a finished one stay until the next launch, because their receiver may read late.
 */
export async function runExport(
  { database, services }: SystemContext,
  listId: string,
  { exporter, pictureScope, maxPictureEdgeLength }: ExportRequest,
  monitor: TaskMonitor
): Promise<ExportResult> {
  const { files, imageEditor } = services;
  const listExport = await buildListExport(database, listId, pictureScope);
  const outputDirectory = await detectFullDisk(files, () => createTemporaryDirectory(services));
  const job = { services: { files, imageEditor }, outputDirectory, monitor, maxPictureEdgeLength };
  try {
    const result = await detectFullDisk(files, () => exporter.exportList(listExport, job));
    throwIfCancelled(monitor);
    return result;
  } catch (error) {
    await deletePathIfExists(files, outputDirectory);
    throw error;
  }
}
