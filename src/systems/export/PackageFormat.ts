import { z } from 'zod';
import type { dictionaryEntrySchema } from '@/systems/dictionary/DictionaryEntrySchema';
import { plantListSchema } from '@/systems/lists/PlantListSchema';
import { latitudeSchema, longitudeSchema, markerSchema } from '@/systems/markers/MarkerSchema';
import { createOptionalTextSchema, MAX_LONG_TEXT_LENGTH } from '@/systems/validation/TextSchemas';

export const PACKAGE_FORMAT = 'florula-list';
export const PACKAGE_VERSION = 1;
export const MANIFEST_NAME = 'list.json';

// Export and import both enforce these limits, beside those of the zip container.
export const MAX_MANIFEST_SIZE_BYTES = 32 * 1024 * 1024;
export const MAX_PICTURE_SIZE_BYTES = 100 * 1024 * 1024;

function createNullableSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

const textSchema = createOptionalTextSchema(MAX_LONG_TEXT_LENGTH);
const timestampSchema = z.iso.datetime().transform(Date.parse);

export const headerSchema = z.object({
  format: z.literal(PACKAGE_FORMAT),
  version: z.int().positive(),
});

export const packagePlantSchema = z.object({ scientificName: z.string(), notes: textSchema });

export const packageMarkerSchema = markerSchema
  .pick({ kind: true, title: true, lat: true, lon: true, accuracyM: true, elevationM: true })
  .extend({
    scientificName: textSchema,
    pictureFile: textSchema,
    notes: textSchema,
    placeLabel: textSchema,
    observedAt: createNullableSchema(timestampSchema),
  });

export const packagePictureSchema = z.object({
  file: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  scientificName: textSchema,
  caption: textSchema,
  takenDay: z.iso.date(),
  time: createNullableSchema(
    z.object({ takenAt: timestampSchema, utcOffsetMinutes: z.int().min(-1080).max(1080) })
  ),
  location: createNullableSchema(
    z.object({ lat: latitudeSchema, lon: longitudeSchema, accuracyM: markerSchema.shape.accuracyM })
  ),
});

/** The records are validated separately, in batches, so that a long list does not block the UI. */
export const manifestOutlineSchema = z.object({
  list: plantListSchema.extend({ coverPictureFile: textSchema }),
  entries: z.array(z.unknown()),
  plants: z.array(z.unknown()),
  markers: z.array(z.unknown()),
  pictures: z.array(z.unknown()),
});

/** list.json as it is written. docs/sharing.md describes the fields. */
export interface PackageManifest extends z.input<typeof headerSchema> {
  list: z.input<typeof manifestOutlineSchema>['list'];
  entries: z.input<typeof dictionaryEntrySchema>[];
  plants: z.input<typeof packagePlantSchema>[];
  markers: z.input<typeof packageMarkerSchema>[];
  pictures: z.input<typeof packagePictureSchema>[];
}
