import { z } from 'zod';
import { type Axis, parseCoordinate } from '@/systems/markers/CoordinateParser';
import { markerSchema } from '@/systems/markers/MarkerSchema';
import type { Coordinates, MarkerKind, MarkerVisibility } from '@/types/Models';
import { formatDegrees } from '@/utils/formatLocation';

const locationSchema = markerSchema.pick({
  lat: true,
  lon: true,
  accuracyM: true,
  elevationM: true,
});

export type MarkerLocation = z.output<typeof locationSchema>;

function createCoordinateTextSchema(axis: Axis, message: string) {
  return z
    .string()
    .transform((text) => parseCoordinate(text, axis))
    .pipe(z.number(message))
    .pipe(markerSchema.shape[axis]);
}

const locationFields = {
  lat: createCoordinateTextSchema('lat', 'Enter a latitude, like 45.7163 or 45° 42′ 59″ N.'),
  lon: createCoordinateTextSchema('lon', 'Enter a longitude, like -121.7017 or 121° 42′ 6″ W.'),
  /** The saved location, fix or picture that `lat` and `lon` were filled from. */
  sourceLocation: locationSchema.nullable(),
};

function restorePrecision(degrees: number, sourceDegrees: number): number {
  return degrees === Number(formatDegrees(sourceDegrees)) ? sourceDegrees : degrees;
}

/** The fields show rounded values, so one that is unchanged stands for its exact source. */
function resolveLocation(typed: Coordinates, source: MarkerLocation | null): MarkerLocation {
  const lat = source ? restorePrecision(typed.lat, source.lat) : typed.lat;
  const lon = source ? restorePrecision(typed.lon, source.lon) : typed.lon;
  if (lat === source?.lat && lon === source.lon) {
    return source;
  }
  return { lat, lon, accuracyM: null, elevationM: null };
}

/** Converts the Marker Editor's location fields to a `MarkerLocation`. */
export const locationFormSchema = z
  .object(locationFields)
  .transform((fields) => resolveLocation(fields, fields.sourceLocation));

/** Converts all of the Marker Editor's fields to a `MarkerInput`. */
export const markerFormSchema = markerSchema
  .omit({ accuracyM: true, elevationM: true })
  .extend(locationFields)
  .transform(({ sourceLocation, ...fields }) => ({
    ...fields,
    ...resolveLocation(fields, sourceLocation),
  }));

export type MarkerFormValues = z.input<typeof markerFormSchema>;
export type MarkerFormOutput = z.output<typeof markerFormSchema>;

/** Returns the field values that show `location`, or empty ones for null. */
export function buildLocationValues(location: MarkerLocation | null) {
  return {
    lat: location ? formatDegrees(location.lat) : '',
    lon: location ? formatDegrees(location.lon) : '',
    sourceLocation: location && locationSchema.parse(location),
  };
}

/** A sighting can reveal a rare plant, so it starts private. */
export function getDefaultVisibility(kind: MarkerKind): MarkerVisibility {
  return kind === 'sighting' ? 'private' : 'public';
}
