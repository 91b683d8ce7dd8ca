import { createDraftStore } from '@/features/checkIn/draftStore';

import { buildJournal, TODAY } from '../support/builders';

test('a deleted tag leaves an unsaved draft', () => {
  const store = createDraftStore(TODAY, undefined);
  for (const tagId of ['deleted', 'preset-food']) store.getState().toggleTag(tagId);

  store.getState().syncWithJournal(TODAY, undefined, buildJournal().tags);

  expect(store.getState().draft.tagIds).toEqual(['preset-food']);
});
