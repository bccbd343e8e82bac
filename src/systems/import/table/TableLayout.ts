import Papa from 'papaparse';
import type { ColumnPreview } from '@/systems/import/ImportErrors';
import {
  type ColumnIndexes,
  findColumns,
  findPlainNameColumn,
  hasNameColumn,
} from '@/systems/import/table/Columns';

/** The header must start within this many characters. */
export const LAYOUT_SAMPLE_LENGTH = 32_768;
const SAMPLE_ROW_COUNT = 30;
const EXAMPLE_COUNT = 3;
const MAX_PREVIEW_COLUMN_COUNT = 300;
const DELIMITERS = [',', ';', '\t', '|'];
const RULE_PATTERN = /^[-=_`]{3,}$/;

export interface TableRow {
  /** As a spreadsheet shows it: from 1, counting blank rows, and a multi-line row once. */
  rowNumber: number;
  cells: string[];
}

export interface TableLayout {
  delimiter: string;
  header: TableRow;
  columns: ColumnIndexes;
}

interface Sample {
  delimiter: string;
  rows: TableRow[];
}

export function isBlankCell(cell: string): boolean {
  return cell.trim() === '';
}

/** True for a row without text, and for a line of dashes or backticks around a pasted table. */
export function isBlankRow(cells: string[]): boolean {
  return cells.every(isBlankCell) || (cells.length === 1 && RULE_PATTERN.test(cells.join('')));
}

function countFilledCells({ cells }: TableRow): number {
  return cells.filter((cell) => !isBlankCell(cell)).length;
}

function readSample(text: string, delimiter: string): Sample {
  const sampleText = text.slice(0, LAYOUT_SAMPLE_LENGTH);
  const rows = Papa.parse<string[]>(sampleText, { delimiter, newline: '\n' })
    .data.map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter((row) => !isBlankRow(row.cells));
  return { delimiter, rows: rows.slice(0, SAMPLE_ROW_COUNT) };
}

/** Returns the item with the highest score, and the first of several. */
function findHighestScoring<Item>(items: Item[], getScore: (item: Item) => number) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/**
 * Lists the rows that could be the header, up to the first with several known headers. A single
 * known header could also be a title, or a value such as "Species" in a column of ranks.
 */
function listHeaderCandidates({ delimiter, rows }: Sample): TableLayout[] {
  const candidates: TableLayout[] = [];
  let maxCellCount = 0;
  for (const row of rows) {
    const columns = findColumns(row.cells);
    const cellCount = countFilledCells(row);
    if (hasNameColumn(columns) && Object.keys(columns).length > 1) {
      return [{ delimiter, header: row, columns }];
    }
    if (hasNameColumn(columns) && maxCellCount < Math.max(cellCount, 2)) {
      candidates.push({ delimiter, header: row, columns });
    }
    maxCellCount = Math.max(maxCellCount, cellCount);
  }
  return candidates;
}

/** Counts the rows that have the sample's most frequent number of cells, above one. */
function countAlignedRows({ rows }: Sample): number {
  const cellCounts = rows.map((row) => row.cells.length).filter((count) => count > 1);
  const frequencies = cellCounts.map(
    (count) => cellCounts.filter((other) => other === count).length
  );
  return Math.max(0, ...frequencies);
}

/** Without known headers, the header is the first row that fills most of the table's width. */
function inferLayout(samples: Sample[]): TableLayout | null {
  const { delimiter = ',', rows = [] } = findHighestScoring(samples, countAlignedRows) ?? {};
  const cellCounts = rows.map(countFilledCells).sort((left, right) => left - right);
  const medianCellCount = cellCounts[Math.floor(cellCounts.length / 2)] ?? 0;
  const header = rows.find((row) => countFilledCells(row) > medianCellCount / 2);
  if (!header) {
    return null;
  }
  const scientificName = findPlainNameColumn(header.cells);
  return { delimiter, header, columns: { scientificName, ...findColumns(header.cells) } };
}

/** Finds the delimiter and the header row, below any title. Returns null for blank text. */
export function detectLayout(text: string): TableLayout | null {
  const samples = DELIMITERS.map((delimiter) => readSample(text, delimiter));
  const layout = findHighestScoring(
    samples.flatMap(listHeaderCandidates),
    ({ columns, header }) => Object.keys(columns).length * countFilledCells(header)
  );
  return layout ?? inferLayout(samples);
}

/** Describes each non-empty column by its header and first values. */
export function listColumnPreviews(text: string, layout: TableLayout): ColumnPreview[] {
  const { rows } = readSample(text, layout.delimiter);
  const dataRows = rows.filter((row) => row.rowNumber > layout.header.rowNumber);
  return layout.header.cells
    .slice(0, MAX_PREVIEW_COLUMN_COUNT)
    .map((header, index) => {
      const values = dataRows.map((row) => row.cells[index]?.trim() ?? '').filter(Boolean);
      return {
        index,
        header: header.trim(),
        examples: [...new Set(values)].slice(0, EXAMPLE_COUNT),
      };
    })
    .filter(({ header, examples }) => header !== '' || examples.length > 0);
}
