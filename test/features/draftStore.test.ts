import { createDraftStore } from '@/features/checkIn/draftStore';

import { buildJournal } from '../support/builders';

test('a deleted tag leaves an unsaved draft', () => {
  const store = createDraftStore(undefined);
  for (const tagId of ['deleted', 'preset-food']) store.getState().toggleTag(tagId);

  store.getState().syncWithJournal(undefined, buildJournal().tags);

  expect(store.getState().draft.tagIds).toEqual(['preset-food']);
});
