import type { DateOrder } from './dateText';
import type { AmbiguousDate, DatedRecord, ImportQuestions, UnknownMood } from './importSource';

export function detectDateOrder(records: readonly DatedRecord[]): DateOrder | null {
  const fitsDayFirst = records.every(({ candidates }) => candidates.dayFirst !== null);
  const fitsMonthFirst = records.every(({ candidates }) => candidates.monthFirst !== null);
  if (fitsDayFirst === fitsMonthFirst) return null;
  return fitsDayFirst ? 'dayFirst' : 'monthFirst';
}

function findAmbiguousDate(records: readonly DatedRecord[]): AmbiguousDate | null {
  for (const { record, candidates } of records) {
    const { dayFirst, monthFirst } = candidates;
    if (dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst) {
      return { example: record.dateText.trim(), dayFirst, monthFirst };
    }
  }
  return null;
}

function listUnknownMoods(records: readonly DatedRecord[]): UnknownMood[] {
  const rowCountByName = new Map<string, number>();
  for (const { mood } of records) {
    if (typeof mood === 'string') rowCountByName.set(mood, (rowCountByName.get(mood) ?? 0) + 1);
  }
  return Array.from(rowCountByName, ([name, rowCount]) => ({ name, rowCount })).sort(
    (first, second) => second.rowCount - first.rowCount,
  );
}

export function collectQuestions(
  records: readonly DatedRecord[],
  detectedDateOrder: DateOrder | null,
): ImportQuestions {
  return {
    unknownMoods: listUnknownMoods(records),
    dateOrder: detectedDateOrder === null ? findAmbiguousDate(records) : null,
  };
}
