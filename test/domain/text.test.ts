import { countCharacters, formatEntryCount, limitEdit, truncateText } from '@/domain/text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('counts a joined emoji as one character', () => {
  expect(countCharacters('a'.repeat(79) + FAMILY_EMOJI)).toBe(80);
});

test('truncates without splitting an emoji', () => {
  expect(truncateText(`ab${FAMILY_EMOJI}cd`, 3)).toBe(`ab${FAMILY_EMOJI}`);
});

test.each([
  ['keeps an edit within the limit', 'abc', 'abcd', 'abcd'],
  ['cuts a paste at the limit', '', 'abcdefgh', 'abcde'],
  ['refuses a character typed in the middle of full text', 'abcde', 'abXcde', 'abcde'],
  ['refuses a character typed at the start of full text', 'abcde', 'Xabcde', 'abcde'],
  ['cuts a paste in the middle and keeps the end', 'abc', 'aWXYZbc', 'aWXbc'],
  ['cuts text that replaces a selection', 'abcde', 'aWXYZe', 'aWXYe'],
  ['replaces a run of newlines with one space', '', 'a\r\n\n\nb', 'a b'],
  ['allows deletion from text that is already over the limit', 'abcdefg', 'abdefg', 'abdefg'],
])('limitEdit %s', (_, previousText, editedText, expected) => {
  expect(limitEdit(previousText, editedText, 5)).toBe(expected);
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [3650, '3,650 entries'],
])('formats an entry count of %i as "%s"', (count, expected) => {
  expect(formatEntryCount(count)).toBe(expected);
});
