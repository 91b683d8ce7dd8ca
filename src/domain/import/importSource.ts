import type { DateKey } from '../dateKey';
import type { Journal } from '../journal';
import type { Mood } from '../mood';
import type { DateCandidates, DateOrder } from './dateText';
import type { ImportFailure, SkippedRow } from './importErrors';

export const IMPORT_FORMAT_NAMES = {
  backup: 'Dayhue backup',
  daylio: 'Daylio',
  pixels: 'Pixels',
  pixy: 'Pixy',
  moodinator: 'Moodinator',
  spreadsheet: 'Spreadsheet',
};

export type ImportFormat = keyof typeof IMPORT_FORMAT_NAMES;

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

export interface DatedRecord {
  readonly record: ImportRecord;
  readonly candidates: DateCandidates;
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
  /** Whether, of two records with the same `time`, the one in the later row is the older. */
  readonly isNewestFirst: boolean;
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

export function createBackupSource(journal: Journal): ImportSource {
  return { format: 'backup', questions: { unknownMoods: [], dateOrder: null }, journal };
}
