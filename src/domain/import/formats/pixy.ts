import type { Mood } from '../../mood';
import type { ParsedRow, SourceResult } from '../importSource';
import { isJsonObject, toArray, toObject, toText, type JsonObject } from '../jsonValues';
import { createRecordSource } from '../recordSource';

const MOOD_BY_RATING = new Map<string, Mood>([
  ['extremely_bad', 1],
  ['very_bad', 1],
  ['bad', 2],
  ['neutral', 3],
  ['good', 4],
  ['very_good', 5],
  ['extremely_good', 5],
]);

/** Old exports key the items by date. */
function listItems({ items }: JsonObject): JsonObject[] {
  return isJsonObject(items)
    ? Object.entries(items).map(([date, item]) => ({ date, ...toObject(item) }))
    : toArray(items).map(toObject);
}

export function isPixyExport(root: JsonObject): boolean {
  const items = listItems(root);
  return items.length === 0 ? 'items' in root : items.some((item) => 'rating' in item);
}

export function parsePixy(root: JsonObject): SourceResult {
  const tags = [...toArray(toObject(root.settings).tags), ...toArray(root.tags)].map(toObject);
  const titleById = new Map(tags.map((tag) => [tag.id, toText(tag.title)]));

  const rows = listItems(root).map((item, index): ParsedRow => {
    const rowNumber = index + 1;
    const rating = toText(item.rating).trim().toLowerCase();
    const mood = MOOD_BY_RATING.get(rating);
    if (mood === undefined) {
      return { rowNumber, reason: rating === '' ? 'missingMood' : 'invalidMood' };
    }
    return {
      rowNumber,
      dateText: toText(item.date),
      time: Date.parse(toText(item.dateTime)) || 0,
      mood,
      note: toText(item.message),
      tagNames: toArray(item.tags).map((tag) => titleById.get(toObject(tag).id) ?? ''),
    };
  });
  return createRecordSource('pixy', rows);
}
