import { parseDateText } from './dateText';
import { createFailure, type SkippedRow } from './importErrors';
import { collectQuestions, detectDateOrder } from './importQuestions';
import type { DatedRecord, ParsedRow, RecordSource, SourceResult } from './importSource';

const UNKNOWN_MOOD_NAME_LIMIT = 100;

type SourceOptions = Partial<Pick<RecordSource, 'unusedColumnNames' | 'isNewestFirst'>>;

/** Parses the date of each row, and gives every spelling of an unknown mood name the first one. */
function partitionRows(rows: readonly ParsedRow[]): Pick<RecordSource, 'records' | 'skippedRows'> {
  const records: DatedRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  const spellingByKey = new Map<string, string>();

  function resolveSpelling(name: string): string {
    const key = name.normalize('NFC').toLowerCase();
    const spelling = spellingByKey.get(key) ?? name;
    spellingByKey.set(key, spelling);
    return spelling;
  }

  for (const row of rows) {
    if ('reason' in row) {
      skippedRows.push(row);
      continue;
    }
    const candidates = parseDateText(row.dateText);
    if (typeof candidates === 'string') {
      skippedRows.push({ rowNumber: row.rowNumber, reason: candidates });
      continue;
    }
    const mood = typeof row.mood === 'string' ? resolveSpelling(row.mood) : row.mood;
    records.push({ record: row, candidates, mood });
  }
  return { records, skippedRows };
}

/** Fails when `rows` has no usable record, or too many unknown mood names to be a mood export. */
export function createRecordSource(
  format: RecordSource['format'],
  rows: readonly ParsedRow[],
  { unusedColumnNames = [], isNewestFirst = false }: SourceOptions = {},
): SourceResult {
  const { records, skippedRows } = partitionRows(rows);
  if (records.length === 0) {
    const firstSkippedRow = skippedRows[0];
    return firstSkippedRow
      ? { status: 'failed', error: { code: 'noUsableRows', firstSkippedRow } }
      : createFailure('noRows');
  }

  const detectedDateOrder = detectDateOrder(records);
  const questions = collectQuestions(records, detectedDateOrder);
  if (questions.unknownMoods.length > UNKNOWN_MOOD_NAME_LIMIT) {
    return createFailure('tooManyMoodNames');
  }
  return {
    status: 'read',
    source: {
      format,
      questions,
      records,
      detectedDateOrder,
      skippedRows,
      unusedColumnNames,
      isNewestFirst,
    },
  };
}
