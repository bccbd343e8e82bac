import type { DraftError, ImportDraft } from '@/systems/import/ImportDraft';
import { InvalidRowError, UndecodedCellError } from '@/systems/import/ImportErrors';
import { formatNonAsciiExcerpt } from '@/systems/import/table/CellExcerpts';
import { CellReader } from '@/systems/import/table/CellReader';
import { DraftBuilder, type RowDetails } from '@/systems/import/table/DraftBuilder';
import { isBlankCell, type TableLayout, type TableRow } from '@/systems/import/table/TableLayout';
import { createBatchRunner } from '@/systems/tasks/Batches';
import type { TaskMonitor } from '@/systems/tasks/Tasks';

/** How one kind of table reads a row. Both functions throw `InvalidRowError` to skip it. */
export interface RowFormat {
  /** The text, if any, that stands for a blank cell. */
  missingValue?: string;
  readName(cells: CellReader): string;
  readDetails(cells: CellReader): RowDetails;
}

export interface ParsedTable {
  layout: TableLayout;
  rows: TableRow[];
  missingValue?: string;
  /** When false, the first cell that did not decode rejects the whole table. */
  shouldSkipUndecodedRows: boolean;
}

/** An unquoted delimiter shifts the later cells into the wrong columns. */
function assertNoExtraCells({ cells }: TableRow, { header, delimiter }: TableLayout): void {
  const columnCount = header.cells.length;
  if (cells.length > columnCount && !cells.slice(columnCount).every(isBlankCell)) {
    const separator = delimiter === '\t' ? 'a tab' : `“${delimiter}”`;
    throw new InvalidRowError(
      `This row has more cells than the header. Put quotes around any cell that contains ${separator}.`
    );
  }
}

/** Rethrows an error that concerns more than its row. */
function getRowErrorMessage(error: unknown, table: ParsedTable): string {
  if (error instanceof InvalidRowError) {
    return error.userMessage;
  }
  if (error instanceof UndecodedCellError && table.shouldSkipUndecodedRows) {
    return `Some letters in “${formatNonAsciiExcerpt(error.cell.text)}” can’t be read.`;
  }
  throw error;
}

/** Validates the rows, and merges the valid ones into the records of a draft. */
export async function readTableRecords(
  table: ParsedTable,
  format: RowFormat,
  monitor: TaskMonitor
): Promise<Omit<ImportDraft, 'list' | 'pictures'>> {
  const builder = new DraftBuilder();
  const errors: DraftError[] = [];
  let rowsOk = 0;

  function readRow(row: TableRow) {
    const cells = new CellReader(row, table.layout, table.missingValue);
    let scientificName: string | undefined;
    try {
      scientificName = format.readName(cells);
      assertNoExtraCells(row, table.layout);
      builder.addRow(scientificName, format.readDetails(cells));
      rowsOk += 1;
    } catch (error) {
      errors.push({
        row: row.rowNumber,
        message: getRowErrorMessage(error, table),
        scientificName,
      });
    }
  }

  const runInBatches = createBatchRunner(monitor, table.rows.length);
  await runInBatches(table.rows, (batch) => batch.forEach(readRow));
  return { ...builder.buildRecords(), rowsOk, errors };
}
