import { z } from 'zod/v3';

import { isDateKey, type DateKey } from '@/domain/dateKey';
import { THEME_PREFERENCES } from '@/domain/journal';
import { isMood, type Mood } from '@/domain/mood';

/** A tuple, because Android cannot read a value over about 2 MiB and objects are far larger. */
export type EntryRow = [
  date: DateKey,
  mood: Mood,
  note: string,
  tagIndexes: number[],
  createdAt: number,
  updatedAt: number,
];

function isEntryRow(row: unknown): row is EntryRow {
  return (
    Array.isArray(row) &&
    row.length === 6 &&
    isDateKey(row[0]) &&
    isMood(row[1]) &&
    typeof row[2] === 'string' &&
    Array.isArray(row[3]) &&
    Number.isFinite(row[4]) &&
    Number.isFinite(row[5])
  );
}

function areRowsValid(rows: readonly unknown[], tagCount: number): boolean {
  // The date of the last row that used each tag, which finds an index repeated within a row.
  const lastUseByTagIndex = new Array<DateKey>(tagCount).fill('');
  let previousDate = '';

  for (const row of rows) {
    if (!isEntryRow(row) || row[0] <= previousDate) return false;
    const date = row[0];
    for (const tagIndex of row[3]) {
      const lastUse = typeof tagIndex === 'number' ? lastUseByTagIndex[tagIndex] : undefined;
      if (lastUse === undefined || lastUse === date) return false;
      lastUseByTagIndex[tagIndex] = date;
    }
    previousDate = date;
  }
  return true;
}

const tagSchema = z.object({
  id: z.string(),
  name: z.string(),
  isPreset: z.boolean(),
  createdAt: z.number().finite(),
});

/**
 * Checks structure only, never editing limits, so a changed limit cannot lock a journal. Rows use a
 * plain predicate because a per-field schema is more than ten times slower.
 */
export const documentSchema = z
  .object({
    schemaVersion: z.number(),
    entries: z.custom<EntryRow[]>(Array.isArray),
    tags: z
      .array(tagSchema)
      .refine((tags) => new Set(tags.map(({ id }) => id)).size === tags.length),
    settings: z.object({ theme: z.enum(THEME_PREFERENCES) }),
  })
  .refine(({ entries, tags }) => areRowsValid(entries, tags.length));

export type JournalDocument = z.infer<typeof documentSchema>;
