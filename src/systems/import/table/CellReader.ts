import { unescapeFormula } from '@/systems/import/FormulaEscaping';
import { UndecodedCellError } from '@/systems/import/ImportErrors';
import type { ColumnName } from '@/systems/import/table/Columns';
import type { TableLayout, TableRow } from '@/systems/import/table/TableLayout';
import { REPLACEMENT_CHARACTER } from '@/systems/import/table/TextDecoding';

/** Reads one row by column name. Only the cells that are read have to decode. */
export class CellReader {
  constructor(
    private readonly row: TableRow,
    private readonly layout: TableLayout,
    /** A cell with exactly this text counts as blank. */
    private readonly missingValue = ''
  ) {}

  hasColumn(columnName: ColumnName): boolean {
    return this.layout.columns[columnName] !== undefined;
  }

  getHeader(columnName: ColumnName): string {
    return this.layout.header.cells[this.layout.columns[columnName] ?? -1] ?? '';
  }

  /** Returns the trimmed cell, or '' when there is none. Throws `UndecodedCellError`. */
  getText(columnName: ColumnName): string {
    const columnIndex = this.layout.columns[columnName];
    if (columnIndex === undefined) {
      return '';
    }
    const text = this.row.cells[columnIndex]?.trim();
    if (!text || text === this.missingValue) {
      return '';
    }
    if (text.includes(REPLACEMENT_CHARACTER)) {
      throw new UndecodedCellError({ rowNumber: this.row.rowNumber, columnIndex, text });
    }
    return unescapeFormula(text);
  }
}
