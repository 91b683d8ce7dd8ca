import { createTag, deleteTag, renameTag, sortTags, validateTagName } from '@/domain/tags';

import { buildJournal, buildNumberedTags, buildTag, TIMESTAMP } from '../support/builders';

const journal = buildJournal({ customTags: [buildTag('Café')] });

test.each([
  ['   ', 'empty'],
  ['a'.repeat(25), 'tooLong'],
  ['👨‍👩‍👧‍👦'.repeat(24), null],
  [' SLEEP ', 'duplicate'],
  ['cafe\u0301', 'duplicate'],
  ['Cafe', null],
])('validates the name "%s" as %s', (name, expected) => {
  expect(validateTagName(name, journal.tags)).toBe(expected);
});

test('stores a name trimmed', () => {
  expect(createTag(journal, 'id', '  Reading ', TIMESTAMP).tags.at(-1).name).toBe('Reading');
});

test('refuses a 31st custom tag', () => {
  const fullJournal = buildJournal({ customTags: buildNumberedTags(30) });
  expect(() => createTag(fullJournal, 'id', 'Reading', TIMESTAMP)).toThrow('30 custom tags');
});

test('the error for a duplicate name does not quote it', () => {
  expect(() => createTag(journal, 'id', 'café', TIMESTAMP)).toThrow(
    /^Invalid name for tag id: duplicate$/,
  );
});

test.each([
  ['renamed', () => renameTag(journal, 'preset-sleep', 'Naps')],
  ['deleted', () => deleteTag(journal, 'preset-sleep')],
])('a preset cannot be %s', (_, changePreset) => {
  expect(changePreset).toThrow('not a custom tag');
});

test('sorts numbers in names by value', () => {
  expect(sortTags([buildTag('Week 10'), buildTag('Week 2')]).map((tag) => tag.name)).toEqual([
    'Week 2',
    'Week 10',
  ]);
});
