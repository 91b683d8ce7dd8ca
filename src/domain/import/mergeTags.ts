import type { Tag } from '../journal';
import { CUSTOM_TAG_LIMIT, getCustomTags, getTagNameKey } from '../tags';

interface TagMerge {
  /** The journal's tags followed by `newTags`. */
  readonly tags: readonly Tag[];
  readonly newTags: readonly Tag[];
  /** The most used first. */
  readonly omittedTags: readonly Tag[];
  /** Maps an incoming tag's ID to its ID in `tags`. An omitted tag has no key. */
  readonly idByIncomingId: ReadonlyMap<string, string>;
}

/** Matches each incoming tag by ID, then by name, and adds the most used of the others up to the limit. */
export function mergeTags(
  journalTags: readonly Tag[],
  incomingTags: readonly Tag[],
  usageCountById: ReadonlyMap<string, number>,
): TagMerge {
  const idByNameKey = new Map(journalTags.map((tag) => [getTagNameKey(tag.name), tag.id]));
  const incomingTagById = new Map(incomingTags.map((tag) => [tag.id, tag]));
  const sharedIds = new Set(
    journalTags.map(({ id }) => id).filter((id) => incomingTagById.has(id)),
  );
  const findMatchingId = (tag: Tag): string | undefined =>
    sharedIds.has(tag.id) ? tag.id : idByNameKey.get(getTagNameKey(tag.name));

  const getUsageCount = (tag: Tag): number => usageCountById.get(tag.id) ?? 0;
  const unmatchedTags = incomingTags.filter((tag) => findMatchingId(tag) === undefined);
  const rankedTags = [...unmatchedTags].sort(
    (first, second) => getUsageCount(second) - getUsageCount(first),
  );
  const remainingTagCount = Math.max(0, CUSTOM_TAG_LIMIT - getCustomTags(journalTags).length);
  const selectedTags = new Set(rankedTags.slice(0, remainingTagCount));

  const newTags: Tag[] = [];
  for (const tag of unmatchedTags) {
    // An edited backup can repeat a name, so a selected tag can match one just added.
    if (!selectedTags.has(tag) || findMatchingId(tag) !== undefined) continue;
    newTags.push({ ...tag, isPreset: false });
    idByNameKey.set(getTagNameKey(tag.name), tag.id);
  }

  const idByIncomingId = new Map<string, string>();
  for (const tag of incomingTags) {
    const id = findMatchingId(tag);
    if (id !== undefined) idByIncomingId.set(tag.id, id);
  }

  // Each installation creates the presets anew, so a backup restores their creation time.
  const existingTags = journalTags.map((tag) => ({
    ...tag,
    createdAt: incomingTagById.get(tag.id)?.createdAt ?? tag.createdAt,
  }));
  return {
    tags: [...existingTags, ...newTags],
    newTags,
    omittedTags: rankedTags.filter((tag) => !idByIncomingId.has(tag.id)),
    idByIncomingId,
  };
}
