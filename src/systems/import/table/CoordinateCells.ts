import type { z } from 'zod';
import { InvalidRowError } from '@/systems/import/ImportErrors';
import { formatExcerpt } from '@/systems/import/table/CellExcerpts';
import { parseField } from '@/systems/import/table/RowValidation';
import { latitudeSchema, longitudeSchema } from '@/systems/markers/MarkerSchema';
import type { Coordinates } from '@/types/Models';

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][+-]?\d\d?)?$/;
const MISSING_VALUE_PATTERN =
  /^(#?n\/?a|nan|null|none|unknown|\\n|[-–—?]*)$|redacted|withheld|protected|obscured/i;
/** Degrees, with optional minutes and seconds: 46°47'09.6". */
const SEXAGESIMAL_PATTERN = /^(-?)([\d.,]+) ?[°º]?(?: ?([\d.,]+) ?['′’](?: ?([\d.,]+) ?["″”])?)?$/;
const MAX_COORDINATE_LENGTH = 40;

interface Axis {
  label: string;
  /** The letters of the positive and the negative hemisphere. */
  hemispheres: string;
  schema: z.ZodType<number>;
}

const LATITUDE: Axis = { label: 'Latitude', hemispheres: 'NS', schema: latitudeSchema };
const LONGITUDE: Axis = { label: 'Longitude', hemispheres: 'EW', schema: longitudeSchema };

/** Reads a number with a decimal point or comma. Returns null for anything else. */
export function parseDecimal(cell: string): number | null {
  return cell !== '' && DECIMAL_PATTERN.test(cell) ? Number(cell.replace(',', '.')) : null;
}

/** Reads degrees with a typographic minus, a degree sign, minutes or a hemisphere letter. */
function parseFormattedDegrees(cell: string, { hemispheres }: Axis): number | null {
  const text = cell.replace(/[−–]/, '-').toUpperCase();
  const hemisphere = [...hemispheres].find(
    (letter) => text.startsWith(letter) || text.endsWith(letter)
  );
  const match = SEXAGESIMAL_PATTERN.exec(text.replace(hemisphere ?? '', '').trim());
  if (!match) {
    return null;
  }
  const [degrees, minutes, seconds] = match.slice(2).map((part) => parseDecimal(part ?? '0'));
  if (degrees == null || minutes == null || seconds == null || minutes >= 60 || seconds >= 60) {
    return null;
  }
  const sign = match[1] === '-' || hemisphere === hemispheres[1] ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function parseDegrees(cell: string, axis: Axis): number | null {
  const degrees =
    cell.length > MAX_COORDINATE_LENGTH
      ? null
      : (parseDecimal(cell) ?? parseFormattedDegrees(cell, axis));
  if (degrees !== null) {
    return parseField(axis.schema, degrees);
  }
  if (MISSING_VALUE_PATTERN.test(cell)) {
    return null;
  }
  throw new InvalidRowError(`${axis.label} “${formatExcerpt(cell)}” is not a number.`);
}

/** Returns null for a blank, NA or redacted cell. Throws `InvalidRowError` for an invalid one. */
export function parseLatitude(cell: string): number | null {
  return cell === '' ? null : parseDegrees(cell, LATITUDE);
}

/** See `parseLatitude`. */
export function parseLongitude(cell: string): number | null {
  return cell === '' ? null : parseDegrees(cell, LONGITUDE);
}

/** Returns null when either value is missing, and for 0,0, which databases use for unknown. */
export function createLocation(lat: number | null, lon: number | null): Coordinates | null {
  return lat === null || lon === null || (lat === 0 && lon === 0) ? null : { lat, lon };
}
