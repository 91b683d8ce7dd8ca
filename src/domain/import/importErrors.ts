import { formatInteger } from '../text';

export const IMPORT_FILE_MAX_BYTES = 20 * 1024 * 1024;

export const SKIP_REASON_MESSAGES = {
  missingDate: 'There is no date.',
  invalidDate: 'The date isn’t a calendar day written like 2026-01-31.',
  twoDigitYear: 'The year has two digits. Write it in full, like 2026-01-31.',
  unknownMonthName: 'The month isn’t in English. Write the date like 2026-01-31.',
  otherDateOrder: 'The day and month are in the other order.',
  futureDate: 'The date is in the future.',
  missingMood: 'There is no mood.',
  invalidMood: 'The mood isn’t on the app’s scale.',
  invalidMoodNumber: 'The mood isn’t a whole number from 1 to 5.',
  notMoodEntry: 'It isn’t a mood entry.',
  extraCells: 'It has more cells than there are columns. Put text with commas in quotes.',
};

export type SkipReason = keyof typeof SKIP_REASON_MESSAGES;

export interface SkippedRow {
  /** Starts at 1: the row that a spreadsheet app shows, or the position in a JSON list. */
  readonly rowNumber: number;
  readonly reason: SkipReason;
}

const SUPPORTED_FILES =
  'Choose a Dayhue backup, an export from Daylio, Pixels, Pixy or Moodinator, or a CSV with “date” and “mood” columns.';

const FIXED_MESSAGES = {
  tooLarge: `This file is over ${IMPORT_FILE_MAX_BYTES / 1024 / 1024} MB, too large to be a mood export. Choose another file.`,
  empty: 'This file is empty. Try exporting it again.',
  zip: 'This is a ZIP file, such as a Daylio backup or an Excel workbook. In Daylio, export as CSV. In Excel, save as “CSV UTF-8”.',
  photo: `This is a photo or video. ${SUPPORTED_FILES}`,
  pdf: 'This is a PDF. Export your entries as CSV instead.',
  notUtf8:
    'This file isn’t UTF-8 text. If it’s a spreadsheet, save it as “CSV UTF-8” and try again.',
  damagedJson: 'This JSON file is cut short or damaged. Try exporting it again.',
  unknownFormat: `Dayhue doesn’t recognize this file. ${SUPPORTED_FILES}`,
  missingDateColumn:
    'This file has no “date” column. Name the column of dates “date” and try again.',
  missingMoodColumn:
    'This file has no “mood” column. Name the column of moods “mood” and try again.',
  tooManyMoodNames:
    'The “mood” column has too many different values to be a mood export. Check that it holds moods, not notes.',
  noRows: 'This file has no entries. Check that the export covers the days you want.',
  newerVersion:
    'This file is from another app or a newer version of Dayhue. If it’s a Dayhue backup, update the app and try again.',
  damagedBackup: 'This backup is cut short or damaged. Choose another copy if you have one.',
  notBackup: 'This isn’t a Dayhue backup. Look for a file whose name starts with “dayhue-backup”.',
};

export type FixedErrorCode = keyof typeof FIXED_MESSAGES;

export type ImportError =
  | { readonly code: FixedErrorCode }
  | { readonly code: 'unmatchedQuote'; readonly rowNumber: number }
  | { readonly code: 'noUsableRows'; readonly firstSkippedRow: SkippedRow };

export interface ImportFailure {
  readonly status: 'failed';
  readonly error: ImportError;
}

export function createFailure(code: FixedErrorCode): ImportFailure {
  return { status: 'failed', error: { code } };
}

export function getImportErrorMessage(error: ImportError): string {
  switch (error.code) {
    case 'unmatchedQuote':
      return `Row ${formatInteger(error.rowNumber)} has a quotation mark out of place, or the file is cut short there. Fix that row or export the file again.`;
    case 'noUsableRows': {
      const { rowNumber, reason } = error.firstSkippedRow;
      return `None of the rows in this file could be read. Row ${formatInteger(rowNumber)}: ${SKIP_REASON_MESSAGES[reason]}`;
    }
    default:
      return FIXED_MESSAGES[error.code];
  }
}
