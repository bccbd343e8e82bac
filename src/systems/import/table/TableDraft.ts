import type { ImportDraft } from '@/systems/import/ImportDraft';
import {
  FileRefusedError,
  UndecodedCellError,
  UnknownNameColumnError,
} from '@/systems/import/ImportErrors';
import { hasNameColumn } from '@/systems/import/table/Columns';
import { openTableFile } from '@/systems/import/table/TableFile';
import {
  detectLayout,
  listColumnPreviews,
  type TableLayout,
} from '@/systems/import/table/TableLayout';
import { type RowFormat, readTableRecords } from '@/systems/import/table/TableRecords';
import { parseRows } from '@/systems/import/table/TableRows';
import { decodeTable, listEncodingPreviews } from '@/systems/import/table/TextDecoding';
import { MAX_LIST_NAME_LENGTH } from '@/systems/lists/PlantListSchema';
import type { TaskMonitor } from '@/systems/tasks/Tasks';
import type { PickedFile } from '@/types/services/DocumentPicker';
import type { FileSystem } from '@/types/services/FileSystem';
import { capitalizeFirstLetter, collapseWhitespace } from '@/utils/formatText';

const BINARY_SAMPLE_LENGTH = 4096;

interface NameColumnChoice {
  index: number;
  /** False when the first row is already a plant. */
  hasHeader: boolean;
}

/** The user's answers to `UndecodedCellError` and `UnknownNameColumnError`. */
export interface TableChoices {
  encoding?: string;
  shouldSkipUndecodedRows?: boolean;
  nameColumn?: NameColumnChoice;
}

export interface TableOptions extends TableChoices {
  monitor: TaskMonitor;
}

/** A database dump can have a stray NUL. Several near the start mean a binary file. */
function removeNulCharacters(text: string): string {
  if (text.slice(0, BINARY_SAMPLE_LENGTH).split('\0').length > 2) {
    throw new FileRefusedError('notText');
  }
  return text.includes('\0') ? text.replaceAll('\0', '') : text;
}

/** R quotes every header, which spreadsheets do not, and writes a blank cell as NA. */
function detectMissingValue(text: string): string | undefined {
  return text.startsWith('"') ? 'NA' : undefined;
}

function getLayout(text: string, nameColumn?: NameColumnChoice): TableLayout {
  const layout = detectLayout(text);
  if (!layout) {
    throw new FileRefusedError('empty');
  }
  if (nameColumn?.hasHeader) {
    const otherColumns = Object.entries(layout.columns).filter(
      ([, index]) => index !== nameColumn.index
    );
    return {
      ...layout,
      columns: { ...Object.fromEntries(otherColumns), scientificName: nameColumn.index },
    };
  }
  if (nameColumn) {
    const header = { rowNumber: 0, cells: layout.header.cells.map(() => '') };
    return { ...layout, header, columns: { scientificName: nameColumn.index } };
  }
  if (!hasNameColumn(layout.columns)) {
    throw new UnknownNameColumnError(listColumnPreviews(text, layout));
  }
  return layout;
}

/** Maps the progress of the first or second pass over the table to its half of the whole. */
function createPassMonitor(monitor: TaskMonitor, passIndex: 0 | 1): TaskMonitor {
  return {
    isCancelled: monitor.isCancelled,
    reportProgress: ({ completedCount, totalCount }) =>
      monitor.reportProgress({
        completedCount: passIndex * totalCount + completedCount,
        totalCount: 2 * totalCount,
      }),
  };
}

/** Decodes, parses and validates the bytes of a table. */
export async function parseTable(bytes: Uint8Array, format: RowFormat, options: TableOptions) {
  const text = removeNulCharacters(decodeTable(bytes, options.encoding));
  const layout = getLayout(text, options.nameColumn);
  const rows = await parseRows(text, layout, createPassMonitor(options.monitor, 0));
  if (rows.length === 0) {
    throw new FileRefusedError('noRows');
  }
  const monitor = createPassMonitor(options.monitor, 1);
  const missingValue = format.missingValue ?? detectMissingValue(text);
  const readRecords = (shouldSkipUndecodedRows = false) =>
    readTableRecords({ layout, rows, missingValue, shouldSkipUndecodedRows }, format, monitor);
  try {
    return await readRecords(options.shouldSkipUndecodedRows);
  } catch (error) {
    if (!(error instanceof UndecodedCellError)) {
      throw error;
    }
    const previews = await listEncodingPreviews(bytes, layout, error.cell, monitor);
    if (previews.length > 0) {
      throw new UndecodedCellError(error.cell, previews);
    }
    return readRecords(true);
  }
}

/** Turns "ridge_walk.csv" into "Ridge walk". */
function suggestListName(fileName: string): string {
  const words = collapseWhitespace(fileName.replace(/(\.(csv|tsv|tab|txt|zip))+$|_/gi, ' '));
  return (
    capitalizeFirstLetter([...words].slice(0, MAX_LIST_NAME_LENGTH).join('')) || 'Imported list'
  );
}

/** Reads a bare or zipped table whose rows have `format`. Rejects with one of ImportErrors.ts. */
export async function readTableDraft(
  files: FileSystem,
  file: PickedFile,
  format: RowFormat,
  options: TableOptions
): Promise<ImportDraft> {
  const tableFile = await openTableFile(files, file.path);
  const encoding = options.encoding ?? tableFile.declaredEncoding;
  return {
    ...(await parseTable(await tableFile.readBytes(), format, { ...options, encoding })),
    list: { name: suggestListName(file.name), description: null, place: null },
    pictures: [],
  };
}
