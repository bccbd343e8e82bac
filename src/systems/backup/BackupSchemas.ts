// These schemas state the database's constraints rather than the forms' rules: every stored row
// must restore, and must do so unchanged.
import { z } from 'zod';
import { foldName } from '@/systems/dictionary/EntryRows';
import { MAX_LIST_NAME_LENGTH } from '@/systems/lists/PlantListSchema';
import { latitudeSchema, longitudeSchema, markerSchema } from '@/systems/markers/MarkerSchema';
import type {
  DictionaryEntry,
  ImportJob,
  ListPlant,
  Marker,
  Picture,
  PlantList,
} from '@/types/Models';

const MAX_UTC_OFFSET_MINUTES = 1080;

const idSchema = z.string().min(1);
const optionalTextSchema = z.string().nullable();
const accuracySchema = z.number().nonnegative().nullable();
const countSchema = z.int().nonnegative();
/** The range of SQLite's date functions. */
const timestampSchema = z
  .int()
  .min(Date.parse('0000-01-01T00:00:00Z'))
  .max(Date.parse('9999-12-31T23:59:59.999Z'));

export const backupHeaderSchema = z
  .object({
    createdAt: timestampSchema,
    partNumber: z.int().positive(),
    partCount: z.int().positive(),
    createdFreeLists: countSchema,
  })
  .refine(({ partNumber, partCount }) => partNumber <= partCount);

export const listRowSchema: z.ZodType<PlantList> = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_LIST_NAME_LENGTH),
  description: optionalTextSchema,
  place: optionalTextSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  coverPictureId: idSchema.nullable(),
  countsTowardQuota: z.boolean(),
  isUnassigned: z.boolean(),
});

export const entryRowSchema: z.ZodType<DictionaryEntry> = z
  .object({
    id: idSchema,
    scientificName: z.string().min(1),
    commonNames: z.array(z.string()),
    family: optionalTextSchema,
    description: optionalTextSchema,
    habitat: optionalTextSchema,
    bloomMonths: z.array(z.int().min(1).max(12)),
    source: z.enum(['user', 'csv', 'herbarium', 'shared']),
    updatedAt: timestampSchema,
  })
  .transform((entry) => ({ ...entry, normalizedName: foldName(entry.scientificName) }));

export const listPlantRowSchema: z.ZodType<ListPlant> = z.object({
  id: idSchema,
  listId: idSchema,
  entryId: idSchema,
  notes: optionalTextSchema,
  addedAt: timestampSchema,
  firstObservedAt: timestampSchema.nullable(),
});

export const pictureRowSchema: z.ZodType<Picture> = z
  .object({
    id: idSchema,
    listId: idSchema,
    entryId: idSchema.nullable(),
    filePath: z.string(),
    width: z.int().positive(),
    height: z.int().positive(),
    takenAt: timestampSchema,
    utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    accuracyM: accuracySchema,
    origin: z.enum(['camera', 'imported']),
    caption: optionalTextSchema,
  })
  .refine(({ lat, lon }) => (lat === null) === (lon === null));

export const markerRowSchema: z.ZodType<Marker> = z.object({
  id: idSchema,
  listId: idSchema,
  kind: markerSchema.shape.kind,
  entryId: idSchema.nullable(),
  pictureId: idSchema.nullable(),
  title: z.string().min(1),
  notes: optionalTextSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: accuracySchema,
  elevationM: z.number().nullable(),
  placeLabel: optionalTextSchema,
  isGeocodePending: z.boolean(),
  visibility: markerSchema.shape.visibility,
  observedAt: timestampSchema.nullable(),
});

export const importJobRowSchema: z.ZodType<ImportJob> = z.object({
  id: idSchema,
  kind: z.enum(['csv', 'herbarium', 'shared']),
  fileName: z.string(),
  rowsOk: countSchema,
  rowsFailed: countSchema,
  errors: z.array(z.object({ row: z.int(), message: z.string() })),
  status: z.enum(['parsed', 'committed', 'cancelled']),
});
