import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { DamagedBackupError, NewerBackupError } from '@/systems/backup/BackupErrors';
import type { BackupRows } from '@/systems/backup/BackupRows';
import {
  backupHeaderSchema,
  entryRowSchema,
  importJobRowSchema,
  listPlantRowSchema,
  listRowSchema,
  markerRowSchema,
  pictureRowSchema,
} from '@/systems/backup/BackupSchemas';
import { mapInBatches } from '@/systems/tasks/Batches';
import { type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';
import type { Timestamp } from '@/types/Models';

export const BACKUP_MANIFEST_NAME = 'backup.json';
export const BACKUP_FORMAT = 'florula-backup';
export const BACKUP_VERSION = 1;
/** Holds about a million rows. */
export const MAX_MANIFEST_SIZE_BYTES = 250_000_000;

export interface BackupManifest extends BackupRows {
  /** The same in every part of one backup. */
  createdAt: Timestamp;
  /** Starts at 1. */
  partNumber: number;
  partCount: number;
}

const versionSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new DamagedBackupError(z.prettifyError(result.error));
  }
  return result.data;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(utf8toString(bytes));
  } catch (error) {
    throw new DamagedBackupError(`${BACKUP_MANIFEST_NAME} is not UTF-8 JSON: ${error}`);
  }
}

function parseRows<Row>(rowSchema: z.ZodType<Row>, values: unknown, monitor: TaskMonitor) {
  return mapInBatches(parseValue(z.array(z.unknown()), values), (value) => {
    throwIfCancelled(monitor);
    return parseValue(rowSchema, value);
  });
}

function assertUniqueIds(rows: { id: string }[]) {
  if (new Set(rows.map(({ id }) => id)).size !== rows.length) {
    throw new DamagedBackupError('Two rows of one table have the same id');
  }
}

/** Picture references are not checked, because they can point into another part. */
function assertValidReferences({ lists, entries, listPlants, pictures, markers }: BackupRows) {
  const listIds = new Set(lists.map(({ id }) => id));
  const entryIds = new Set(entries.map(({ id }) => id));
  for (const { id, listId, entryId } of [...listPlants, ...pictures, ...markers]) {
    if (!listIds.has(listId) || (entryId !== null && !entryIds.has(entryId))) {
      throw new DamagedBackupError(`Row ${id} has an unknown listId or entryId`);
    }
  }
}

/** Validates the bytes of backup.json. Throws `DamagedBackupError` or `NewerBackupError`. */
export async function parseBackupManifest(
  bytes: Uint8Array,
  monitor: TaskMonitor
): Promise<BackupManifest> {
  const json = parseValue(versionSchema, parseJson(bytes));
  if (json.version > BACKUP_VERSION) {
    throw new NewerBackupError(json.version, BACKUP_VERSION);
  }
  const tables = {
    lists: await parseRows(listRowSchema, json.lists, monitor),
    entries: await parseRows(entryRowSchema, json.entries, monitor),
    listPlants: await parseRows(listPlantRowSchema, json.listPlants, monitor),
    pictures: await parseRows(pictureRowSchema, json.pictures, monitor),
    markers: await parseRows(markerRowSchema, json.markers, monitor),
    importJobs: await parseRows(importJobRowSchema, json.importJobs, monitor),
  };
  const manifest = { ...parseValue(backupHeaderSchema, json), ...tables };
  Object.values(tables).forEach(assertUniqueIds);
  assertValidReferences(manifest);
  return manifest;
}
