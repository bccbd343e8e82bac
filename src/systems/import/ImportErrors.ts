export const MAX_TABLE_MEGABYTES = 10;
export const MAX_TABLE_BYTES = MAX_TABLE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

export type RefusalReason =
  | 'tooLarge'
  | 'tooManyRows'
  | 'empty'
  | 'noRows'
  | 'workbook'
  | 'picture'
  | 'notText'
  | 'noTable'
  | 'severalTables'
  | 'backup'
  | 'damagedPicture';

export class FileRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    detail = ''
  ) {
    super(`The file cannot be imported: reason = ${reason} ${detail}`.trim());
  }
}

export class UnclosedQuoteError extends Error {
  constructor(readonly rowNumber: number) {
    super(`A quoted cell does not end, at rowNumber = ${rowNumber}`);
  }
}

export interface ColumnPreview {
  index: number;
  header: string;
  examples: string[];
}

/** The user resolves it with `TableChoices.nameColumn`. */
export class UnknownNameColumnError extends Error {
  constructor(readonly columns: ColumnPreview[]) {
    super(`None of ${columns.length} headers names the scientific name column`);
  }
}

export interface UndecodedCell {
  rowNumber: number;
  columnIndex: number;
  /** Has U+FFFD for each byte sequence that did not decode. */
  text: string;
}

export interface EncodingPreview {
  encoding: string;
  label: string;
  /** The cell as it reads in this encoding. */
  text: string;
}

/** The user resolves it with `TableChoices.encoding` or `shouldSkipUndecodedRows`. */
export class UndecodedCellError extends Error {
  constructor(
    readonly cell: UndecodedCell,
    readonly previews: EncodingPreview[] = []
  ) {
    super(`Cannot decode rowNumber = ${cell.rowNumber}, columnIndex = ${cell.columnIndex}`);
  }
}

/** Skips one row. `userMessage` is shown beside its row number. */
export class InvalidRowError extends Error {
  constructor(readonly userMessage: string) {
    super(`Invalid row: ${userMessage}`);
  }
}
