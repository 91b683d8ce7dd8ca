import type { DateKey } from '../dateKey';
import type { Journal } from '../journal';
import type { Mood } from '../mood';
import { parseDateText, type DateOrder, type DateReadings } from './dateText';
import { createFailure, type ImportFailure, type SkippedRow } from './importErrors';

export const IMPORT_FORMAT_NAMES = {
  backup: 'Dayhue backup',
  daylio: 'Daylio',
  pixels: 'Pixels',
  pixy: 'Pixy',
  moodinator: 'Moodinator',
  spreadsheet: 'Spreadsheet',
};

export type ImportFormat = keyof typeof IMPORT_FORMAT_NAMES;

const UNKNOWN_MOOD_NAME_LIMIT = 100;

/** What every parser yields for one check-in. */
export interface ImportRecord {
  readonly rowNumber: number;
  readonly dateText: string;
  /** Orders the records of one day. The unit is the format's own. */
  readonly time: number;
  /** A string is a mood name that the format does not define. */
  readonly mood: Mood | string;
  readonly note: string;
  readonly tagNames: readonly string[];
}

export type ParsedRow = ImportRecord | SkippedRow;

interface DatedRecord {
  readonly record: ImportRecord;
  readonly readings: DateReadings;
  /** `record.mood`, with an unknown name in the spelling that the question uses. */
  readonly mood: Mood | string;
}

export interface UnknownMood {
  readonly name: string;
  readonly rowCount: number;
}

export interface AmbiguousDate extends Readonly<Record<DateOrder, DateKey>> {
  /** A date as written in the file, which reads as `dayFirst` or as `monthFirst`. */
  readonly example: string;
}

export interface ImportQuestions {
  /** The most frequent name first. */
  readonly unknownMoods: readonly UnknownMood[];
  readonly dateOrder: AmbiguousDate | null;
}

export interface ImportAnswers {
  /** Keyed by `UnknownMood.name`. */
  readonly moodByName: ReadonlyMap<string, Mood>;
  readonly dateOrder: DateOrder | null;
}

export const NO_ANSWERS: ImportAnswers = { moodByName: new Map(), dateOrder: null };

export interface RecordSource {
  readonly format: Exclude<ImportFormat, 'backup'>;
  readonly questions: ImportQuestions;
  readonly records: readonly DatedRecord[];
  /** The order that the dates themselves prove, or null when they prove neither or both. */
  readonly detectedDateOrder: DateOrder | null;
  readonly skippedRows: readonly SkippedRow[];
  readonly unusedColumnNames: readonly string[];
}

interface BackupSource {
  readonly format: 'backup';
  readonly questions: ImportQuestions;
  readonly journal: Journal;
}

export type ImportSource = RecordSource | BackupSource;

export type SourceResult =
  { readonly status: 'read'; readonly source: ImportSource } | ImportFailure;

export function areQuestionsAnswered(questions: ImportQuestions, answers: ImportAnswers): boolean {
  return (
    (questions.dateOrder === null || answers.dateOrder !== null) &&
    questions.unknownMoods.every(({ name }) => answers.moodByName.has(name))
  );
}

function detectDateOrder(records: readonly DatedRecord[]): DateOrder | null {
  const fitsDayFirst = records.every(({ readings }) => readings.dayFirst !== null);
  const fitsMonthFirst = records.every(({ readings }) => readings.monthFirst !== null);
  if (fitsDayFirst === fitsMonthFirst) return null;
  return fitsDayFirst ? 'dayFirst' : 'monthFirst';
}

function findAmbiguousDate(records: readonly DatedRecord[]): AmbiguousDate | null {
  for (const { record, readings } of records) {
    const { dayFirst, monthFirst } = readings;
    if (dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst) {
      return { example: record.dateText.trim(), dayFirst, monthFirst };
    }
  }
  return null;
}

export function createBackupSource(journal: Journal): ImportSource {
  return { format: 'backup', questions: { unknownMoods: [], dateOrder: null }, journal };
}

/** Reads the dates of `rows` and collects the questions that they raise. */
export function createRecordSource(
  format: RecordSource['format'],
  rows: readonly ParsedRow[],
  unusedColumnNames: readonly string[] = [],
): SourceResult {
  const records: DatedRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  const unknownMoodByKey = new Map<string, { name: string; rowCount: number }>();

  function countUnknownMood(name: string): string {
    const key = name.normalize('NFC').toLowerCase();
    const unknownMood = unknownMoodByKey.get(key) ?? { name, rowCount: 0 };
    unknownMood.rowCount += 1;
    unknownMoodByKey.set(key, unknownMood);
    return unknownMood.name;
  }

  for (const row of rows) {
    const readings = 'reason' in row ? row.reason : parseDateText(row.dateText);
    if (typeof readings === 'string') {
      skippedRows.push({ rowNumber: row.rowNumber, reason: readings });
    } else if ('mood' in row) {
      const mood = typeof row.mood === 'string' ? countUnknownMood(row.mood) : row.mood;
      records.push({ record: row, readings, mood });
    }
  }

  if (unknownMoodByKey.size > UNKNOWN_MOOD_NAME_LIMIT) return createFailure('tooManyMoodNames');
  if (records.length === 0) {
    const firstSkippedRow = skippedRows[0];
    return firstSkippedRow
      ? { status: 'failed', error: { code: 'noUsableRows', firstSkippedRow } }
      : createFailure('noRows');
  }

  const detectedDateOrder = detectDateOrder(records);
  const questions: ImportQuestions = {
    unknownMoods: [...unknownMoodByKey.values()].sort(
      (first, second) => second.rowCount - first.rowCount,
    ),
    dateOrder: detectedDateOrder === null ? findAmbiguousDate(records) : null,
  };
  return {
    status: 'read',
    source: { format, questions, records, detectedDateOrder, skippedRows, unusedColumnNames },
  };
}
