import { isMood } from '../../mood';
import { createFailure } from '../importErrors';
import type { ParsedRow, SourceResult } from '../importSource';
import { toArray, toNumber, toObject, toText, type JsonObject } from '../jsonValues';
import { joinNotes } from '../notes';
import { createRecordSource } from '../recordSource';

/** Another app's list can match `isPixelsItem`, so the preview reports any other field as left out. */
const KNOWN_FIELDS = ['date', 'type', 'scores', 'mood', 'notes', 'note', 'tags', 'emotions'];

export function isPixelsItem(item: JsonObject): boolean {
  return 'date' in item && ('scores' in item || 'mood' in item);
}

/** Pixels groups tag names as `{ type, entries }`. A plain name is read too. */
function listTagValues({ tags }: JsonObject): unknown[] {
  return toArray(tags).flatMap((tag) => toObject(tag).entries ?? tag);
}

function isScalar(value: unknown): boolean {
  return value === null || typeof value !== 'object';
}

function hasReadableNoteAndTags(item: JsonObject): boolean {
  return (
    Array.isArray(item.tags ?? []) &&
    [item.notes, item.note, ...listTagValues(item)].every(isScalar)
  );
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

  const note = joinNotes([...new Set([item.notes, item.note].map(toText))]);
  const tagNames = listTagValues(item).map(toText);
  return scores.map((mood, index) => ({
    rowNumber,
    dateText: toText(item.date),
    time: 0,
    mood,
    note: index === 0 ? note : '',
    tagNames,
  }));
}

export function parsePixels(items: readonly JsonObject[]): SourceResult {
  if (!items.every(hasReadableNoteAndTags)) return createFailure('unknownFormat');

  const rows = items.flatMap((item, index) => parseItem(item, index + 1));
  const fieldNames = new Set(items.flatMap((item) => Object.keys(item)));
  const unusedColumnNames = [...fieldNames].filter((name) => !KNOWN_FIELDS.includes(name));
  return createRecordSource('pixels', rows, { unusedColumnNames });
}
