import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { z } from 'zod';
import { dictionaryEntrySchema } from '@/systems/dictionary/DictionaryEntrySchema';
import {
  InvalidPackageError,
  NewerPackageError,
  NotAPackageError,
} from '@/systems/export/PackageErrors';
import {
  headerSchema,
  MANIFEST_NAME,
  MAX_MANIFEST_SIZE_BYTES,
  manifestOutlineSchema,
  PACKAGE_VERSION,
  packageMarkerSchema,
  packagePictureSchema,
  packagePlantSchema,
} from '@/systems/export/PackageFormat';
import { createBatchRunner, mapInBatches } from '@/systems/tasks/Batches';
import type { TaskMonitor } from '@/systems/tasks/Tasks';
import type { ZipReader } from '@/systems/zip/ZipReader';

export type ParsedManifest = Awaited<ReturnType<typeof readManifest>>;

async function readManifestJson(zip: ZipReader): Promise<unknown> {
  const entry = zip.findEntry(MANIFEST_NAME);
  if (!entry) {
    throw new NotAPackageError(`The archive has no ${MANIFEST_NAME}`);
  }
  const text = legacyHookDecode(await zip.readEntry(entry, MAX_MANIFEST_SIZE_BYTES), 'utf-8');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidPackageError(`${MANIFEST_NAME} is not JSON: ${error}`);
  }
}

/** Checked first, because the rest of a newer manifest may have any shape. */
function assertSupportedVersion(json: unknown) {
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new NotAPackageError(header.error.message);
  }
  if (header.data.version > PACKAGE_VERSION) {
    throw new NewerPackageError(header.data.version, PACKAGE_VERSION);
  }
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InvalidPackageError(result.error.message);
  }
  return result.data;
}

/** Reads list.json and validates each record, but not the references between records. */
export async function readManifest(zip: ZipReader, monitor: TaskMonitor) {
  const json = await readManifestJson(zip);
  assertSupportedVersion(json);
  const { list, entries, plants, markers, pictures } = parseValue(manifestOutlineSchema, json);
  const totalCount = entries.length + plants.length + markers.length + pictures.length;
  const runInBatches = createBatchRunner(monitor, totalCount);

  function parseRecords<Output>(schema: z.ZodType<Output>, records: unknown[]) {
    return mapInBatches(records, (record) => parseValue(schema, record), runInBatches);
  }

  return {
    list,
    entries: await parseRecords(dictionaryEntrySchema, entries),
    plants: await parseRecords(packagePlantSchema, plants),
    markers: await parseRecords(packageMarkerSchema, markers),
    pictures: await parseRecords(packagePictureSchema, pictures),
  };
}
