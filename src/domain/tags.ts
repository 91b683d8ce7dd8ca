import { z } from 'zod/v3';

import type { Entry, Journal, Tag } from './journal';
import { countCharacters, toSingleLine } from './text';

export const TAG_NAME_MAX_LENGTH = 24;
export const CUSTOM_TAG_LIMIT = 30;

export type TagNameError = 'empty' | 'tooLong' | 'duplicate';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function compareTagNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

export function normalizeTagName(name: string): string {
  return toSingleLine(name).trim().normalize('NFC');
}

/** Two names are the same tag when their keys are equal. */
export function getTagNameKey(name: string): string {
  return normalizeTagName(name).toLowerCase();
}

const tagNameSchema = z
  .string()
  .transform(normalizeTagName)
  .refine((name) => name !== '', 'empty' satisfies TagNameError)
  .refine((name) => countCharacters(name) <= TAG_NAME_MAX_LENGTH, 'tooLong' satisfies TagNameError);

/** `renamedTagId` is the tag being renamed, which may keep its name or change its letter case. */
export function validateTagName(
  name: string,
  tags: readonly Tag[],
  renamedTagId?: string,
): TagNameError | null {
  const { error } = tagNameSchema.safeParse(name);
  if (error) return error.issues[0]?.message as TagNameError;

  const nameKey = getTagNameKey(name);
  const isTaken = tags.some(
    (tag) => tag.id !== renamedTagId && getTagNameKey(tag.name) === nameKey,
  );
  return isTaken ? 'duplicate' : null;
}

export function getCustomTags(tags: readonly Tag[]): Tag[] {
  return tags.filter((tag) => !tag.isPreset);
}

export function canCreateTag(tags: readonly Tag[]): boolean {
  return getCustomTags(tags).length < CUSTOM_TAG_LIMIT;
}

/** Returns the presets in their stored order, then the custom tags A to Z. */
export function sortTags(tags: readonly Tag[]): Tag[] {
  const customTags = getCustomTags(tags).sort((first, second) =>
    compareTagNames(first.name, second.name),
  );
  return [...tags.filter((tag) => tag.isPreset), ...customTags];
}

/** Returns the number of entries per tag ID. An unused tag has no key. */
export function countEntriesByTag(entries: readonly Entry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of entries) {
    for (const tagId of entry.tagIds) counts.set(tagId, (counts.get(tagId) ?? 0) + 1);
  }
  return counts;
}

function assertValidName(journal: Journal, tagId: string, name: string): void {
  const error = validateTagName(name, journal.tags, tagId);
  if (error) throw new Error(`Invalid name for tag ${tagId}: ${error}`);
}

function assertCustomTag(journal: Journal, tagId: string): void {
  if (!getCustomTags(journal.tags).some((tag) => tag.id === tagId)) {
    throw new Error(`tagId ${tagId} is not a custom tag`);
  }
}

export function createTag(
  journal: Journal,
  tagId: string,
  name: string,
  timestamp: number,
): Journal {
  if (!canCreateTag(journal.tags)) {
    throw new Error(`The journal already has ${CUSTOM_TAG_LIMIT} custom tags`);
  }
  if (journal.tags.some((tag) => tag.id === tagId))
    throw new Error(`tagId ${tagId} is already in use`);
  assertValidName(journal, tagId, name);
  const tag: Tag = {
    id: tagId,
    name: normalizeTagName(name),
    isPreset: false,
    createdAt: timestamp,
  };
  return { ...journal, tags: [...journal.tags, tag] };
}

export function renameTag(journal: Journal, tagId: string, name: string): Journal {
  assertCustomTag(journal, tagId);
  assertValidName(journal, tagId, name);
  const tags = journal.tags.map((tag) =>
    tag.id === tagId ? { ...tag, name: normalizeTagName(name) } : tag,
  );
  return { ...journal, tags };
}

export function deleteTag(journal: Journal, tagId: string): Journal {
  assertCustomTag(journal, tagId);
  const entries = journal.entries.map((entry) =>
    entry.tagIds.includes(tagId)
      ? { ...entry, tagIds: entry.tagIds.filter((id) => id !== tagId) }
      : entry,
  );
  return { ...journal, entries, tags: journal.tags.filter((tag) => tag.id !== tagId) };
}
