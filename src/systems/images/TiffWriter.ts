// EXIF is stored as TIFF directories of tagged fields. This module writes them big-endian.
import { Buffer } from 'buffer';
import { encodeUnsigned } from '@/systems/images/ImageBytes';

const FIELD_TYPES = { BYTE: 1, ASCII: 2, SHORT: 3, LONG: 4, RATIONAL: 5, UNDEFINED: 7 };
/** The byte order, the number 42 and the offset of the first directory. */
const TIFF_HEADER = Uint8Array.of(0x4d, 0x4d, 0, 42, 0, 0, 0, 8);
const ENTRY_COUNT_LENGTH = 2;
const ENTRY_LENGTH = 12;
const NEXT_DIRECTORY_OFFSET_LENGTH = 4;
/** A longer value is stored after the directory, and its entry holds the offset. */
const MAX_INLINE_VALUE_LENGTH = 4;

interface ValueField {
  tag: number;
  type: number;
  count: number;
  value: Uint8Array;
}

interface DirectoryField {
  tag: number;
  fields: TiffField[];
}

export type TiffField = ValueField | DirectoryField;

export type Rational = [numerator: number, denominator: number];

export function createBytesField(
  tag: number,
  type: 'BYTE' | 'UNDEFINED',
  value: Uint8Array
): TiffField {
  return { tag, type: FIELD_TYPES[type], count: value.length, value };
}

export function createTextField(tag: number, text: string): TiffField {
  const value = Buffer.from(`${text}\0`, 'ascii');
  return { tag, type: FIELD_TYPES.ASCII, count: value.length, value };
}

export function createShortField(tag: number, value: number): TiffField {
  return { tag, type: FIELD_TYPES.SHORT, count: 1, value: encodeUnsigned(value, 2) };
}

export function createRationalField(tag: number, rationals: Rational[]): TiffField {
  const value = Buffer.concat(rationals.flat().map((term) => encodeUnsigned(term, 4)));
  return { tag, type: FIELD_TYPES.RATIONAL, count: rationals.length, value };
}

/** Encodes a header and one directory. The fields of each directory must ascend by tag. */
export function encodeTiff(fields: TiffField[]): Uint8Array {
  return Buffer.concat([TIFF_HEADER, encodeDirectory(fields, TIFF_HEADER.length)]);
}

function encodeDirectory(fields: TiffField[], directoryOffset: number): Uint8Array {
  const entries: Uint8Array[] = [];
  const values: Uint8Array[] = [];
  const tableLength =
    ENTRY_COUNT_LENGTH + fields.length * ENTRY_LENGTH + NEXT_DIRECTORY_OFFSET_LENGTH;
  let valueOffset = directoryOffset + tableLength;

  /** Returns the encoded offset of `value`. Offsets must be even. */
  function appendValue(value: Uint8Array): Uint8Array {
    const encodedOffset = encodeUnsigned(valueOffset, 4);
    const padding = new Uint8Array(value.length % 2);
    values.push(value, padding);
    valueOffset += value.length + padding.length;
    return encodedOffset;
  }

  for (const field of fields) {
    if ('fields' in field) {
      const value = appendValue(encodeDirectory(field.fields, valueOffset));
      entries.push(encodeEntry({ tag: field.tag, type: FIELD_TYPES.LONG, count: 1, value }));
    } else if (field.value.length > MAX_INLINE_VALUE_LENGTH) {
      entries.push(encodeEntry({ ...field, value: appendValue(field.value) }));
    } else {
      entries.push(encodeEntry(field));
    }
  }
  return Buffer.concat([
    encodeUnsigned(fields.length, ENTRY_COUNT_LENGTH),
    ...entries,
    encodeUnsigned(0, NEXT_DIRECTORY_OFFSET_LENGTH),
    ...values,
  ]);
}

function encodeEntry({ tag, type, count, value }: ValueField): Uint8Array {
  const entry = Buffer.alloc(ENTRY_LENGTH);
  entry.writeUInt16BE(tag, 0);
  entry.writeUInt16BE(type, 2);
  entry.writeUInt32BE(count, 4);
  entry.set(value, 8);
  return entry;
}
