import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TextField } from '@/components/ui/TextField';
import { isNoteWithinLimit, NOTE_MAX_LENGTH } from '@/domain/entries';
import { countCharacters } from '@/domain/text';

import type { DraftStore } from './draftStore';

/** Typing cannot exceed the limit, but a stored note can: loading does not check editing limits. */
const TOO_LONG_MESSAGE = `Shorten the note to ${NOTE_MAX_LENGTH} characters to save`;

export function NoteField({ draftStore }: { draftStore: DraftStore }): ReactElement {
  const note = useStore(draftStore, (state) => state.draft.note);

  return (
    <TextField
      label="Note"
      placeholder="One line about your day"
      value={note}
      counter={{ length: countCharacters(note), maxLength: NOTE_MAX_LENGTH }}
      errorMessage={isNoteWithinLimit(note) ? null : TOO_LONG_MESSAGE}
      onChangeText={draftStore.getState().setNote}
    />
  );
}
