import { z } from 'zod/v3';

import { isDateKey, shiftDate, type DateKey } from './dateKey';
import type { Entry, Journal } from './journal';
import { getFirstDate, getLastDate, type MonthKey } from './month';
import { isMood, type Mood } from './mood';
import { countCharacters, toSingleLine } from './text';

export const NOTE_MAX_LENGTH = 80;

export type EntryInput = Pick<Entry, 'date' | 'mood' | 'note' | 'tagIds'>;

/** What the user enters for a day. `mood` is null in a form until a face is chosen. */
export interface EntryContent extends Pick<Entry, 'note' | 'tagIds'> {
  readonly mood: Mood | null;
}

export function hasSameContent(first: EntryContent, second: EntryContent): boolean {
  return (
    first.mood === second.mood &&
    first.note === second.note &&
    first.tagIds.length === second.tagIds.length &&
    first.tagIds.every((tagId) => second.tagIds.includes(tagId))
  );
}

export function normalizeNote(note: string): string {
  return toSingleLine(note).trim();
}

export function isNoteWithinLimit(note: string): boolean {
  return countCharacters(note) <= NOTE_MAX_LENGTH;
}

const entryInputSchema = z.object({
  date: z.custom<DateKey>(isDateKey, 'date must be an existing YYYY-MM-DD date'),
  mood: z.custom<Mood>(isMood, 'mood must be an integer from 1 to 5'),
  note: z
    .string()
    .transform(normalizeNote)
    .refine(isNoteWithinLimit, `note must be at most ${NOTE_MAX_LENGTH} characters`),
  tagIds: z.array(z.string()),
});

/** Returns the index of the first entry on or after `date`, by binary search. */
function findLowerBound(entries: readonly Entry[], date: DateKey): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((entries[middle] as Entry).date < date) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findEntry(entries: readonly Entry[], date: DateKey): Entry | undefined {
  const entry = entries[findLowerBound(entries, date)];
  return entry?.date === date ? entry : undefined;
}

/** Returns the entries from `firstDate` through `lastDate`, both inclusive. */
export function getEntriesBetween(
  entries: readonly Entry[],
  firstDate: DateKey,
  lastDate: DateKey,
): Entry[] {
  return entries.slice(
    findLowerBound(entries, firstDate),
    findLowerBound(entries, shiftDate(lastDate, 1)),
  );
}

export function getEntriesInMonth(entries: readonly Entry[], month: MonthKey): Entry[] {
  return getEntriesBetween(entries, getFirstDate(month), getLastDate(month));
}

/**
 * Creates the entry for `input.date` or updates it in place. IDs of tags that no longer exist are
 * dropped. Throws when `input` is invalid.
 */
export function saveEntry(journal: Journal, input: EntryInput, timestamp: number): Journal {
  const { date, mood, note, tagIds } = entryInputSchema.parse(input);
  const existingEntry = findEntry(journal.entries, date);
  const entry: Entry = {
    date,
    mood,
    note,
    tagIds: journal.tags.map((tag) => tag.id).filter((tagId) => tagIds.includes(tagId)),
    createdAt: existingEntry?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };

  const entries = journal.entries.slice();
  entries.splice(findLowerBound(entries, date), existingEntry ? 1 : 0, entry);
  return { ...journal, entries };
}

export function deleteEntry(journal: Journal, date: DateKey): Journal {
  return { ...journal, entries: journal.entries.filter((entry) => entry.date !== date) };
}

export function deleteAllEntries(journal: Journal): Journal {
  return { ...journal, entries: [] };
}
