import JSZip from 'jszip';
import { getImporter } from '@/plugins/importers/Importers';
import { commitImport } from '@/systems/import/CommitImport';
import { createImportJob } from '@/systems/import/ImportJobs';
import { getErrorMessage } from '@/systems/messages/ErrorMessages';
import { createTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import { createTestDevice } from './testDevice';

/** `encoding` is one of Node's: 'utf8', 'latin1' or 'utf16le'. */
export function encodeText(text, encoding = 'utf8') {
  return new Uint8Array(Buffer.from(text, encoding));
}

function convertToBytes(contents) {
  return typeof contents === 'string' ? encodeText(contents) : contents;
}

/** Zips text or bytes by entry name. */
export async function createZipBytes(contentsByName) {
  const zip = new JSZip();
  for (const [name, contents] of Object.entries(contentsByName)) {
    zip.file(name, Buffer.from(contents));
  }
  return new Uint8Array(await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' }));
}

/** Writes text or bytes to the device, and returns the `PickedFile`. */
export function writeImportFile({ files }, contents, name = 'plants.csv') {
  return { path: files.writeLibraryFile('document', convertToBytes(contents)), name };
}

/** Makes the next document picker return text or bytes. */
export function queueImportFile({ host }, contents, name = 'plants.csv') {
  host.filesToPick.push({ name, bytes: convertToBytes(contents) });
}

export function readTestDraft(kind, contents, { fileName, ...options } = {}) {
  const { services } = createTestDevice();
  const file = writeImportFile(services, contents, fileName);
  return getImporter(kind).readDraft(services, file, { monitor: NULL_TASK_MONITOR, ...options });
}

/** Resolves with the message that the user sees for a refused file. */
export function readRefusalMessage(contents) {
  return readTestDraft('csv', contents).then(() => null, getErrorMessage);
}

export function listDraftNames(draft) {
  return draft.entries.map((entry) => entry.scientificName);
}

/** Picks, reads and commits text or bytes, as Import Review does. Returns the list's id. */
export async function importTestFile(context, kind, contents) {
  const { database, services } = context;
  queueImportFile(context, contents);
  const file = await services.documentPicker.pickDocument(await createTemporaryDirectory(services));
  const draft = await getImporter(kind).readDraft(services, file, { monitor: NULL_TASK_MONITOR });
  const job = await createImportJob(database, { kind, fileName: file.name }, draft);
  const list = await commitImport(context, job, draft, NULL_TASK_MONITOR);
  return list.id;
}
