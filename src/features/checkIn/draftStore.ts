import { createStore, type StoreApi } from 'zustand/vanilla';

import { isNoteWithinLimit, normalizeNote, NOTE_MAX_LENGTH } from '@/domain/entries';
import type { Entry, Tag } from '@/domain/journal';
import type { Mood } from '@/domain/mood';
import { limitEdit } from '@/domain/text';

interface Draft {
  mood: Mood | null;
  note: string;
  tagIds: readonly string[];
}

export interface DraftState {
  /** What the form shows. */
  draft: Draft;
  /** What the journal holds for the form's date. */
  stored: Draft;
  setMood: (mood: Mood) => void;
  setNote: (text: string) => void;
  toggleTag: (tagId: string) => void;
  /** Follows a change of the journal or the date. Unsaved input is kept, less any deleted tag. */
  syncWithJournal: (entry: Entry | undefined, tags: readonly Tag[]) => void;
}

export type DraftStore = StoreApi<DraftState>;

const EMPTY_DRAFT: Draft = { mood: null, note: '', tagIds: [] };

export function hasUnsavedInput({ draft, stored }: DraftState): boolean {
  return (
    draft.mood !== stored.mood ||
    normalizeNote(draft.note) !== normalizeNote(stored.note) ||
    draft.tagIds.length !== stored.tagIds.length ||
    draft.tagIds.some((tagId) => !stored.tagIds.includes(tagId))
  );
}

export function canSaveDraft({ draft }: DraftState): boolean {
  return draft.mood !== null && isNoteWithinLimit(draft.note);
}

/** A store per form, so that each field subscribes to its own value and a keystroke renders one. */
export function createDraftStore(initialEntry: Entry | undefined): DraftStore {
  return createStore((set, get) => {
    function updateDraft(changes: Partial<Draft>): void {
      set({ draft: { ...get().draft, ...changes } });
    }

    return {
      draft: initialEntry ?? EMPTY_DRAFT,
      stored: initialEntry ?? EMPTY_DRAFT,
      setMood: (mood) => updateDraft({ mood }),
      setNote: (text) => updateDraft({ note: limitEdit(get().draft.note, text, NOTE_MAX_LENGTH) }),

      toggleTag: (tagId) => {
        const { tagIds } = get().draft;
        updateDraft({
          tagIds: tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId],
        });
      },

      syncWithJournal: (entry, tags) => {
        const state = get();
        const stored = entry ?? EMPTY_DRAFT;
        const tagIds = state.draft.tagIds.filter((tagId) => tags.some((tag) => tag.id === tagId));
        set({ stored, draft: hasUnsavedInput(state) ? { ...state.draft, tagIds } : stored });
      },
    };
  });
}
