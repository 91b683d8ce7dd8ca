import type { DateKey } from '../dateKey';
import { hasSameContent } from '../entries';
import type { Entry, Journal, Tag } from '../journal';
import { countEntriesByTag } from '../tags';
import type { SkippedRow } from './importErrors';
import {
  areQuestionsAnswered,
  type ImportAnswers,
  type ImportFormat,
  type ImportSource,
} from './importSource';
import { toIncomingJournal, type ImportContext } from './incomingJournal';
import { mergeTags } from './mergeTags';

export interface ImportOptions extends ImportContext {
  readonly replaceExistingDays: boolean;
}

export interface ImportPreview {
  readonly format: ImportFormat;
  /** Spans every readable day of the source. Null when there is none. */
  readonly dateRange: { readonly firstDate: DateKey; readonly lastDate: DateKey } | null;
  readonly addedDayCount: number;
  /** Days of the source that the journal already has, whether kept or replaced. */
  readonly existingDayCount: number;
  /** Excludes days that are the same in the source and the journal. */
  readonly replacedDayCount: number;
  /** The added and the replaced days. */
  readonly writtenDayCount: number;
  readonly newTagNames: readonly string[];
  /** Tags past the custom tag limit, the most used first. */
  readonly omittedTagNames: readonly string[];
  /** This and the next two counts cover only the written days. */
  readonly mergedDayCount: number;
  readonly shortenedNoteCount: number;
  readonly shortenedTagCount: number;
  /** In row order. */
  readonly skippedRows: readonly SkippedRow[];
  /** The CSV columns or JSON fields that the import does not read. */
  readonly unusedColumnNames: readonly string[];
}

export interface ImportPlan {
  readonly journal: Journal;
  readonly preview: ImportPreview;
}

function hasSameTimestamps(first: Entry, second: Entry): boolean {
  return first.createdAt === second.createdAt && first.updatedAt === second.updatedAt;
}

/** Drops omitted tags, and the duplicates that arise when two incoming tags match one tag. */
function mapTagIds(entry: Entry, idByIncomingId: ReadonlyMap<string, string>): string[] {
  const tagIds: string[] = [];
  for (const incomingId of entry.tagIds) {
    const id = idByIncomingId.get(incomingId);
    if (id !== undefined && !tagIds.includes(id)) tagIds.push(id);
  }
  return tagIds;
}

/** Keeps the tags of the imported days, and a backup's presets and unused tags. */
function selectImportedTags(
  source: ImportSource,
  incomingTags: readonly Tag[],
  usageCountById: ReadonlyMap<string, number>,
): Tag[] {
  if (source.format !== 'backup') return incomingTags.filter(({ id }) => usageCountById.has(id));
  const backupUsageCountById = countEntriesByTag(source.journal.entries);
  return incomingTags.filter(
    ({ id, isPreset }) => usageCountById.has(id) || isPreset || !backupUsageCountById.has(id),
  );
}

function getDateRange(entries: readonly Entry[]): ImportPreview['dateRange'] {
  const firstEntry = entries[0];
  const lastEntry = entries[entries.length - 1];
  return firstEntry && lastEntry ? { firstDate: firstEntry.date, lastDate: lastEntry.date } : null;
}

/**
 * Returns `journal` with `source` merged in, and a summary of the change. The settings are kept.
 * Throws when `answers` leaves a question of `source` open.
 */
export function planImport(
  journal: Journal,
  source: ImportSource,
  answers: ImportAnswers,
  { replaceExistingDays, ...context }: ImportOptions,
): ImportPlan {
  if (!areQuestionsAnswered(source.questions, answers)) {
    throw new Error('answers must cover every unknown mood name and the date order');
  }
  const isBackup = source.format === 'backup';
  const incoming = toIncomingJournal(source, answers, context);
  const entryByDate = new Map<DateKey, Entry>();
  for (const entry of journal.entries) entryByDate.set(entry.date, entry);

  const addedEntries = incoming.entries.filter((entry) => !entryByDate.has(entry.date));
  const importedEntries = replaceExistingDays ? incoming.entries : addedEntries;
  const usageCountById = countEntriesByTag(importedEntries);
  const importedTags = selectImportedTags(source, incoming.tags, usageCountById);
  const { tags, newTags, omittedTags, idByIncomingId } = mergeTags(
    journal.tags,
    importedTags,
    usageCountById,
  );

  const writtenEntries: Entry[] = [];
  for (const incomingEntry of importedEntries) {
    const existingEntry = entryByDate.get(incomingEntry.date);
    const entry: Entry = {
      ...incomingEntry,
      tagIds: mapTagIds(incomingEntry, idByIncomingId),
      createdAt: existingEntry && !isBackup ? existingEntry.createdAt : incomingEntry.createdAt,
    };
    const isUnchanged =
      existingEntry !== undefined &&
      hasSameContent(existingEntry, entry) &&
      (!isBackup || hasSameTimestamps(existingEntry, entry));
    if (isUnchanged) continue;
    entryByDate.set(entry.date, entry);
    writtenEntries.push(incomingEntry);
  }

  const entries = [...entryByDate.keys()].sort().map((date) => entryByDate.get(date) as Entry);
  const countWrittenDays = (dates: ReadonlySet<DateKey>): number =>
    writtenEntries.filter(({ date }) => dates.has(date)).length;
  const writtenTagIds = [...countEntriesByTag(writtenEntries).keys()];

  return {
    journal: { ...journal, entries, tags },
    preview: {
      format: source.format,
      dateRange: getDateRange(incoming.entries),
      addedDayCount: addedEntries.length,
      existingDayCount: incoming.entries.length - addedEntries.length,
      replacedDayCount: writtenEntries.length - addedEntries.length,
      writtenDayCount: writtenEntries.length,
      newTagNames: newTags.map(({ name }) => name),
      omittedTagNames: omittedTags.map(({ name }) => name),
      mergedDayCount: countWrittenDays(incoming.mergedDates),
      shortenedNoteCount: countWrittenDays(incoming.shortenedNoteDates),
      shortenedTagCount: writtenTagIds.filter(
        (id) => incoming.shortenedTagIds.has(id) && idByIncomingId.has(id),
      ).length,
      skippedRows: incoming.skippedRows,
      unusedColumnNames: isBackup ? [] : source.unusedColumnNames,
    },
  };
}
