import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MoodPicker } from '@/components/MoodPicker';

import type { DraftStore } from './draftStore';
import { NoteField } from './NoteField';
import { TagsField } from './TagsField';

function MoodField({ draftStore }: { draftStore: DraftStore }): ReactElement {
  const mood = useStore(draftStore, (state) => state.draft.mood);
  return <MoodPicker label="Mood" selectedMood={mood} onChange={draftStore.getState().setMood} />;
}

export function EntryFields({ draftStore }: { draftStore: DraftStore }): ReactElement {
  return (
    <>
      <MoodField draftStore={draftStore} />
      <NoteField draftStore={draftStore} />
      <TagsField draftStore={draftStore} />
    </>
  );
}
