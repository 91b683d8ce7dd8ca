import { joinNotes, shortenNote } from '@/domain/import/notes';

test.each([77, 78])('a cut after a first note of %i characters leaves no separator', (length) => {
  const firstNote = 'a'.repeat(length);
  expect(shortenNote(joinNotes([firstNote, 'second']))).toBe(firstNote);
});
