import Papa from 'papaparse';
import { FileRefusedError, MAX_ROW_COUNT, UnclosedQuoteError } from '@/systems/import/ImportErrors';
import { isBlankRow, type TableLayout, type TableRow } from '@/systems/import/table/TableLayout';
import { type TaskMonitor, throwIfCancelled, yieldToEventLoop } from '@/systems/tasks/Tasks';

/** Characters parsed between two turns of the event loop. */
const SLICE_LENGTH = 262_144;
/** A tab-separated cell that starts with a quote mark and does not end with the closing one. */
const OPEN_QUOTE_PATTERN = /(^|\t)"(?![^"\t]*(""[^"\t]*)*"(\t|$))/;

/**
 * True for a tab-separated file without quoting, such as GBIF's, in which a cell may start with a
 * literal quote mark. There, a line with an open quote and the next line are both complete rows.
 */
function hasLiteralQuotes(text: string, { delimiter, header }: TableLayout): boolean {
  if (delimiter !== '\t') {
    return false;
  }
  const lines = text.split('\n').filter(Boolean);
  const index = lines.findIndex((line) => line.includes('"') && OPEN_QUOTE_PATTERN.test(line));
  return (
    index !== -1 &&
    lines.slice(index, index + 2).every((line) => line.split('\t').length === header.cells.length)
  );
}

/** Parses whole rows from `start` to the line break at `end`, at least `minLength` further on. */
function parseSlice(text: string, start: number, minLength: number, config: Papa.ParseConfig) {
  const lineBreakIndex = text.indexOf('\n', start + minLength);
  const end = lineBreakIndex === -1 ? text.length : lineBreakIndex;
  const slice = text.slice(start, end);
  const { data, errors } = Papa.parse<string[]>(slice, config);
  const [error] = errors;
  if (error?.code !== 'MissingQuotes' || end === text.length) {
    return { cellRows: data, end, unclosedRowIndex: error?.row };
  }
  // The slice ends inside a multi-line cell, so its last row belongs to the next slice.
  if (data.length === 1) {
    return parseSlice(text, start, minLength * 2, config);
  }
  const complete = Papa.parse<string[]>(slice, { ...config, preview: data.length - 1 });
  return { cellRows: complete.data, end: start + complete.meta.cursor - 1 };
}

/** Files that were joined together repeat their header. */
function isDataRow(cells: string[], header: TableRow): boolean {
  return !isBlankRow(cells) && cells.some((cell, index) => cell !== header.cells[index]);
}

/**
 * Returns the non-blank rows below the header. `text` must have LF line endings.
 * Rejects as soon as it reaches an unclosed quote or more than `MAX_ROW_COUNT` rows.
 */
export async function parseRows(
  text: string,
  layout: TableLayout,
  monitor: TaskMonitor
): Promise<TableRow[]> {
  const config: Papa.ParseConfig = {
    delimiter: layout.delimiter,
    // Without `newline`, papaparse guesses it with a pattern that takes seconds on Hermes.
    newline: '\n',
    fastMode: hasLiteralQuotes(text, layout) || undefined,
  };
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let start = 0;
  while (start < text.length) {
    const { cellRows, end, unclosedRowIndex } = parseSlice(text, start, SLICE_LENGTH, config);
    if (unclosedRowIndex !== undefined) {
      throw new UnclosedQuoteError(rowNumber + unclosedRowIndex + 1);
    }
    for (const cells of cellRows) {
      rowNumber += 1;
      if (rowNumber > layout.header.rowNumber && isDataRow(cells, layout.header)) {
        rows.push({ rowNumber, cells });
      }
    }
    if (rows.length > MAX_ROW_COUNT) {
      throw new FileRefusedError('tooManyRows');
    }
    start = end + 1;
    monitor.reportProgress({ completedCount: end, totalCount: text.length });
    await yieldToEventLoop();
    throwIfCancelled(monitor);
  }
  return rows;
}
