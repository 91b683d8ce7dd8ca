import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DateKey } from '@/domain/dateKey';
import {
  hasSameContent,
  isNoteWithinLimit,
  normalizeNote,
  NOTE_MAX_LENGTH,
  type EntryContent,
} from '@/domain/entries';
import type { Entry, Tag } from '@/domain/journal';
import type { Mood } from '@/domain/mood';
import { limitEdit } from '@/domain/text';

export interface DraftState {
  /** What the form shows. */
  draft: EntryContent;
  /** What the journal holds for the form's date. */
  stored: EntryContent;
  date: DateKey;
  /** The form's date when the unsaved input began. */
  inputDate: DateKey;
  setMood: (mood: Mood) => void;
  setNote: (text: string) => void;
  toggleTag: (tagId: string) => void;
  discardInput: () => void;
  /** Follows a change of the journal or the date. Unsaved input is kept, less any deleted tag. */
  syncWithJournal: (date: DateKey, entry: Entry | undefined, tags: readonly Tag[]) => void;
}

export type DraftStore = StoreApi<DraftState>;

const EMPTY_DRAFT: EntryContent = { mood: null, note: '', tagIds: [] };

export function hasUnsavedInput({ draft, stored }: DraftState): boolean {
  return !hasSameContent(
    { ...draft, note: normalizeNote(draft.note) },
    { ...stored, note: normalizeNote(stored.note) },
  );
}

/** Returns the date on which the unsaved input began, when that is no longer the form's date. */
export function getCarriedInputDate(state: DraftState): DateKey | null {
  return state.inputDate !== state.date && hasUnsavedInput(state) ? state.inputDate : null;
}

export function canSaveDraft({ draft }: DraftState): boolean {
  return draft.mood !== null && isNoteWithinLimit(draft.note);
}

/** A store per form, so that each field subscribes to its own value and a keystroke renders one. */
export function createDraftStore(
  initialDate: DateKey,
  initialEntry: Entry | undefined,
): DraftStore {
  return createStore((set, get) => {
    function updateDraft(changes: Partial<EntryContent>): void {
      const state = get();
      const inputDate = hasUnsavedInput(state) ? state.inputDate : state.date;
      set({ draft: { ...state.draft, ...changes }, inputDate });
    }

    return {
      draft: initialEntry ?? EMPTY_DRAFT,
      stored: initialEntry ?? EMPTY_DRAFT,
      date: initialDate,
      inputDate: initialDate,
      discardInput: () => set({ draft: get().stored }),
      setMood: (mood) => updateDraft({ mood }),
      setNote: (text) => updateDraft({ note: limitEdit(get().draft.note, text, NOTE_MAX_LENGTH) }),

      toggleTag: (tagId) => {
        const { tagIds } = get().draft;
        updateDraft({
          tagIds: tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId],
        });
      },

      syncWithJournal: (date, entry, tags) => {
        const state = get();
        const stored = entry ?? EMPTY_DRAFT;
        const tagIds = state.draft.tagIds.filter((tagId) => tags.some((tag) => tag.id === tagId));
        set({ date, stored, draft: hasUnsavedInput(state) ? { ...state.draft, tagIds } : stored });
      },
    };
  });
}
