import { millisecondsInDay } from 'date-fns/constants';

import type { DateKey } from '../dateKey';
import type { Entry, Tag } from '../journal';
import type { Mood } from '../mood';
import { getTagNameKey, normalizeTagName, TAG_NAME_MAX_LENGTH } from '../tags';
import { truncateText } from '../text';
import type { SkippedRow } from './importErrors';
import type { ImportAnswers, ImportRecord, ImportSource, RecordSource } from './importSource';
import { joinNotes, shortenNote } from './notes';

/** An entry can precede its date after travel west. A date further ahead is a typing error. */
const FUTURE_TOLERANCE_DAYS = 2;

/** A source as entries and tags. Except in a backup, a tag's ID is provisional: its name key. */
export interface IncomingJournal {
  /** At most one per date, in ascending date order. */
  readonly entries: readonly Entry[];
  readonly tags: readonly Tag[];
  readonly mergedDates: ReadonlySet<DateKey>;
  readonly shortenedNoteDates: ReadonlySet<DateKey>;
  readonly shortenedTagIds: ReadonlySet<string>;
  readonly skippedRows: readonly SkippedRow[];
}

interface Day {
  readonly records: ImportRecord[];
  moodSum: number;
}

function groupByDate(
  source: RecordSource,
  answers: ImportAnswers,
  timestamp: number,
): { dayByDate: Map<DateKey, Day>; skippedRows: SkippedRow[] } {
  const latestTime = new Date(timestamp + FUTURE_TOLERANCE_DAYS * millisecondsInDay);
  const latestDate = latestTime.toISOString().slice(0, 10);
  const dateOrder = source.questions.dateOrder ? answers.dateOrder : source.detectedDateOrder;
  const dayByDate = new Map<DateKey, Day>();
  // Keyed by row number, because one Pixels row can yield several records.
  const skippedRowByNumber = new Map(source.skippedRows.map((row) => [row.rowNumber, row]));

  for (const { record, readings, mood } of source.records) {
    const date = dateOrder ? readings[dateOrder] : (readings.dayFirst ?? readings.monthFirst);
    if (date === null || date > latestDate) {
      const { rowNumber } = record;
      const reason = date === null ? 'otherDateOrder' : 'futureDate';
      skippedRowByNumber.set(rowNumber, { rowNumber, reason });
      continue;
    }
    const day = dayByDate.get(date) ?? { records: [], moodSum: 0 };
    day.records.push(record);
    day.moodSum += typeof mood === 'string' ? (answers.moodByName.get(mood) as Mood) : mood;
    dayByDate.set(date, day);
  }

  const skippedRows = [...skippedRowByNumber.values()];
  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { dayByDate, skippedRows };
}

interface TagCollector {
  readonly tagById: ReadonlyMap<string, Tag>;
  readonly shortenedTagIds: ReadonlySet<string>;
  collectTagIds: (records: readonly ImportRecord[]) => string[];
}

/** Normalizes each distinct spelling once. The first spelling of a name becomes the tag's name. */
function createTagCollector(timestamp: number): TagCollector {
  const tagById = new Map<string, Tag>();
  const shortenedTagIds = new Set<string>();
  const idBySpelling = new Map<string, string>();

  function addSpelling(spelling: string): string {
    const fullName = normalizeTagName(spelling);
    const name = truncateText(fullName, TAG_NAME_MAX_LENGTH).trimEnd();
    const id = getTagNameKey(name);
    idBySpelling.set(spelling, id);
    if (name !== fullName) shortenedTagIds.add(id);
    if (id !== '' && !tagById.has(id)) {
      tagById.set(id, { id, name, isPreset: false, createdAt: timestamp });
    }
    return id;
  }

  function collectTagIds(records: readonly ImportRecord[]): string[] {
    const tagIds = new Set<string>();
    for (const record of records) {
      for (const spelling of record.tagNames) {
        tagIds.add(idBySpelling.get(spelling) ?? addSpelling(spelling));
      }
    }
    tagIds.delete('');
    return Array.from(tagIds);
  }

  return { tagById, shortenedTagIds, collectTagIds };
}

function compareRecords(first: ImportRecord, second: ImportRecord): number {
  return first.time - second.time || first.rowNumber - second.rowNumber;
}

function combineRecords(
  source: RecordSource,
  answers: ImportAnswers,
  timestamp: number,
): IncomingJournal {
  const { dayByDate, skippedRows } = groupByDate(source, answers, timestamp);
  const { tagById, shortenedTagIds, collectTagIds } = createTagCollector(timestamp);
  const mergedDates = new Set<DateKey>();
  const shortenedNoteDates = new Set<DateKey>();

  const entries = [...dayByDate.keys()].sort().map((date): Entry => {
    const { records, moodSum } = dayByDate.get(date) as Day;
    records.sort(compareRecords);
    const fullNote = joinNotes(records.map((record) => record.note));
    const note = shortenNote(fullNote);
    if (records.length > 1) mergedDates.add(date);
    if (note !== fullNote) shortenedNoteDates.add(date);
    return {
      date,
      mood: Math.round(moodSum / records.length) as Mood,
      note,
      tagIds: collectTagIds(records),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });

  const tags = [...tagById.values()];
  return { entries, tags, mergedDates, shortenedNoteDates, shortenedTagIds, skippedRows };
}

/** A backup passes through unchanged. `answers` must answer every question of `source`. */
export function toIncomingJournal(
  source: ImportSource,
  answers: ImportAnswers,
  timestamp: number,
): IncomingJournal {
  if (source.format !== 'backup') return combineRecords(source, answers, timestamp);
  return {
    entries: source.journal.entries,
    tags: source.journal.tags,
    mergedDates: new Set(),
    shortenedNoteDates: new Set(),
    shortenedTagIds: new Set(),
    skippedRows: [],
  };
}
