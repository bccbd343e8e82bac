import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
} from '@exodus/bytes/encoding.js';
import type { EncodingPreview, UndecodedCell } from '@/systems/import/ImportErrors';
import type { TableLayout } from '@/systems/import/table/TableLayout';
import { parseRows } from '@/systems/import/table/TableRows';
import type { TaskMonitor } from '@/systems/tasks/Tasks';
import { normalizeLineEndings } from '@/utils/formatText';

/** What a decoder writes for bytes that are not valid in its encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';
const UTF_8_REPLACEMENT_BYTES = '\xEF\xBF\xBD';

/** What spreadsheets save as plain "CSV", by region. windows-1252 includes Latin-1. */
export const ENCODING_LABELS: Record<string, string> = {
  'windows-1252': 'Western European',
  macintosh: 'Western European (Mac)',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  shift_jis: 'Japanese',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  'euc-kr': 'Korean',
};

/** Decodes a table to text with LF line endings. A byte-order mark overrides `encoding`. */
export function decodeTable(bytes: Uint8Array, encoding = 'utf-8'): string {
  return normalizeLineEndings(legacyHookDecode(bytes, encoding));
}

/**
 * Shows how `cell` reads in each encoding that can decode it. There are none when a byte-order mark
 * settles the encoding, or when the file is UTF-8 and the cell was damaged before it was saved.
 */
export async function listEncodingPreviews(
  bytes: Uint8Array,
  layout: TableLayout,
  cell: UndecodedCell,
  monitor: TaskMonitor
): Promise<EncodingPreview[]> {
  if (getBOMEncoding(bytes)) {
    return [];
  }
  // One character for each byte, so that the parsed cell converts back to its bytes.
  const rows = await parseRows(normalizeLineEndings(isomorphicDecode(bytes)), layout, monitor);
  const row = rows.find(({ rowNumber }) => rowNumber === cell.rowNumber);
  const byteText = row?.cells[cell.columnIndex] ?? '';
  if (byteText.includes(UTF_8_REPLACEMENT_BYTES)) {
    return [];
  }
  const cellBytes = isomorphicEncode(byteText);
  return Object.entries(ENCODING_LABELS)
    .map(([encoding, label]) => ({ encoding, label, text: decodeTable(cellBytes, encoding) }))
    .filter(({ text }) => !text.includes(REPLACEMENT_CHARACTER));
}
