import {
  FileRefusedError,
  MAX_ROW_COUNT,
  MAX_TABLE_MEGABYTES,
  type RefusalReason,
  UnclosedQuoteError,
  UndecodedCellError,
  UnknownNameColumnError,
} from '@/systems/import/ImportErrors';
import { formatNonAsciiExcerpt } from '@/systems/import/table/CellExcerpts';
import type { UserMessage } from '@/systems/messages/UserMessage';
import { formatNumber } from '@/utils/formatText';

const SIZE_ADVICE = 'Split it, or download a smaller area or fewer plants.';

const REFUSAL_MESSAGES: Record<RefusalReason, UserMessage> = {
  tooLarge: {
    title: 'This file is too large',
    detail: `The limit is ${MAX_TABLE_MEGABYTES} MB, also once unzipped. ${SIZE_ADVICE}`,
  },
  tooManyRows: {
    title: 'This file has too many rows',
    detail: `The limit is ${formatNumber(MAX_ROW_COUNT)} rows. ${SIZE_ADVICE}`,
  },
  empty: {
    title: 'This file is empty',
    detail: 'Check that it finished saving or downloading, and choose it again.',
  },
  noRows: {
    title: 'This file has no plants',
    detail: 'It is empty below the header row. Add one row for each plant.',
  },
  workbook: {
    title: 'This is a spreadsheet workbook',
    detail: 'In Excel, Numbers or Google Sheets, save the sheet as CSV and import that file.',
  },
  picture: {
    title: 'This is a picture',
    detail: 'Choose a CSV or zip file here. To add pictures, open a list and use Import photos.',
  },
  notText: {
    title: 'This isn’t a CSV file',
    detail: 'Save your table as CSV (UTF-8) from a spreadsheet, and import that file.',
  },
  noTable: {
    title: 'This zip file has no plant list',
    detail: 'It holds neither a CSV file nor a list shared from Florula.',
  },
  severalTables: {
    title: 'This zip file has several tables',
    detail: 'Unzip it, and choose the CSV file that has your plants.',
  },
  backup: {
    title: 'This is a Florula backup',
    detail: 'To bring its lists back, open Settings and choose Restore from a backup.',
  },
  damagedPicture: {
    title: 'A picture in this list is damaged',
    detail: 'Nothing was imported. Ask for the list to be shared again.',
  },
};

/** Maps the failures of reading an import file to the text that users see. */
export function getImportErrorMessage(error: unknown): UserMessage | null {
  if (error instanceof FileRefusedError) {
    return REFUSAL_MESSAGES[error.reason];
  }
  if (error instanceof UnclosedQuoteError) {
    return {
      title: `Row ${error.rowNumber} has an unclosed quote`,
      detail:
        'A cell starts with a quotation mark (") and does not end with one. Close or remove it, and choose the file again.',
    };
  }
  if (error instanceof UnknownNameColumnError) {
    return {
      title: 'Which column has the plant names?',
      detail: 'No column is headed scientific_name, Species or Latin name.',
    };
  }
  if (error instanceof UndecodedCellError) {
    const { rowNumber, text } = error.cell;
    return {
      title: 'Some letters can’t be read',
      detail: `The file was saved in a text encoding other than UTF-8, so row ${rowNumber} reads “${formatNonAsciiExcerpt(text)}”.`,
    };
  }
  return null;
}
