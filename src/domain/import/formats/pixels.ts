import { isMood } from '../../mood';
import { createRecordSource, type ParsedRow, type SourceResult } from '../importSource';
import { toArray, toNumber, toObject, toText, type JsonObject } from '../jsonValues';

export function isPixelsItem(item: JsonObject): boolean {
  return 'date' in item && ('scores' in item || 'mood' in item);
}

/** Yields one record per score, so that the scores of a day merge like any other records. */
function parseItem(item: JsonObject, rowNumber: number): ParsedRow[] {
  const type = toText(item.type).trim().toLowerCase();
  if (type !== '' && type !== 'mood') return [{ rowNumber, reason: 'notMoodEntry' }];

  const scores = toArray(item.scores ?? [item.mood])
    .filter((score) => score != null)
    .map(toNumber);
  if (scores.length === 0) return [{ rowNumber, reason: 'missingMood' }];
  if (!scores.every(isMood)) return [{ rowNumber, reason: 'invalidMoodNumber' }];

  const tagNames = toArray(item.tags).flatMap((group) => toArray(toObject(group).entries));
  return scores.map((mood, index) => ({
    rowNumber,
    dateText: toText(item.date),
    time: 0,
    mood,
    note: index === 0 ? toText(item.notes) : '',
    tagNames: tagNames.map(toText),
  }));
}

export function parsePixels(items: readonly JsonObject[]): SourceResult {
  const rows = items.flatMap((item, index) => parseItem(item, index + 1));
  return createRecordSource('pixels', rows);
}
