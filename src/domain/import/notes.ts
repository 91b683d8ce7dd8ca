import { NOTE_MAX_LENGTH, normalizeNote } from '../entries';
import { truncateText } from '../text';

/** Joins the notes that are not blank into one line. */
export function joinNotes(notes: readonly string[]): string {
  return notes
    .map(normalizeNote)
    .filter((note) => note !== '')
    .join(' · ');
}

export function shortenNote(note: string): string {
  return truncateText(note, NOTE_MAX_LENGTH).trimEnd();
}
