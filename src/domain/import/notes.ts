import { NOTE_MAX_LENGTH, normalizeNote } from '../entries';
import { truncateText } from '../text';

/** Joins the notes that are not blank into one line. */
export function joinNotes(notes: readonly string[]): string {
  return notes
    .map(normalizeNote)
    .filter((note) => note !== '')
    .join(' · ');
}

/** A cut that falls just after a separator also removes the separator. */
export function shortenNote(note: string): string {
  const shortenedNote = truncateText(note, NOTE_MAX_LENGTH);
  return shortenedNote === note ? note : shortenedNote.trimEnd().replace(/ ·$/, '');
}
