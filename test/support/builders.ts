import { shiftDate } from '@/domain/dateKey';
import { createJournal } from '@/domain/journal';

/** A Sunday. The fake clock starts at noon UTC on this date. */
export const TODAY = '2027-01-24';
export const TIMESTAMP = Date.parse(`${TODAY}T12:00:00Z`);

export function getDateBeforeToday(dayCount) {
  return shiftDate(TODAY, -dayCount);
}

export function buildEntry(overrides = {}) {
  return {
    date: TODAY,
    mood: 3,
    note: '',
    tagIds: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Builds one entry per element on consecutive days, the last of them today. */
export function buildConsecutiveEntries(overridesByDay) {
  return overridesByDay.map((overrides, index) =>
    buildEntry({ date: getDateBeforeToday(overridesByDay.length - 1 - index), ...overrides }),
  );
}

/** The ID is `tag-` followed by the lower-case name. */
export function buildTag(name, overrides = {}) {
  return {
    id: `tag-${name.toLowerCase()}`,
    name,
    isPreset: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildNumberedTags(count) {
  return Array.from({ length: count }, (_, index) => buildTag(`Tag ${index + 1}`));
}

export function buildJournal({ entries = [], customTags = [], theme = 'system' } = {}) {
  return {
    entries: [...entries].sort((first, second) => (first.date < second.date ? -1 : 1)),
    tags: [...createJournal(TIMESTAMP).tags, ...customTags],
    settings: { theme },
  };
}
