import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { getImporter } from '@/plugins/importers/Importers';
import type { ImportDraft } from '@/systems/import/ImportDraft';
import { detectImportKind } from '@/systems/import/ImportKind';
import { getErrorMessage } from '@/systems/messages/ErrorMessages';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import type { ImportJob } from '@/types/Models';
import { createNodeDevice } from '../fakes/NodeDevice';

async function readDraft(requestedKind: ImportJob['kind'], path: string): Promise<ImportDraft> {
  const { host, services } = await createNodeDevice();
  const file = { path: `${services.files.cacheDirectory}/document`, name: basename(path) };
  host.fileStore.set(file.path, { bytes: await readFile(path), modifiedAt: Date.now() });
  const importer = getImporter(await detectImportKind(services, file, requestedKind));
  return importer.readDraft(services, file, { monitor: NULL_TASK_MONITOR });
}

function summarizeDraft({ rowsOk, errors, entries, plants, markers }: ImportDraft) {
  return {
    rowsOk,
    rowsFailed: errors.length,
    coordinateRowCount: markers.length,
    plants: plants.map(({ entryIndex, notes }) => {
      const { scientificName, commonNames, family } = entries[entryIndex] ?? {};
      return { scientificName, commonNames, family, notes };
    }),
    markers: markers.map(({ lat, lon, notes }) => ({ lat, lon, notes })),
    errors: errors.map(({ row, message }) => ({ row, message })),
  };
}

/** Reads a file as Import Review does after the menu entry for `requestedKind`. */
export async function inspectImport(
  requestedKind: 'csv' | 'herbarium',
  path: string
): Promise<object> {
  try {
    return summarizeDraft(await readDraft(requestedKind, path));
  } catch (error) {
    const message = getErrorMessage(error);
    if (!message) {
      throw error;
    }
    return { error: `${message.title} – ${message.detail}` };
  }
}
