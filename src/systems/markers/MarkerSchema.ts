import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_LONG_TEXT_LENGTH,
} from '@/systems/validation/TextSchemas';

const MAX_MARKER_TITLE_LENGTH = 200;

function createDegreesSchema(label: string, limit: number) {
  return z.number().refine((degrees) => Math.abs(degrees) <= limit, {
    error: (issue) => `${label} ${issue.input} is not between -${limit} and ${limit}.`,
  });
}

export const latitudeSchema = createDegreesSchema('Latitude', 90);
export const longitudeSchema = createDegreesSchema('Longitude', 180);

export const markerSchema = z.object({
  kind: z.enum(['sighting', 'trailhead', 'parking', 'waypoint', 'other']),
  title: createRequiredTextSchema(MAX_MARKER_TITLE_LENGTH, 'Give the marker a title.'),
  entryId: z.string().nullable().default(null),
  pictureId: z.string().nullable().default(null),
  notes: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: z.number().nonnegative().nullable().default(null),
  elevationM: z.number().nullable().default(null),
  visibility: z.enum(['public', 'private']),
  observedAt: z.int().nullable(),
});

export type MarkerInput = z.input<typeof markerSchema>;
