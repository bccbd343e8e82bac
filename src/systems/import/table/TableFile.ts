import { isomorphicDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import {
  FileRefusedError,
  MAX_TABLE_BYTES,
  type RefusalReason,
} from '@/systems/import/ImportErrors';
import { readArchiveRange } from '@/systems/zip/ArchiveFile';
import type { ZipEntry } from '@/systems/zip/ZipFormat';
import { hasZipSignature, openZipReader, type ZipReader } from '@/systems/zip/ZipReader';
import type { FileSystem } from '@/types/services/FileSystem';

const SIGNATURE_LENGTH = 16;
/** Matched against the first bytes, one character for each. */
const BINARY_SIGNATURES: [RegExp, RefusalReason][] = [
  [/^(\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(hei|mif1|avif))/s, 'picture'],
  [/^\xD0\xCF.\xE0/, 'workbook'],
  [/^%PDF-/, 'notText'],
];
/** Excel, OpenDocument and Numbers files are zips that hold one of these. */
const WORKBOOK_ENTRY_PATTERN = /(^|\/)(workbook\.(xml|bin)|content\.xml|Document\.iwa)$/;
const TABLE_ENTRY_PATTERN = /\.(csv|tsv|tab|txt)$/i;
/** The main table of each portal's download, best first. Its other tables also have names. */
const PORTAL_TABLE_PATTERNS = [
  /^occurrence_raw\./i,
  /^occurrences?\./i,
  /^checklist\./i,
  /^observations-\d+\./,
  /^\d+-\d+\.csv$/,
];

/** A table on disk, either bare or in a zip, that is within `MAX_TABLE_BYTES`. */
export interface TableFile {
  isPortalDownload: boolean;
  /** The encoding that a Darwin Core archive declares. */
  declaredEncoding?: string;
  /** With `minLength`, the result may end after that many bytes. */
  readBytes(minLength?: number): Promise<Uint8Array>;
}

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_TABLE_BYTES) {
    throw new FileRefusedError('tooLarge', `sizeBytes = ${sizeBytes}`);
  }
}

function findPortalTable(tables: ZipEntry[]): ZipEntry | undefined {
  return PORTAL_TABLE_PATTERNS.flatMap((pattern) =>
    tables.filter(({ name }) => pattern.test(name))
  )[0];
}

/** A .txt file beside another table is taken for a readme. */
function getOnlyTable(tables: ZipEntry[]): ZipEntry {
  const delimitedTables = tables.filter(({ name }) => !/\.txt$/i.test(name));
  const [table, ...otherTables] = delimitedTables.length > 0 ? delimitedTables : tables;
  if (!table || otherTables.length > 0) {
    throw new FileRefusedError(table ? 'severalTables' : 'noTable');
  }
  return table;
}

async function readDeclaredEncoding(zip: ZipReader): Promise<string | undefined> {
  const entry = zip.findEntry('meta.xml');
  const descriptor = entry ? isomorphicDecode(await zip.readEntry(entry, MAX_TABLE_BYTES)) : '';
  const [, label = ''] = /<core\b[^<>]*\bencoding=["']([\w-]+)/.exec(descriptor) ?? [];
  return normalizeEncoding(label) ?? undefined;
}

async function openZippedTable(zip: ZipReader): Promise<TableFile> {
  if (zip.entries.some(({ name }) => WORKBOOK_ENTRY_PATTERN.test(name))) {
    throw new FileRefusedError('workbook');
  }
  const tables = zip.entries.filter(({ name }) => TABLE_ENTRY_PATTERN.test(name));
  const portalTable = findPortalTable(tables);
  const table = portalTable ?? getOnlyTable(tables);
  assertSizeWithinLimit(table.sizeBytes);
  return {
    isPortalDownload: portalTable !== undefined,
    declaredEncoding: await readDeclaredEncoding(zip),
    readBytes: () => zip.readEntry(table, MAX_TABLE_BYTES),
  };
}

async function openBareTable(files: FileSystem, path: string): Promise<TableFile> {
  const { sizeBytes } = await files.getFileStats(path);
  const readBytes = (minLength = sizeBytes) =>
    readArchiveRange(
      { files, path, sizeBytes },
      { position: 0, length: Math.min(minLength, sizeBytes) }
    );
  const signature = isomorphicDecode(await readBytes(SIGNATURE_LENGTH));
  const [, reason] = BINARY_SIGNATURES.find(([pattern]) => pattern.test(signature)) ?? [];
  if (reason) {
    throw new FileRefusedError(reason);
  }
  assertSizeWithinLimit(sizeBytes);
  return { isPortalDownload: false, readBytes };
}

/** Checks the type and size of the file at `path` without reading its table. */
export async function openTableFile(files: FileSystem, path: string): Promise<TableFile> {
  if (await hasZipSignature(files, path)) {
    return openZippedTable(await openZipReader(files, path));
  }
  return openBareTable(files, path);
}
