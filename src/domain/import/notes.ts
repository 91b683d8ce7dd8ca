import { NOTE_MAX_LENGTH, normalizeNote } from '../entries';
import { truncateText } from '../text';

const PREFIX_LENGTH = NOTE_MAX_LENGTH + 16;

/** Joins the notes that are not blank into one line. */
export function joinNotes(notes: readonly string[]): string {
  return notes
    .map(normalizeNote)
    .filter((note) => note !== '')
    .join(' · ');
}

/** Segments only a prefix when that settles the cut, because a diary note can run to pages. */
export function shortenNote(note: string): string {
  const shortenedPrefix = truncateText(note.slice(0, PREFIX_LENGTH), NOTE_MAX_LENGTH);
  // The code point after the cut, up to two UTF-16 units, must lie within the prefix.
  const isCutSettled = shortenedPrefix.length <= PREFIX_LENGTH - 2;
  return (isCutSettled ? shortenedPrefix : truncateText(note, NOTE_MAX_LENGTH)).trimEnd();
}
