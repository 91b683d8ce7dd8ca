import { z } from 'zod/v3';

import type { Journal } from '@/domain/journal';

import { documentSchema, type JournalDocument } from './documentSchema';
import { migrateDocument, MIGRATIONS, SCHEMA_VERSION } from './migrations';

export type DecodeResult =
  { status: 'valid'; journal: Journal } | { status: 'invalid' } | { status: 'newerVersion' };

const versionSchema = z.object({ schemaVersion: z.number().int().positive() }).passthrough();

export function encodeJournal({ entries, tags, settings }: Journal): string {
  const tagIndexById = new Map(tags.map((tag, index) => [tag.id, index]));
  const getTagIndex = (tagId: string): number => {
    const tagIndex = tagIndexById.get(tagId);
    if (tagIndex === undefined) throw new Error(`An entry refers to unknown tag ${tagId}`);
    return tagIndex;
  };

  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    entries: entries.map((entry) => [
      entry.date,
      entry.mood,
      entry.note,
      entry.tagIds.map(getTagIndex),
      entry.createdAt,
      entry.updatedAt,
    ]),
    tags: [...tags],
    settings,
  } satisfies JournalDocument);
}

function toJournal({ entries, tags, settings }: JournalDocument): Journal {
  const tagIds = tags.map((tag) => tag.id);
  const getTagId = (tagIndex: number): string => tagIds[tagIndex] as string;

  return {
    // Indexed access: array destructuring runs the iterator protocol, which is slow without a JIT.
    entries: entries.map((row) => ({
      date: row[0],
      mood: row[1],
      note: row[2],
      tagIds: row[3].map(getTagId),
      createdAt: row[4],
      updatedAt: row[5],
    })),
    tags,
    settings,
  };
}

/** Never throws. Parser and schema errors are discarded because they can quote the journal. */
export function decodeJournal(text: string, migrations = MIGRATIONS): DecodeResult {
  try {
    const storedDocument = migrateDocument(versionSchema.parse(JSON.parse(text)), migrations);
    if (storedDocument === null) return { status: 'newerVersion' };
    return { status: 'valid', journal: toJournal(documentSchema.parse(storedDocument)) };
  } catch {
    return { status: 'invalid' };
  }
}
