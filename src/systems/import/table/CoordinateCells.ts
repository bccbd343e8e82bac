import type { z } from 'zod';
import { InvalidRowError } from '@/systems/import/ImportErrors';
import { formatExcerpt } from '@/systems/import/table/CellExcerpts';
import type { CellReader } from '@/systems/import/table/CellReader';
import { parseField } from '@/systems/import/table/RowValidation';
import { latitudeSchema, longitudeSchema } from '@/systems/markers/MarkerSchema';
import type { Coordinates } from '@/types/Models';

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][+-]?\d\d?)?$/;
const MISSING_VALUE_PATTERN =
  /^(#?n\/?a|nan|null|none|unknown|\\n|[-–—?]*)$|redacted|withheld|protected|obscured/i;
/** Degrees, with optional minutes and seconds: 46°47'09.6" or 46 47 09.6. */
const SEXAGESIMAL_PATTERN =
  /^(-?)([\d.,]+)(?:[ °º]+(?:([\d.,]+)(?:[ '′’]+(?:([\d.,]+) ?(?:["″”]|'')?)?)?)?)?$/;
const MAX_COORDINATE_LENGTH = 40;

interface Axis {
  columnName: 'lat' | 'lon';
  label: string;
  /** The letters of the positive and the negative hemisphere. */
  hemispheres: string;
  /** Matches a header such as "Longitude (°W)", whose cells may have no sign. */
  negativeHeaderPattern: RegExp;
  limit: number;
  schema: z.ZodType<number>;
}

const LATITUDE: Axis = {
  columnName: 'lat',
  label: 'Latitude',
  hemispheres: 'NS',
  negativeHeaderPattern: /\([°º ]*(s|south)\)/i,
  limit: 90,
  schema: latitudeSchema,
};
const LONGITUDE: Axis = {
  columnName: 'lon',
  label: 'Longitude',
  hemispheres: 'EW',
  negativeHeaderPattern: /\([°º ]*(w|west)\)/i,
  limit: 180,
  schema: longitudeSchema,
};

/** Reads a number with a decimal point or comma. Returns null for anything else. */
export function parseDecimal(cell: string): number | null {
  return cell !== '' && DECIMAL_PATTERN.test(cell) ? Number(cell.replace(',', '.')) : null;
}

/** Converts full-width digits, and the negatives −5, (5) and 5-, to plain ASCII. */
function normalizeNumberText(cell: string): string {
  return cell
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .replace(/[−–]/, '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
}

/** Reads degrees with a degree sign, minutes or a hemisphere letter. */
function parseFormattedDegrees(cell: string, { hemispheres }: Axis): number | null {
  const text = normalizeNumberText(cell).toUpperCase();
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
  if (minutes > 0 && !Number.isInteger(degrees)) {
    return null;
  }
  const sign = match[1] === '-' || hemisphere === hemispheres[1] ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Returns null for text that is no number. Throws `InvalidRowError` for one out of range. */
function parseDegrees(cell: string, axis: Axis): number | null {
  if (cell === '' || cell.length > MAX_COORDINATE_LENGTH) {
    return null;
  }
  const degrees = parseDecimal(cell) ?? parseFormattedDegrees(cell, axis);
  // The schema is too slow for 40,000 cells on Hermes, so it only words the error.
  const isAccepted = degrees === null || Math.abs(degrees) <= axis.limit;
  return isAccepted ? degrees : parseField(axis.schema, degrees);
}

function readTypedDegrees(cells: CellReader, axis: Axis): number | null {
  const cell = cells.getText(axis.columnName);
  const degrees = parseDegrees(cell, axis);
  if (degrees === null && !MISSING_VALUE_PATTERN.test(cell)) {
    throw new InvalidRowError(`${axis.label} “${formatExcerpt(cell)}” is not a number.`);
  }
  const isNegative = axis.negativeHeaderPattern.test(cells.getHeader(axis.columnName));
  return degrees && isNegative ? -Math.abs(degrees) : degrees;
}

/** Databases use 0,0 for an unknown location. */
function createLocation(lat: number | null, lon: number | null): Coordinates | null {
  return lat === null || lon === null || (lat === 0 && lon === 0) ? null : { lat, lon };
}

/** Reads a portal's coordinates. Other text, which the user cannot correct, means no location. */
export function parseRecordLocation(latCell: string, lonCell: string): Coordinates | null {
  return createLocation(parseDegrees(latCell, LATITUDE), parseDegrees(lonCell, LONGITUDE));
}

/** Reads the user's own coordinates. A typing error or half a pair throws `InvalidRowError`. */
export function readTypedLocation(cells: CellReader): Coordinates | null {
  const lat = readTypedDegrees(cells, LATITUDE);
  const lon = readTypedDegrees(cells, LONGITUDE);
  if ((lat === null) !== (lon === null)) {
    throw new InvalidRowError(`The ${lat === null ? 'latitude' : 'longitude'} is missing.`);
  }
  return createLocation(lat, lon);
}
