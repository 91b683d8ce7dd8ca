import { millisecondsInMinute } from 'date-fns/constants';

import type { Mood } from '../../mood';
import type { ParsedRow, SourceResult } from '../importSource';
import { toArray, toNumber, toObject, toText, type JsonObject } from '../jsonValues';
import { createRecordSource } from '../recordSource';

/** Indexed by the rating on the scale where 0 is best and 10 is worst. */
const MOOD_BY_RATING: readonly Mood[] = [5, 5, 4, 4, 3, 3, 2, 2, 1, 1, 1];

export function isMoodinatorItem(item: JsonObject): boolean {
  return 'timestamp' in item && 'mood' in item;
}

function toMood({ mood, moodScale }: JsonObject): Mood | undefined {
  const rating = toNumber(mood);
  return MOOD_BY_RATING[toObject(moodScale).lowerIsBetter === false ? 10 - rating : rating];
}

function parseItem(item: JsonObject, rowNumber: number): ParsedRow {
  const timestamp = toNumber(item.timestamp ?? 0);
  if (timestamp === 0) return { rowNumber, reason: 'missingDate' };

  const offsetMinutes = toNumber(item.utcOffsetMinutes ?? new Date(timestamp).getTimezoneOffset());
  const localTime = new Date(timestamp - offsetMinutes * millisecondsInMinute);
  if (Number.isNaN(localTime.getTime())) return { rowNumber, reason: 'invalidDate' };

  const mood = toMood(item);
  if (mood === undefined) {
    return { rowNumber, reason: item.mood == null ? 'missingMood' : 'invalidMood' };
  }
  return {
    rowNumber,
    dateText: localTime.toISOString(),
    time: timestamp,
    mood,
    note: toText(item.notes ?? item.note),
    tagNames: toArray(item.contextTags ?? item.context).map(toText),
  };
}

export function parseMoodinator(items: readonly JsonObject[]): SourceResult {
  const rows = items.map((item, index) => parseItem(item, index + 1));
  return createRecordSource('moodinator', rows);
}
