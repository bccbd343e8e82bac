/**
 * The places of one region in one cell of 1° by 1°. `offsets` has two fixed-width numbers per
 * place: its latitude and longitude from the cell's south-west corner.
 */
export type PlaceGroup = [regionName: string, offsets: string, names: string];

/** One degree of latitude. The key is the longitude of a cell's western edge, in [-180, 179]. */
export type PlaceBand = Record<number, PlaceGroup[]>;

export const NAME_SEPARATOR = '\t';

const OFFSET_RADIX = 36;
const OFFSET_LENGTH = 3;
/** One step is 2.4 m of latitude. */
const STEPS_PER_DEGREE = OFFSET_RADIX ** OFFSET_LENGTH - 1;

/** Encodes the fractional part of `degrees`. */
export function encodeOffset(degrees: number): string {
  const stepCount = Math.round((degrees - Math.floor(degrees)) * STEPS_PER_DEGREE);
  return stepCount.toString(OFFSET_RADIX).padStart(OFFSET_LENGTH, '0');
}

/** Returns the number at `offsetIndex` of `offsets`, in degrees. */
export function decodeOffset(offsets: string, offsetIndex: number): number {
  const digits = offsets.slice(offsetIndex * OFFSET_LENGTH, (offsetIndex + 1) * OFFSET_LENGTH);
  return Number.parseInt(digits, OFFSET_RADIX) / STEPS_PER_DEGREE;
}

/** Returns the number of places that `offsets` locates. */
export function countPlaces(offsets: string): number {
  return offsets.length / (2 * OFFSET_LENGTH);
}

/** Escapes to ASCII, because Hermes stores any other string with two bytes per character. */
export function encodeName(name: string): string {
  return name.replace(/[^ -~]+|%/g, encodeURIComponent);
}

/** Returns the name of the place at `placeIndex`. */
export function decodeName(names: string, placeIndex: number): string {
  return decodeURIComponent(String(names.split(NAME_SEPARATOR)[placeIndex]));
}
