import { shiftDate, type DateKey } from '../dateKey';
import type { Entry, Tag } from '../journal';
import type { Mood } from '../mood';
import { getTagNameKey, normalizeTagName, TAG_NAME_MAX_LENGTH } from '../tags';
import { truncateText } from '../text';
import type { SkippedRow } from './importErrors';
import type { ImportAnswers, ImportRecord, ImportSource, RecordSource } from './importSource';
import { joinNotes, shortenNote } from './notes';

/** An entry can precede its date after travel west. A date further ahead is a typing error. */
const FUTURE_TOLERANCE_DAYS = 1;

export interface ImportContext {
  readonly today: DateKey;
  /** The creation time of new entries and tags. */
  readonly timestamp: number;
  readonly generateId: () => string;
}

/** A source as entries and tags. A backup keeps its tag IDs, and other sources get new ones. */
export interface IncomingJournal {
  /** At most one per date, in ascending date order. */
  readonly entries: readonly Entry[];
  readonly tags: readonly Tag[];
  readonly mergedDates: ReadonlySet<DateKey>;
  readonly shortenedNoteDates: ReadonlySet<DateKey>;
  readonly shortenedTagIds: ReadonlySet<string>;
  readonly skippedRows: readonly SkippedRow[];
}

interface DayRecords {
  readonly records: ImportRecord[];
  moodSum: number;
}

function groupByDate(
  source: RecordSource,
  answers: ImportAnswers,
  today: DateKey,
): { recordsByDate: Map<DateKey, DayRecords>; skippedRows: SkippedRow[] } {
  const latestDate = shiftDate(today, FUTURE_TOLERANCE_DAYS);
  const dateOrder = source.questions.dateOrder ? answers.dateOrder : source.detectedDateOrder;
  const recordsByDate = new Map<DateKey, DayRecords>();
  // Keyed by row number, because one Pixels row can yield several records.
  const skippedRowByNumber = new Map(source.skippedRows.map((row) => [row.rowNumber, row]));

  for (const { record, candidates, mood } of source.records) {
    const date = dateOrder ? candidates[dateOrder] : (candidates.dayFirst ?? candidates.monthFirst);
    if (date === null || date > latestDate) {
      const { rowNumber } = record;
      const reason = date === null ? 'otherDateOrder' : 'futureDate';
      skippedRowByNumber.set(rowNumber, { rowNumber, reason });
      continue;
    }
    const day = recordsByDate.get(date) ?? { records: [], moodSum: 0 };
    day.records.push(record);
    day.moodSum += typeof mood === 'string' ? (answers.moodByName.get(mood) as Mood) : mood;
    recordsByDate.set(date, day);
  }

  const skippedRows = [...skippedRowByNumber.values()];
  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { recordsByDate, skippedRows };
}

interface TagCollector {
  readonly tagByNameKey: ReadonlyMap<string, Tag>;
  readonly shortenedTagIds: ReadonlySet<string>;
  collectTagIds: (records: readonly ImportRecord[]) => string[];
}

/** Normalizes each distinct spelling once. The first spelling of a name becomes the tag's name. */
function createTagCollector({ timestamp, generateId }: ImportContext): TagCollector {
  const tagByNameKey = new Map<string, Tag>();
  const shortenedTagIds = new Set<string>();
  const idBySpelling = new Map<string, string>();

  function addSpelling(spelling: string): string | null {
    const fullName = normalizeTagName(spelling);
    if (fullName === '') return null;

    const name = truncateText(fullName, TAG_NAME_MAX_LENGTH).trimEnd();
    const nameKey = getTagNameKey(name);
    const tag = tagByNameKey.get(nameKey) ?? {
      id: generateId(),
      name,
      isPreset: false,
      createdAt: timestamp,
    };
    tagByNameKey.set(nameKey, tag);
    idBySpelling.set(spelling, tag.id);
    if (name !== fullName) shortenedTagIds.add(tag.id);
    return tag.id;
  }

  function collectTagIds(records: readonly ImportRecord[]): string[] {
    const tagIds = new Set<string>();
    for (const record of records) {
      for (const spelling of record.tagNames) {
        const id = idBySpelling.get(spelling) ?? addSpelling(spelling);
        if (id !== null) tagIds.add(id);
      }
    }
    return Array.from(tagIds);
  }

  return { tagByNameKey, shortenedTagIds, collectTagIds };
}

function combineRecords(
  source: RecordSource,
  answers: ImportAnswers,
  context: ImportContext,
): IncomingJournal {
  const { today, timestamp } = context;
  const { recordsByDate, skippedRows } = groupByDate(source, answers, today);
  const { tagByNameKey, shortenedTagIds, collectTagIds } = createTagCollector(context);
  const mergedDates = new Set<DateKey>();
  const shortenedNoteDates = new Set<DateKey>();
  const rowDirection = source.isNewestFirst ? -1 : 1;
  const compareRecords = (first: ImportRecord, second: ImportRecord): number =>
    first.time - second.time || rowDirection * (first.rowNumber - second.rowNumber);

  const entries = [...recordsByDate.keys()].sort().map((date): Entry => {
    const { records, moodSum } = recordsByDate.get(date) as DayRecords;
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

  const tags = [...tagByNameKey.values()];
  return { entries, tags, mergedDates, shortenedNoteDates, shortenedTagIds, skippedRows };
}

/** A backup passes through unchanged. `answers` must answer every question of `source`. */
export function toIncomingJournal(
  source: ImportSource,
  answers: ImportAnswers,
  context: ImportContext,
): IncomingJournal {
  if (source.format !== 'backup') return combineRecords(source, answers, context);
  return {
    entries: source.journal.entries,
    tags: source.journal.tags,
    mergedDates: new Set(),
    shortenedNoteDates: new Set(),
    shortenedTagIds: new Set(),
    skippedRows: [],
  };
}
